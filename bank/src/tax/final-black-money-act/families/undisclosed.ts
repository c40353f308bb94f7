import { defineFamily } from '@cma/bank/family.ts';
import { rupees, wholeRupees } from '@cma/bank/units.ts';

const taxOn = (amount: number) => (amount * 30) / 100;

export const taxOnForeignHouse = defineFamily({
  draw(dice) {
    const cost = dice.between(2_000_000, 6_000_000, 1_000_000);
    return {
      cost,
      taxed: (cost * dice.between(20, 40, 5)) / 100,
      value: cost + dice.between(1_500_000, 5_000_000, 500_000),
    };
  },
  pose({ cost, taxed, value }) {
    const explained = (value * taxed) / cost;
    return {
      stem: `A resident paid ${rupees(cost)} for an undisclosed house abroad, and proves that ${rupees(taxed)} of this was assessed to income tax before 2015. It is worth ${rupees(value)} throughout the year in which it comes to notice. What is the tax under the Black Money Act?`,
      unit: wholeRupees,
      calculation: `${value} * (1 - ${taxed} / ${cost}) * 30 / 100`,
      working: [
        `Value bought with assessed income = ${rupees(value)} × ${rupees(taxed)} ÷ ${rupees(cost)} = ${rupees(explained)}`,
        `Tax = (${rupees(value)} − ${rupees(explained)}) × 30% = ${wholeRupees(taxOn(value - explained))}`,
      ],
      mistakes: [
        [taxOn(value - taxed), "You deducted the assessed sum itself. Deduct the same share of today's value."],
        [taxOn(value), 'You taxed the whole value, with no relief for the income already assessed.'],
        [value - explained, 'That is the amount chargeable. The tax is 30% of it.'],
        [taxOn(cost - taxed), 'You worked on cost. The charge is on the value in the year of notice.'],
        [taxOn(explained), 'You taxed the explained share of the house instead of the rest.'],
      ],
    };
  },
});

export const taxWithPenalty = defineFamily({
  draw: (dice) => ({
    fees: dice.between(1_500_000, 6_000_000, 250_000),
    expenses: dice.between(200_000, 600_000, 50_000),
  }),
  pose({ fees, expenses }) {
    const tax = taxOn(fees);
    return {
      stem: `A resident is assessed under the Black Money Act on undisclosed foreign fees of ${rupees(fees)}, which cost ${rupees(expenses)} to earn. Ignoring interest and fixed penalties, what do the tax and the penalty on it total?`,
      unit: wholeRupees,
      calculation: `${fees} * 30 / 100 * (1 + 3)`,
      working: [
        `Tax, with no deduction for expenses = ${rupees(fees)} × 30% = ${rupees(tax)}`,
        `With a penalty of three times the tax = ${rupees(tax)} + 3 × ${rupees(tax)} = ${wholeRupees(tax * 4)}`,
      ],
      mistakes: [
        [taxOn(fees - expenses) * 4, 'You deducted the expenses. This Act allows none.'],
        [tax * 3, 'That is the penalty alone. It comes on top of the tax.'],
        [tax * 2, 'You took a penalty equal to the tax, as in the one-time window of 2015.'],
        [tax + fees * 3, 'You took three times the income. The penalty is three times the tax.'],
        [tax * 8, 'You taxed it at 60%, as in a block assessment. The rate here is 30%.'],
      ],
    };
  },
});
