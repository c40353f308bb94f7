import { defineFamily } from '@cma/bank/family.ts';
import { sumOf, totalLine, totalOf } from '@cma/bank/figures/statement.ts';
import { rupees, wholeRupees } from '@cma/bank/units.ts';

export const reconciledTurnover = defineFamily({
  draw: (dice) => ({
    audited: dice.between(6_000_000, 9_000_000, 500_000),
    opening: dice.between(300_000, 600_000, 100_000),
    closing: dice.between(800_000, 1_400_000, 100_000),
    advances: dice.between(450_000, 950_000, 100_000),
  }),
  pose({ audited, opening, closing, advances }) {
    const parts = [audited, opening, -closing, advances];
    const turnover = totalOf(parts);
    return {
      stem: `A service branch's audited revenue is ${rupees(audited)}. Unbilled revenue, taxed when billed, was ${rupees(opening)} at the year's start and ${rupees(closing)} at its end. Taxed advances were nil at the start and ${rupees(advances)} at the end. What turnover should its GST annual return show?`,
      unit: wholeRupees,
      calculation: sumOf(parts),
      working: [
        'Add opening unbilled revenue and closing advances, which were taxed this year. Deduct closing unbilled revenue, which was not.',
        totalLine('GST turnover', parts),
      ],
      mistakes: [
        [audited - opening + closing + advances, 'You reversed the signs of opening and closing unbilled revenue.'],
        [turnover + closing, 'You did not deduct closing unbilled revenue, which is taxed next year.'],
        [turnover - opening, 'You did not add opening unbilled revenue, which was billed this year.'],
        [turnover - advances, 'You left out the advances, which were taxed on receipt.'],
        [turnover - 2 * advances, 'You deducted the closing advances. They are added.'],
      ],
    };
  },
});
