import { defineFamily } from '@cma/bank/family.ts';
import { sumOf, totalLine, totalOf } from '@cma/bank/figures/statement.ts';
import { figure, measure, rupees, wholeRupees } from '@cma/bank/units.ts';

export const aggregateTurnover = defineFamily({
  draw: (dice) => ({
    taxable: dice.between(800_000, 2_000_000, 100_000),
    exempt: dice.between(300_000, 700_000, 50_000),
    exported: dice.between(200_000, 900_000, 100_000),
    inward: dice.between(100_000, 250_000, 50_000),
  }),
  pose({ taxable, exempt, exported, inward }) {
    const outward = [taxable, exempt, exported];
    const turnover = totalOf(outward);
    return {
      stem: `Excluding GST, a firm has taxable local sales of ${rupees(taxable)}, exempt sales of ${rupees(exempt)}, exports of ${rupees(exported)} and purchases under reverse charge of ${rupees(inward)}. What is its aggregate turnover?`,
      unit: wholeRupees,
      calculation: sumOf(outward),
      working: [
        'All outward supplies count. Inward supplies under reverse charge do not.',
        totalLine('Aggregate turnover', outward),
      ],
      mistakes: [
        [turnover - exempt, 'You left out the exempt sales. They count, though they bear no tax.'],
        [turnover + inward, 'You added the purchases under reverse charge, which are excluded.'],
        [turnover - exported, 'You left out the exports.'],
        [taxable, 'You counted just the sales that bear tax.'],
      ],
    };
  },
});

const days = measure('days');

export const eWayBillValidity = defineFamily({
  draw(dice) {
    const distance = dice.between(420, 2380, 20);
    return distance % 200 === 0 ? null : { distance };
  },
  pose({ distance }) {
    const rest = distance % 200;
    const whole = (distance - rest) / 200;
    return {
      stem: `In 2025-26, ordinary cargo is to travel ${figure(distance)} km by road. For how long is its e-way bill valid?`,
      unit: days,
      calculation: `(${distance} - ${rest}) / 200 + 1`,
      working: [
        `One day is allowed for each 200 km, and one more for the remaining ${rest} km.`,
        `Validity = ${figure(distance - rest)} ÷ 200 + 1 = ${days(whole + 1)}`,
      ],
      mistakes: [
        [whole, `You dropped the remaining ${rest} km. A part of 200 km earns a full day.`],
        [Math.ceil(distance / 100), 'You allowed a day for each 100 km, which was the rule before 2021.'],
        [distance / 20, 'You allowed a day for each 20 km, which is for over-dimensional cargo.'],
      ],
    };
  },
});

export const interestOnLateTax = defineFamily({
  draw: (dice) => ({
    cash: dice.between(73_000, 365_000, 36_500),
    credit: dice.between(50_000, 400_000, 25_000),
    late: dice.between(10, 50, 5),
  }),
  pose({ cash, credit, late }) {
    const interest = (amount: number) => (amount * 18 * late) / 36_500;
    return {
      stem: `A month's GST return is filed, and its tax deposited, ${late} days late. Output tax is ${rupees(cash + credit)}, of which ${rupees(credit)} is met from credit. What is the interest at 18% for a 365-day year?`,
      unit: wholeRupees,
      calculation: `(${cash + credit} - ${credit}) * 18 / 100 * ${late} / 365`,
      working: [
        totalLine('Tax paid in cash, which alone bears interest', [cash + credit, -credit]),
        `Interest = ${rupees(cash)} × 18% × ${late} ÷ 365 = ${wholeRupees(interest(cash))}`,
      ],
      mistakes: [
        [interest(cash + credit), 'You charged interest on the gross tax. It runs on the part paid in cash.'],
        [interest(credit), 'You charged interest on the part met from credit.'],
        [cash * 0.18, "That is a whole year's interest."],
        [
          cash * 0.015 * Math.ceil(late / 30),
          'You counted whole months, as in income tax. GST interest runs by the day.',
        ],
      ],
    };
  },
});
