import { defineFamily } from '@cma/bank/family.ts';
import { totalLine } from '@cma/bank/figures/statement.ts';
import { percent, rupees, wholeRupees } from '@cma/bank/units.ts';

export const defaultRegimeTax = defineFamily({
  // Above the reach of marginal relief, in steps that leave the tax a multiple of ₹10.
  draw: (dice) => ({ income: dice.between(1_300_000, 1_600_000, 5000) }),
  pose({ income }) {
    const top = income - 1_200_000;
    const tax = 60_000 + (top * 15) / 100;
    return {
      stem: `A resident's total income for tax year 2026-27 is ${rupees(income)}. The default regime taxes successive slabs of ₹4 lakh at nil, 5%, 10% and 15%. What is the tax, with 4% cess?`,
      unit: wholeRupees,
      calculation: `(400000 * 5 / 100 + 400000 * 10 / 100 + ${top} * 15 / 100) * 104 / 100`,
      working: [
        `Slab tax = ₹20,000 + ₹40,000 + ${rupees(top)} × 15% = ${rupees(tax)}`,
        'The income is too high for any rebate.',
        `Tax with cess = ${rupees(tax)} × 104% = ${wholeRupees(tax * 1.04)}`,
      ],
      mistakes: [
        [(tax - 60_000) * 1.04, 'You left ₹12 lakh untaxed. That is a rebate, and it is lost at this income.'],
        [tax, 'You left out the cess.'],
        [income * 0.15 * 1.04, 'You taxed the whole income at 15%. Each slab has its own rate.'],
        [tax + income * 0.04, 'You took the cess on the income. It is 4% of the tax.'],
      ],
    };
  },
});

const INSTALMENTS = {
  September: { before: 15, due: 45 },
  December: { before: 45, due: 75 },
};

export const advanceTaxInstalment = defineFamily({
  draw: (dice) => ({
    tax: dice.between(120_000, 400_000, 10_000),
    deducted: dice.between(20_000, 60_000, 4000),
    month: dice.oneOf(['September', 'December']),
  }),
  pose({ tax, deducted, month }) {
    const { before, due } = INSTALMENTS[month];
    const net = tax - deducted;
    const share = (rate: number) => (net * rate) / 100;
    return {
      stem: `An investor aged 45 estimates her year's tax at ${rupees(tax)}, of which ${rupees(deducted)} is deducted at source. She paid exactly the advance tax due at each earlier date. How much more must she pay by 15 ${month}?`,
      unit: wholeRupees,
      calculation: `(${tax} - ${deducted}) * (${due} - ${before}) / 100`,
      working: [
        totalLine('Advance tax for the year', [tax, -deducted]),
        `${percent(due)} is due by 15 ${month}, and ${percent(before)} has been paid.`,
        `Instalment = ${rupees(net)} × ${percent(due - before)} = ${wholeRupees(share(due - before))}`,
      ],
      mistakes: [
        [share(due), 'That is the running total. Take off what she has already paid.'],
        [(tax * (due - before)) / 100, 'You did not take off the tax deducted at source.'],
        [share(25), 'You took four equal instalments. The running totals are 15%, 45%, 75% and 100%.'],
        [share(15), 'You took 15%, which is the June instalment.'],
      ],
    };
  },
});

const MONTHS_AFTER_JULY = { September: 2, October: 3, November: 4, December: 5 };

export const lateReturnInterest = defineFamily({
  draw: (dice) => ({
    tax: dice.between(90_000, 240_000, 10_000),
    prepaid: dice.between(20_000, 60_000, 5000),
    day: dice.between(4, 14),
    month: dice.oneOf(['September', 'October', 'November', 'December']),
  }),
  pose({ tax, prepaid, day, month }) {
    const months = MONTHS_AFTER_JULY[month];
    const monthly = (tax - prepaid) / 100;
    return {
      stem: `A return due on 31 July 2027 is filed on ${day} ${month}. Of the tax of ${rupees(tax)}, ${rupees(prepaid)} was deducted at source and the rest is paid on filing. What is the interest for late filing alone, counting part of a month as a month?`,
      unit: wholeRupees,
      calculation: `(${tax} - ${prepaid}) * 1 / 100 * ${months}`,
      working: [
        totalLine('Unpaid tax', [tax, -prepaid]),
        `The delay runs from 1 August, and a part of a month counts in full: ${months} months.`,
        `Interest = ${rupees(tax - prepaid)} × 1% × ${months} = ${wholeRupees(monthly * months)}`,
      ],
      mistakes: [
        [(tax / 100) * months, 'You did not take off the tax deducted at source.'],
        [monthly * (months - 1), `You dropped the days of ${month}. A part of a month counts as a month.`],
        [monthly * 1.5 * months, 'You used 1.5%, the rate for depositing deducted tax late.'],
        [monthly * (months + 4), 'You counted from 1 April, as for a default in advance tax.'],
        [(monthly * months) / 12, 'You read 1% as a yearly rate. It is for each month.'],
      ],
    };
  },
});
