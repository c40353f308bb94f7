import { defineFamily } from '@cma/bank/family.ts';
import { sumOf, totalLine } from '@cma/bank/figures/statement.ts';
import { percent, rupees, wholeRupees } from '@cma/bank/units.ts';

export const reportingPenalty = defineFamily({
  draw: (dice) => ({
    claim: dice.between(400_000, 1_600_000, 100_000),
    hidden: dice.between(200_000, 900_000, 100_000),
    rate: dice.oneOf([25, 30]),
  }),
  pose({ claim, hidden, rate }) {
    const [claimTax, hiddenTax] = [(claim * rate) / 100, (hidden * rate) / 100];
    return {
      stem: `An assessment adds to a company's income ${rupees(claim)} of ordinary under-reporting, and ${rupees(hidden)} of sales left out of its books. Its tax rate is ${percent(rate)} in all. What is the total penalty on the under-reported income?`,
      unit: wholeRupees,
      calculation: `(${claim} * 0.5 + ${hidden} * 2) * ${rate} / 100`,
      working: [
        `On ordinary under-reporting = ${rupees(claim)} × ${percent(rate)} × 50% = ${rupees(claimTax / 2)}`,
        `On unrecorded sales, which are misreporting = ${rupees(hidden)} × ${percent(rate)} × 200% = ${rupees(hiddenTax * 2)}`,
        totalLine('Penalty', [claimTax / 2, hiddenTax * 2]),
      ],
      mistakes: [
        [(claimTax + hiddenTax) / 2, 'You used 50% throughout. Unrecorded sales are misreporting, at 200%.'],
        [hiddenTax * 2, 'You penalised the sales alone. Ordinary under-reporting bears 50% of its tax.'],
        [claimTax / 2 + hiddenTax, 'You used 100% of the tax for misreporting. The penalty is 200%.'],
        [(claimTax + hiddenTax) * 2, 'You used 200% throughout. It applies just to the misreported part.'],
        [claim / 2 + hidden * 2, 'You took the percentages on the income. They apply to the tax on it.'],
      ],
    };
  },
});

export const cashReceiptPenalties = defineFamily({
  draw: (dice) => ({
    bigLoan: dice.between(30_000, 90_000, 5000),
    smallLoan: dice.between(12_000, 18_000, 1000),
    bigSale: dice.between(210_000, 350_000, 10_000),
    smallSale: dice.between(110_000, 190_000, 10_000),
  }),
  pose({ bigLoan, smallLoan, bigSale, smallSale }) {
    const penalty = bigLoan + bigSale;
    return {
      stem: `In tax year 2026-27 a trader takes cash from four different people: loans of ${rupees(bigLoan)} and ${rupees(smallLoan)}, and sale proceeds of ${rupees(smallSale)} and ${rupees(bigSale)}. He has no reasonable cause. What do the penalties total?`,
      unit: wholeRupees,
      calculation: sumOf([bigLoan, bigSale]),
      working: [
        'Cash is barred from ₹20,000 for a loan, and from ₹2,00,000 for other receipts. The penalty is the whole sum.',
        totalLine('Penalties', [bigLoan, bigSale]),
      ],
      mistakes: [
        [penalty - 220_000, 'You penalised just the excess over each limit. The whole sum is the penalty.'],
        [bigSale, 'You applied the limit of ₹2,00,000 to loans too. Theirs is ₹20,000.'],
        [bigLoan, 'You penalised the loan alone. Large cash sales are penalised too.'],
        [penalty + smallSale, 'You applied the limit of ₹20,000 to sales too. Theirs is ₹2,00,000.'],
        [penalty + smallLoan, 'You added the two loans together. The limit is for each lender.'],
      ],
    };
  },
});
