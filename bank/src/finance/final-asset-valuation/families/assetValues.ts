import { defineFamily } from '@cma/bank/family.ts';
import { afterTax, drawTaxRate } from '@cma/bank/figures/afterTax.ts';
import { figure, fixed, type Unit } from '@cma/bank/units.ts';

const lakh: Unit = (value) => `₹${fixed(1)(value)} lakh`;
const crore: Unit = (value) => `₹${fixed(1)(value)} crore`;

export const depreciatedReplacementCost = defineFamily({
  draw(dice) {
    const [life, age] = [dice.oneOf([12, 15, 16, 20]), dice.between(3, 5)];
    return {
      cost: dice.between(120, 360, 60),
      index: dice.between(120, 150, 10),
      age,
      left: life - age,
      outdated: dice.between(8, 20, 2),
    };
  },
  pose({ cost, index, age, left, outdated }) {
    const [costNew, life] = [(cost * index) / 100, age + left];
    return {
      stem: `A special-purpose machine in profitable use cost ₹${cost} lakh ${age} years ago. Its price index has since risen from 100 to ${index}. It wears evenly, has ${left} years left and no scrap value. Its dated design takes a further ₹${outdated} lakh off its present worth. No such machines are traded. What is its value?`,
      unit: lakh,
      calculation: `${cost} * ${index} / 100 * ${left} / ${life} - ${outdated}`,
      working: [
        'With no market or separate income, use the cost approach.',
        `Cost new today = ${cost} × ${index} ÷ 100 = ${lakh(costNew)}`,
        `Value = ${figure(costNew)} × ${left} ÷ ${life} − ${outdated} = ${lakh((costNew * left) / life - outdated)}`,
      ],
      mistakes: [
        [(cost * left) / life - outdated, 'You depreciated the historical cost. Start from what it would cost today.'],
        [costNew * (1 - age / left) - outdated, 'You took the remaining life as the total life.'],
        [
          (costNew * age) / life - outdated,
          'You kept the part of its life that is used up, not the part that is left.',
        ],
        [(costNew * left) / life, 'You left out the obsolescence of its design.'],
        [costNew - outdated, 'You allowed nothing for age and wear.'],
      ],
    };
  },
});

export const minorityHoldingValue = defineFamily({
  draw(dice) {
    const premium = dice.oneOf([20, 25, 30, 40]);
    return {
      whole: (100 + premium) * dice.between(10, 40, 5),
      stake: dice.oneOf([4, 5, 8]),
      premium,
      discount: dice.between(15, 30, 5),
    };
  },
  pose({ whole, stake, premium, discount }) {
    const [part, kept] = [(whole * stake) / 100, 1 - discount / 100];
    const minority = part / (1 + premium / 100);
    return {
      stem: `An unlisted company's equity is worth ₹${figure(whole)} lakh on a controlling, marketable basis. Control commands a premium of ${premium}% over minority prices, and the discount for lack of marketability is ${discount}%. What is a holding of ${stake}% worth?`,
      unit: lakh,
      calculation: `${whole} * ${stake} / (100 + ${premium}) * (100 - ${discount}) / 100`,
      working: [
        'A small unlisted holding has neither control nor a ready market.',
        `Without the control premium = ${figure(whole)} × ${stake}% ÷ (1 + ${premium}%) = ${lakh(minority)}`,
        `Value = ${figure(minority)} × (1 − ${discount}%) = ${lakh(minority * kept)}`,
      ],
      mistakes: [
        [
          part * (1 - premium / 100) * kept,
          'You took the premium off as a discount. It is measured on the minority price, so divide it out.',
        ],
        [(minority * discount) / 100, 'You found the discount for marketability, not the value left after it.'],
        [part * kept, 'You left the control premium in a minority holding.'],
        [minority, 'You left out the discount for lack of marketability.'],
        [part, 'You took a proportionate share, with no discount at all.'],
        [minority - (part * discount) / 100, 'You worked out the discount for marketability on the controlling value.'],
      ],
    };
  },
});

export const brandByRoyaltyRelief = defineFamily({
  draw: (dice) => ({
    sales: dice.between(200, 800, 100),
    royalty: dice.between(2, 5),
    margin: dice.between(12, 18, 2),
    tax: drawTaxRate(dice),
    rate: dice.between(13, 16),
    growth: dice.between(4, 6),
  }),
  pose({ sales, royalty, margin, tax, rate, growth }) {
    const saved = afterTax((sales * royalty) / 100, tax);
    const value = (saved * 100) / (rate - growth);
    return {
      stem: `A company's own brand will bring sales of ₹${sales} crore next year, growing at ${growth}% for ever, at an operating margin of ${margin}%. Like brands are licensed for ${royalty}% of sales. Tax is ${tax}% and the discount rate ${rate}%. With year-end flows and no tax amortisation benefit, what is the brand worth?`,
      unit: crore,
      calculation: `${sales} * ${royalty} / 100 * (100 - ${tax}) / (${rate} - ${growth})`,
      working: [
        'Use relief from royalty: owning the brand saves a licence fee.',
        `Royalty saved after tax = ${sales} × ${royalty}% × (1 − ${tax}%) = ${figure(saved)}`,
        `Value = ${figure(saved)} ÷ (${rate}% − ${growth}%) = ${crore(value)}`,
      ],
      mistakes: [
        [(sales * royalty) / (rate - growth), 'You left out tax. A royalty would have been deductible.'],
        [
          (value * margin) / royalty,
          'You credited the brand with the whole operating profit, which other assets help to earn.',
        ],
        [value * (1 + growth / 100), "You added a year's growth to sales that are already next year's."],
        [(saved * 100) / rate, 'You ignored the growth in sales.'],
        [(saved * 100) / (rate + growth), 'You added growth to the discount rate. Deduct it.'],
      ],
    };
  },
});

