import { defineFamily } from '@cma/bank/family.ts';
import { figure, percent, rupees } from '@cma/bank/units.ts';
import { afterTax, drawTaxRate } from '@cma/bank/figures/afterTax.ts';
import { discountFactor, factorText, presentValue, quoteFactors } from '@cma/bank/figures/discounting.ts';
import { preciseRupees } from '@cma/bank/figures/preciseRupees.ts';

export const twoStageShareValue = defineFamily({
  draw: (dice) => ({
    dividend: dice.between(4, 20),
    fast: dice.oneOf([18, 20, 25, 30]),
    steady: dice.between(4, 8),
    rate: dice.between(13, 17),
  }),
  pose({ dividend, fast, steady, rate }) {
    const first = dividend * (1 + fast / 100);
    const second = first * (1 + fast / 100);
    const third = second * (1 + steady / 100);
    const capitalise = (amount: number) => amount / ((rate - steady) / 100);
    const [one, two] = [discountFactor(rate, 1), discountFactor(rate, 2)];
    const [early, terminal] = [presentValue([first, second], rate), capitalise(third)];
    const value = early + terminal * two;
    return {
      stem: `A company has just paid a dividend of ${rupees(dividend)} a share. Dividends will grow at ${percent(fast)} a year for two years, and at ${percent(steady)} a year for ever after. Investors require ${percent(rate)}. ${quoteFactors(rate, 3)} What is a share worth today, ex-dividend?`,
      unit: rupees,
      calculation: `${dividend} * (1 + ${fast} / 100) * (${one} + (1 + ${fast} / 100) * ${two} * (1 + (100 + ${steady}) / (${rate} - ${steady})))`,
      working: [
        'A share is worth the present value of the dividends of the fast years and of its price when steady growth begins.',
        `Dividend of year 1 = ${rupees(dividend)} × (1 + ${percent(fast)}) = ${preciseRupees(first)}`,
        `Dividend of year 2 = ${preciseRupees(first)} × (1 + ${percent(fast)}) = ${preciseRupees(second)}`,
        `Price at the end of year 2 = ${preciseRupees(second)} × (1 + ${percent(steady)}) ÷ (${percent(rate)} − ${percent(steady)}) = ${preciseRupees(terminal)}`,
        `Value today = ${preciseRupees(first)} × ${factorText(one)} + (${preciseRupees(second)} + ${preciseRupees(terminal)}) × ${factorText(two)} = ${rupees(value)}`,
      ],
      mistakes: [
        [
          early + terminal * discountFactor(rate, 3),
          'You discounted the terminal price for three years. It uses the third dividend, but stands at the end of year 2.',
        ],
        [early + terminal, 'You did not discount the price at the end of year 2.'],
        [
          early + capitalise(second * (1 + fast / 100)) * two,
          'You grew the third dividend at the fast rate. That rate ends after two years.',
        ],
        [value + dividend, 'You included the dividend just paid. A buyer today does not receive it.'],
        [
          early + capitalise(second) * two,
          'You capitalised the second dividend. The price at the end of year 2 rests on the third.',
        ],
      ],
    };
  },
});

