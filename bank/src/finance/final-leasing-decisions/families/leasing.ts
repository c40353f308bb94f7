import { defineFamily } from '@cma/bank/family.ts';
import { directed, percent, round, rupees, wholeRupees } from '@cma/bank/units.ts';
import { afterTax, drawTaxRate } from '@cma/bank/figures/afterTax.ts';
import { annuityFactor, factorText } from '@cma/bank/figures/discounting.ts';

export const gainFromLeasing = defineFamily({
  draw(dice) {
    const [loanRate, tax] = dice.oneOf([
      [12, 25],
      [16, 25],
      [10, 30],
      [15, 40],
      [10, 40],
    ]);
    const [cost, years] = [dice.between(1_000_000, 4_000_000, 200_000), dice.oneOf([4, 5])];
    const rental =
      round(((cost / annuityFactor(loanRate, years)) * dice.oneOf([0.85, 0.9, 1.1, 1.15])) / 10_000) * 10_000;
    return { cost, years, rental, loanRate, tax };
  },
  pose({ cost, years, rental, loanRate, tax }) {
    const unit = directed(wholeRupees, 'gain', 'loss');
    const netRate = afterTax(loanRate, tax);
    const [net, gross] = [annuityFactor(netRate, years), annuityFactor(loanRate, years)];
    const [paid, shield] = [afterTax(rental, tax), (cost / years) * (tax / 100)];
    const gain = cost - (paid + shield) * net;
    return {
      stem: `A machine can be bought for ${rupees(cost)} with a loan at ${percent(loanRate)} and depreciated evenly to nil over its ${years}-year life, or leased for ${rupees(rental)} at each year end. Tax is ${percent(tax)}, and rentals, interest and depreciation are deductible. Annuity factors are ${factorText(net)} at ${percent(netRate)} and ${factorText(gross)} at ${percent(loanRate)}. In present value, what does leasing gain or lose?`,
      unit,
      calculation: `${cost} - (${rental} * (1 - ${tax} / 100) + ${cost} / ${years} * ${tax} / 100) * ${net}`,
      working: [
        `Leasing saves the price, but costs the rentals and the depreciation shield. Discount at the after-tax cost of debt, ${percent(netRate)}.`,
        `Rental after tax = ${rupees(rental)} × (1 − ${percent(tax)}) = ${rupees(paid)}`,
        `Shield given up = ${rupees(cost)} ÷ ${years} × ${percent(tax)} = ${rupees(shield)}`,
        `Net advantage of leasing = ${rupees(cost)} − (${rupees(paid)} + ${rupees(shield)}) × ${factorText(net)} = ${unit(gain)}`,
      ],
      mistakes: [
        [cost - (paid + shield) * gross, 'You discounted after-tax flows at the loan rate before tax.'],
        [cost - paid * net, 'You left out the depreciation tax shield, which a lessee gives up.'],
        [cost - (rental + shield) * net, 'You took the rentals in full. They save tax.'],
        [gain / net, 'You compared the yearly costs of the two courses. Take the present value of the difference.'],
      ],
    };
  },
});

export const lessorsLowestRental = defineFamily({
  draw: (dice) => ({
    cost: dice.between(1_000_000, 5_000_000, 200_000),
    years: dice.oneOf([4, 5, 8]),
    rate: dice.between(9, 14),
    tax: drawTaxRate(dice),
  }),
  pose({ cost, years, rate, tax }) {
    const [annuity, kept] = [annuityFactor(rate, years), 1 - tax / 100];
    const [needed, shield] = [cost / annuity, (cost / years) * (tax / 100)];
    return {
      stem: `A lessor buys plant for ${rupees(cost)}, depreciates it evenly to nil for tax over a lease of ${years} years, and expects no resale value. It pays tax at ${percent(tax)} and wants ${percent(rate)} after tax (annuity factor ${factorText(annuity)}). What is the lowest year-end rental that it can accept?`,
      unit: wholeRupees,
      calculation: `(${cost} / ${annuity} - ${cost} / ${years} * ${tax} / 100) / (1 - ${tax} / 100)`,
      working: [
        'At the break-even rental, the rentals after tax and the depreciation shield just recover the cost.',
        `Yearly cash needed = ${rupees(cost)} ÷ ${factorText(annuity)} = ${rupees(needed)}`,
        `Depreciation shield = ${rupees(cost)} ÷ ${years} × ${percent(tax)} = ${rupees(shield)}`,
        `Rental = (${rupees(needed)} − ${rupees(shield)}) ÷ (1 − ${percent(tax)}) = ${wholeRupees((needed - shield) / kept)}`,
      ],
      mistakes: [
        [needed - shield, 'You stopped at the rental after tax. Gross it up, since the lessor is taxed on it.'],
        [needed / kept, 'You left out the tax that the lessor saves through depreciation.'],
        [needed, 'You ignored tax, both on the rentals and on depreciation.'],
        [
          (cost / years + (cost * rate) / 100 - shield) / kept,
          'You charged a flat return on the whole cost each year. The sum invested falls, so use the annuity factor.',
        ],
      ],
    };
  },
});
