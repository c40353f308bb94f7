import { defineFamily } from '@cma/bank/family.ts';
import { totalLine } from '@cma/bank/figures/statement.ts';
import { rupees, type Unit } from '@cma/bank/units.ts';

const lakh: Unit = (value) => `${rupees(value)} lakh`;

export const excessInterest = defineFamily({
  draw: (dice) => ({
    profit: dice.between(100, 300, 20),
    interest: dice.between(500, 900, 50),
    depreciation: dice.between(80, 240, 20),
  }),
  pose({ profit, interest, depreciation }) {
    const earnings = profit + interest + depreciation;
    const excessOver = (base: number) => interest - base * 0.3;
    return {
      stem: `In tax year 2026-27 an Indian manufacturer's profit before tax is ${lakh(profit)}, after depreciation of ${lakh(depreciation)} and arm's length interest of ${lakh(interest)} to its foreign parent, its sole lender. How much interest is disallowed?`,
      unit: lakh,
      calculation: `${interest} - (${profit} + ${interest} + ${depreciation}) * 30 / 100`,
      working: [
        'The interest exceeds ₹1 crore, so it is deductible up to 30% of EBITDA.',
        totalLine('EBITDA, in lakh', [profit, interest, depreciation], lakh),
        `Disallowed, in lakh = ${rupees(interest)} − ${rupees(earnings)} × 30% = ${lakh(excessOver(earnings))}`,
      ],
      mistakes: [
        [excessOver(profit + interest), 'You did not add back depreciation. The limit is 30% of EBITDA.'],
        [excessOver(profit + depreciation), 'You did not add back the interest itself in finding EBITDA.'],
        [interest - 100, 'You disallowed everything above ₹1 crore. That is a threshold, not the limit.'],
        [excessOver(earnings) - 100, 'You allowed ₹1 crore on top of the limit. It is a threshold, not an allowance.'],
        [interest * 0.3, 'You disallowed 30% of the interest, as for a failure to deduct tax.'],
      ],
    };
  },
});
