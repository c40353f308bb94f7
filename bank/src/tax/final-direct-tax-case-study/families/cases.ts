import { defineFamily } from '@cma/bank/family.ts';
import { sumOf, totalLine, totalOf } from '@cma/bank/figures/statement.ts';
import { percent, rupees, wholeRupees } from '@cma/bank/units.ts';

export const adjustedBusinessIncome = defineFamily({
  draw: (dice) => ({
    profit: dice.between(2_000_000, 5_000_000, 250_000),
    social: dice.between(200_000, 500_000, 50_000),
    royalty: dice.between(600_000, 1_200_000, 100_000),
    fees: dice.between(400_000, 900_000, 100_000),
    duty: dice.between(150_000, 350_000, 50_000),
  }),
  pose({ profit, social, royalty, fees, duty }) {
    const feesDisallowed = (fees * 30) / 100;
    const statement = [profit, social, royalty, feesDisallowed];
    const income = totalOf(statement);
    return {
      stem: [
        `A company's profit for tax year 2026-27 is ${rupees(profit)}, after charging:`,
        `Statutory CSR spending: ${rupees(social)}`,
        `Customs duty, paid in May 2027: ${rupees(duty)}`,
        `Royalty to a non-resident: ${rupees(royalty)}`,
        `Fees to a resident: ${rupees(fees)}`,
        'It failed to deduct the tax due on the royalty and fees, and the payees filed no returns. What is its business income?',
      ].join('\n'),
      unit: wholeRupees,
      calculation: sumOf(statement),
      working: [
        'Add back the CSR spending, all the royalty and 30% of the fees. The duty was paid before the return was due.',
        totalLine('Business income', statement),
      ],
      mistakes: [
        [income - royalty * 0.7, "You disallowed 30% of the royalty. A non-resident's is disallowed in full."],
        [income - social, 'You allowed the CSR spending. It is not a business expense.'],
        [income - feesDisallowed, 'You allowed all the fees, though no tax was deducted from them.'],
        [income + fees - feesDisallowed, 'You disallowed all the fees. For a resident, 30% is disallowed.'],
        [income + duty, 'You added back the duty. Paying it before the return is due is enough.'],
      ],
    };
  },
});

export const llpMinimumTax = defineFamily({
  draw: (dice) => ({
    income: dice.between(1_000_000, 2_500_000, 100_000),
    building: dice.between(4_000_000, 8_000_000, 500_000),
  }),
  pose({ income, building }) {
    const statement = [income, building, -building / 10];
    const adjusted = totalOf(statement);
    const [regular, minimum] = [income * 0.3, adjusted * 0.185];
    return {
      stem: `An LLP's total income is ${rupees(income)}, after writing off a ${rupees(building)} cold store as a specified business. Depreciation on it would have been 10%. The normal rate is 30%, and alternate minimum tax 18.5%. What tax is payable, before cess?`,
      unit: wholeRupees,
      calculation: `${sumOf(statement)} * 18.5 / 100`,
      working: [
        `Regular tax = ${rupees(income)} × 30% = ${wholeRupees(regular)}`,
        totalLine('Adjusted total income', statement),
        `Alternate minimum tax, which is higher = ${rupees(adjusted)} × 18.5% = ${wholeRupees(minimum)}`,
      ],
      mistakes: [
        [(income + building) * 0.185, 'You added back the whole write-off, without allowing depreciation instead.'],
        [adjusted * 0.3, 'You applied the normal rate to the adjusted total income.'],
        [minimum + regular, 'You added the two taxes. The higher replaces the lower.'],
        [regular, 'That is the regular tax. The alternate minimum tax is higher, so it is payable.'],
        [minimum - regular, 'That is the credit to be carried forward, not the tax payable.'],
      ],
    };
  },
});

export const loanDeemedDividend = defineFamily({
  draw(dice) {
    const opening = dice.between(800_000, 2_000_000, 100_000);
    const current = dice.between(200_000, 600_000, 100_000);
    return {
      opening,
      current,
      later: dice.between(150_000, 450_000, 100_000),
      loan: opening + current + dice.between(600_000, 1_200_000, 100_000),
      holding: dice.between(15, 40, 5),
    };
  },
  pose: ({ opening, current, later, loan, holding }) => ({
    stem: `A closely held manufacturer lends ${rupees(loan)} to Tara, who owns ${percent(holding)} of its equity. It began the year with accumulated profits of ${rupees(opening)}, and earned ${rupees(current)} before the loan and ${rupees(later)} after it. How much is taxed as her income?`,
    unit: wholeRupees,
    calculation: sumOf([opening, current]),
    working: [
      'She holds at least 10%, so the loan is a dividend up to all the profits accumulated by its date.',
      totalLine('Deemed dividend', [opening, current]),
    ],
    mistakes: [
      [loan, 'You took the whole loan. It is a dividend just up to the accumulated profits.'],
      [opening + current + later, 'You counted profits earned after the date of the loan.'],
      [((opening + current) * holding) / 100, 'You took her share of the profits. The whole of them counts.'],
      [opening, "You left out this year's profit up to the date of the loan."],
    ],
  }),
});
