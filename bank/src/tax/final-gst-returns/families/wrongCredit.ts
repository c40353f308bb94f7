import { defineFamily } from '@cma/bank/family.ts';
import { sumOf, totalLine } from '@cma/bank/figures/statement.ts';
import { rupees, wholeRupees } from '@cma/bank/units.ts';

export const interestOnWrongCredit = defineFamily({
  draw: (dice) => ({
    used: dice.between(146_000, 438_000, 73_000),
    balance: dice.between(40_000, 120_000, 20_000),
    idleDays: dice.between(20, 50, 10),
    usedDays: dice.between(60, 120, 10),
  }),
  pose({ used, balance, idleDays, usedDays }) {
    const interest = (sum: number, days: number) => (sum * 18 * days) / 36_500;
    const taken = used + balance;
    return {
      stem: `A firm wrongly takes credit of ${rupees(taken)}. Its credit ledger stays above that for ${idleDays} days, then falls to ${rupees(balance)} on paying tax, and stays there. The firm makes good the error ${usedDays} days after the fall. What is the interest at 18%, for a 365-day year?`,
      unit: wholeRupees,
      calculation: `${sumOf([taken, -balance])} * 18 / 100 * ${usedDays} / 365`,
      working: [
        'Interest runs on wrong credit just so far as it is used, and from the time of use.',
        totalLine('Credit used', [taken, -balance]),
        `Interest = ${rupees(used)} × 18% × ${usedDays} ÷ 365 = ${wholeRupees(interest(used, usedDays))}`,
      ],
      mistakes: [
        [
          interest(taken, idleDays + usedDays),
          'You charged interest for taking the credit. It runs on credit that is also used.',
        ],
        [interest(taken, usedDays), 'You charged interest on all the wrong credit. Part of it was never used.'],
        [interest(used, idleDays + usedDays), 'You counted from the taking of the credit, and not from its use.'],
        [interest(balance, usedDays), 'You charged interest on the balance, which is the part not used.'],
        [interest(used, idleDays), 'You counted the days before the credit was used, and not those after.'],
      ],
    };
  },
});
