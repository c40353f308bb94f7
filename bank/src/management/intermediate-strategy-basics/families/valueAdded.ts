import { defineFamily } from '@cma/bank/family.ts';
import { afterTax, drawTaxRate } from '@cma/bank/figures/afterTax.ts';
import { percent, rupees, wholeRupees } from '@cma/bank/units.ts';

export const economicValueAdded = defineFamily({
  draw(dice) {
    const capital = dice.between(2_000_000, 8_000_000, 1_000_000);
    return {
      capital,
      profit: (capital * dice.between(30, 42, 2)) / 100,
      interest: (capital * dice.between(2, 5)) / 100,
      tax: drawTaxRate(dice),
      cost: dice.between(10, 13),
    };
  },
  pose({ capital, profit, interest, tax, cost }) {
    const taxed = afterTax(profit, tax);
    const charge = (capital * cost) / 100;
    return {
      stem: `A firm earns ${rupees(profit)} before interest of ${rupees(interest)} and tax at ${percent(tax)}. Its debt and equity of ${rupees(capital)} have a weighted average cost of ${percent(cost)} after tax. What is its economic value added?`,
      unit: wholeRupees,
      calculation: `${profit} * (100 - ${tax}) / 100 - ${capital} * ${cost} / 100`,
      working: [
        `Operating profit after tax = ${rupees(profit)} × (1 − ${percent(tax)}) = ${rupees(taxed)}`,
        `Capital charge = ${rupees(capital)} × ${percent(cost)} = ${rupees(charge)}`,
        `Economic value added = ${rupees(taxed)} − ${rupees(charge)} = ${wholeRupees(taxed - charge)}`,
      ],
      mistakes: [
        [afterTax(profit - interest, tax) - charge, 'You deducted interest, which the capital charge already covers.'],
        [profit - charge, 'You used the profit before tax. Deduct tax first.'],
        [taxed, 'You stopped at the operating profit after tax. Deduct the capital charge.'],
        [afterTax(profit - charge, tax), 'You deducted the capital charge before tax. It comes off the taxed profit.'],
        [charge, 'You found the capital charge. Deduct it from the operating profit after tax.'],
      ],
    };
  },
});