export const shareValueFromFreeCashFlow = defineFamily({
  draw(dice) {
    const ebit = dice.between(200, 600, 20);
    const share = (from: number, to: number, step: number) => (ebit * dice.between(from, to, step)) / 100;
    return {
      ebit,
      tax: drawTaxRate(dice),
      depreciation: share(10, 15, 5),
      capex: share(20, 30, 5),
      workingCapital: share(5, 10, 5),
      debt: share(50, 125, 25),
      shares: dice.oneOf([10, 20, 25]),
      growth: dice.between(4, 6),
      rate: dice.between(11, 13),
      equityCost: dice.between(14, 15),
    };
  },
  pose({ ebit, tax, depreciation, capex, workingCapital, debt, shares, growth, rate, equityCost }) {
    const free = afterTax(ebit, tax) + depreciation - capex - workingCapital;
    const firmValue = (flow: number, cost = rate) => flow / ((cost - growth) / 100);
    const perShare = (firm: number) => (firm - debt) / shares;
    const firm = firmValue(free);
    return {
      stem: `A company forecasts for next year, in ₹ crore: EBIT ${figure(ebit)}, depreciation ${figure(depreciation)}, capital expenditure ${figure(capex)} and a rise in working capital of ${figure(workingCapital)}. Tax is ${percent(tax)}. After that, free cash flow to the firm will grow at ${percent(growth)} a year for ever. Its weighted average cost of capital is ${percent(rate)} and its cost of equity is ${percent(equityCost)}. It has debt of ₹${figure(debt)} crore and ${shares} crore shares. What is a share worth?`,
      unit: rupees,
      calculation: `((${ebit} * (1 - ${tax} / 100) + ${depreciation} - ${capex} - ${workingCapital}) / ((${rate} - ${growth}) / 100) - ${debt}) / ${shares}`,
      working: [
        'Free cash flow to the firm belongs to lenders and shareholders together. Discount it at the weighted average cost, then deduct the debt.',
        `Free cash flow = ${figure(ebit)} × (1 − ${percent(tax)}) + ${figure(depreciation)} − ${figure(capex)} − ${figure(workingCapital)} = ₹${figure(free)} crore`,
        `Value of the firm = ${figure(free)} ÷ (${percent(rate)} − ${percent(growth)}) = ₹${figure(firm, 3)} crore`,
        `Value of a share = (${figure(firm, 3)} − ${figure(debt)}) ÷ ${shares} = ${rupees(perShare(firm))}`,
      ],
      mistakes: [
        [firm / shares, 'You did not deduct the debt. Lenders own part of the value of the firm.'],
        [perShare(firm * (1 + growth / 100)), "You grew the cash flow by a year. The forecast is already next year's."],
        [
          perShare(firmValue(free + 2 * workingCapital)),
          'You added the rise in working capital. It absorbs cash, so deduct it.',
        ],
        [
          perShare(firmValue(free, equityCost)),
          'You discounted at the cost of equity. Cash flow to the firm goes with the weighted average cost.',
        ],
        [perShare(firmValue(free - depreciation)), 'You did not add back depreciation. It uses no cash.'],
      ],
    };
  },
});

export const valueOfGrowthOpportunities = defineFamily({
  draw(dice) {
    const [retention, rate] = [dice.oneOf([30, 40, 60]), dice.between(12, 16)];
    const equityReturn = rate + dice.between(3, 8);
    const growth = (retention * equityReturn) / 100;
    return rate - growth < 3 ? null : { earnings: dice.between(10, 60, 2), retention, equityReturn, rate };
  },
  pose({ earnings, retention, equityReturn, rate }) {
    const [growth, dividend] = [(retention * equityReturn) / 100, earnings * (1 - retention / 100)];
    const price = dividend / ((rate - growth) / 100);
    const flat = earnings / (rate / 100);
    return {
      stem: `A company expects to earn ${rupees(earnings)} a share next year. It will always retain ${percent(retention)} of its earnings and invest them at a return of ${percent(equityReturn)}. Shareholders require ${percent(rate)}. What is the present value of its growth opportunities, for each share?`,
      unit: rupees,
      calculation: `${earnings} * (100 - ${retention}) / (${rate} - ${retention} * ${equityReturn} / 100) - ${earnings} * 100 / ${rate}`,
      working: [
        'Growth opportunities are worth the price with reinvestment, less the price if all earnings were paid out.',
        `Growth rate = ${percent(retention)} × ${percent(equityReturn)} = ${percent(growth)}`,
        `Next dividend = ${rupees(earnings)} × (1 − ${percent(retention)}) = ${rupees(dividend)}`,
        `Price with growth = ${rupees(dividend)} ÷ (${percent(rate)} − ${percent(growth)}) = ${preciseRupees(price)}`,
        `Price without growth = ${rupees(earnings)} ÷ ${percent(rate)} = ${preciseRupees(flat)}`,
        `Value of growth opportunities = ${preciseRupees(price)} − ${preciseRupees(flat)} = ${rupees(price - flat)}`,
      ],
      mistakes: [
        [price, 'You stopped at the share price. Deduct what the share would be worth with no growth.'],
        [
          price - dividend / (rate / 100),
          'You capitalised the dividend for the no-growth price. With no reinvestment, all earnings are paid out.',
        ],
        [
          price * (1 + growth / 100) - flat,
          "You grew the dividend by a year. It comes from next year's earnings already.",
        ],
        [
          earnings * (retention / 100) * (equityReturn / rate - 1),
          "You found the NPV of only the first year's reinvestment. It recurs and grows every year.",
        ],
        [flat, 'You gave the value with no growth. Growth opportunities are what the price holds beyond that.'],
      ],
    };
  },
});