export const propertyFromRent = defineFamily({
  draw: (dice) => ({
    rent: dice.between(80, 200, 20),
    vacancy: dice.oneOf([5, 10, 15]),
    costs: dice.between(12, 24, 2),
    interest: dice.between(15, 35, 5),
    depreciation: dice.between(6, 12, 2),
    rate: dice.oneOf([7.5, 8, 10]),
  }),
  pose({ rent, vacancy, costs, interest, depreciation, rate }) {
    const income = rent * (1 - vacancy / 100) - costs;
    const capitalised = (amount: number) => (amount * 100) / rate;
    return {
      stem: `Fully let, an office would earn ₹${rent} lakh a year, but ${vacancy}% is normally vacant. Its owner's yearly charges, in ₹ lakh, are upkeep and property tax ${costs}, loan interest ${interest} and depreciation ${depreciation}. Like offices sell at a capitalisation rate of ${rate}%. What is it worth?`,
      unit: lakh,
      calculation: `(${rent} * (100 - ${vacancy}) / 100 - ${costs}) * 100 / ${rate}`,
      working: [
        'Capitalise net operating income, which is before interest and depreciation.',
        `Net operating income = ${rent} × (1 − ${vacancy}%) − ${costs} = ${lakh(income)}`,
        `Value = ${figure(income)} ÷ ${rate}% = ${lakh(capitalised(income))}`,
      ],
      mistakes: [
        [
          capitalised(income - interest),
          "You deducted interest. How the owner is financed does not alter the property's value.",
        ],
        [capitalised(income - depreciation), 'You deducted depreciation, which is not an operating outgoing.'],
        [capitalised(rent - costs), 'You made no allowance for vacancy.'],
        [capitalised(income + costs), 'You did not deduct upkeep and property tax.'],
        [
          capitalised(income - interest - depreciation),
          "You capitalised the owner's accounting profit, not net operating income.",
        ],
      ],
    };
  },
});

export const valueAddedAfterCapital = defineFamily({
  draw(dice) {
    const [equity, debt] = [dice.between(300, 800, 100), dice.between(200, 500, 100)];
    return {
      ebit: ((equity + debt) * dice.between(26, 32, 2)) / 100,
      equity,
      debt,
      required: dice.between(13, 16),
      coupon: dice.between(8, 12, 2),
      tax: dice.oneOf([25, 30]),
    };
  },
  pose({ ebit, equity, debt, required, coupon, tax }) {
    const interest = (debt * coupon) / 100;
    const [nopat, netInterest] = [afterTax(ebit, tax), afterTax(interest, tax)];
    const charge = (equity * required) / 100 + netInterest;
    return {
      stem: `A company earns EBIT of ₹${ebit} crore. It employs equity of ₹${equity} crore, on which investors require ${required}%, and debt of ₹${debt} crore at ${coupon}% interest. Tax is ${tax}%. How much value did it add in the year, after paying for all its capital?`,
      unit: crore,
      calculation: `(${ebit} - ${debt} * ${coupon} / 100) * (100 - ${tax}) / 100 - ${equity} * ${required} / 100`,
      working: [
        `Operating profit after tax = ${ebit} × (1 − ${tax}%) = ${figure(nopat)}`,
        `Capital charge = ${equity} × ${required}% + ${debt} × ${coupon}% × (1 − ${tax}%) = ${figure(charge)}`,
        `Economic value added = ${figure(nopat)} − ${figure(charge)} = ${crore(nopat - charge)}`,
      ],
      mistakes: [
        [nopat - netInterest - charge, 'You started from profit after interest, and so charged for the debt twice.'],
        [nopat - charge - (interest - netInterest), 'You took the cost of debt before tax.'],
        [ebit - charge, 'You did not take tax off the operating profit.'],
        [nopat - charge + netInterest, 'You charged for the equity alone, against a profit that is before interest.'],
        [nopat - netInterest, 'You stopped at profit after tax, which makes no charge for equity.'],
        [nopat - ((equity + debt) * required) / 100, 'You charged all the capital at the cost of equity.'],
      ],
    };
  },
});
