import { defineFamily } from '@cma/bank/family.ts';
import { annuityFactor, discountFactor, factorText, quoteAnnuity } from '@cma/bank/figures/discounting.ts';
import { totalLine } from '@cma/bank/figures/statement.ts';
import { round, rupees, wholeRupees } from '@cma/bank/units.ts';

export const convertibleEquityPart = defineFamily({
  draw: (dice) => ({
    face: dice.between(1_000_000, 5_000_000, 500_000),
    coupon: dice.between(5, 7),
    rate: dice.oneOf([10, 11, 12]),
    years: dice.between(3, 5),
  }),
  pose({ face, coupon, rate, years }) {
    const [annuity, factor] = [annuityFactor(rate, years), discountFactor(rate, years)];
    const interest = (face * coupon) / 100;
    const liability = interest * annuity + face * factor;
    const saving = (face * (rate - coupon)) / 100;
    return {
      stem: `A company issues ${coupon}% bonds of ${rupees(face)} at par, with interest at each year end. After ${years} years holders may take par or a fixed number of shares. Like bonds without that right yield ${rate}%. ${quoteAnnuity(rate, years)} Using both factors and ignoring tax, what is credited to equity on issue?`,
      unit: wholeRupees,
      calculation: `${face} - (${face} * ${coupon} / 100 * ${annuity} + ${face} * ${factor})`,
      working: [
        'The bond is a compound instrument. Value the liability first, and equity takes the rest.',
        `Liability = ${rupees(interest)} × ${factorText(annuity)} + ${rupees(face)} × ${factorText(factor)} = ${rupees(liability)}`,
        totalLine('Equity', [face, -liability], wholeRupees),
      ],
      mistakes: [
        [face - face * factor, 'You left the interest payments out of the liability.'],
        [liability, 'That is the liability component.'],
        [saving * years, 'You added up the interest saved without discounting it.'],
        [saving, "That is just one year's saving of interest."],
        [face - face * factor - interest * years, 'You discounted the principal, but not the interest.'],
      ],
    };
  },
});

export const bondHeldToCollect = defineFamily({
  draw(dice) {
    const face = dice.between(500_000, 2_000_000, 100_000);
    const [coupon, rate, years] = [dice.between(4, 6), dice.between(10, 12), dice.between(4, 6)];
    const price = face * ((coupon / 100) * annuityFactor(rate, years) + discountFactor(rate, years));
    const cost = round(price / 1000) * 1000;
    return { face, coupon, rate, cost, market: cost + (face * dice.oneOf([-5, -3, 11, 13])) / 100 };
  },
  pose({ face, coupon, rate, cost, market }) {
    const [income, cash] = [(cost * rate) / 100, (face * coupon) / 100];
    return {
      stem: `A company pays ${rupees(cost)} for plain ${coupon}% bonds of face value ${rupees(face)}, to yield ${rate}%. It holds them to collect their cash flows. A year later, just after the yearly interest, they are quoted at ${rupees(market)}. Ignoring credit losses, at what are they carried?`,
      unit: wholeRupees,
      calculation: `${cost} * (1 + ${rate} / 100) - ${face} * ${coupon} / 100`,
      working: [
        'Plain bonds held to collect are measured at amortised cost.',
        `Interest income = ${rupees(cost)} × ${rate}% = ${rupees(income)}`,
        `Cash received = ${rupees(face)} × ${coupon}% = ${rupees(cash)}`,
        totalLine('Amortised cost', [cost, income, -cash], wholeRupees),
      ],
      mistakes: [
        [market, 'You used fair value. Bonds held to collect are at amortised cost.'],
        [cost, 'You kept them at cost. The discount unwinds through the effective rate.'],
        [cost + income, 'You did not deduct the interest received in cash.'],
        [cost + (face * rate) / 100 - cash, 'You applied the yield to face value, not to the carrying amount.'],
        [cost - income + cash, 'You amortised downwards, as for a bond bought at a premium.'],
      ],
    };
  },
});
