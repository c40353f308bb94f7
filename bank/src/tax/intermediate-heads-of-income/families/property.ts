import { defineFamily } from '@cma/bank/family.ts';
import { sumOf, totalLine } from '@cma/bank/figures/statement.ts';
import { rupees, wholeRupees } from '@cma/bank/units.ts';

export const netAnnualValue = defineFamily({
  draw(dice) {
    const standard = dice.between(180_000, 420_000, 12_000);
    return {
      standard,
      municipal: standard - dice.between(30_000, 50_000, 10_000),
      fair: standard + dice.between(24_000, 60_000, 12_000),
      rent: standard - dice.oneOf([12_000, 24_000]),
      tax: dice.between(9000, 19_000, 2000),
    };
  },
  pose: ({ standard, municipal, fair, rent, tax }) => ({
    stem: `A house is let all year for ${rupees(rent)}. Its municipal value is ${rupees(municipal)}, fair rent ${rupees(fair)} and standard rent ${rupees(standard)}. The owner paid municipal tax of ${rupees(tax)}. What is its net annual value?`,
    unit: wholeRupees,
    calculation: sumOf([standard, -tax]),
    working: [
      `Expected rent is the higher of municipal value and fair rent, capped at standard rent: ${rupees(standard)}.`,
      'This exceeds the actual rent, so it is the gross annual value.',
      totalLine('Net annual value', [standard, -tax]),
    ],
    mistakes: [
      [fair - tax, 'You used the fair rent. Expected rent cannot exceed the standard rent.'],
      [rent - tax, 'You used the actual rent, though the expected rent is higher.'],
      [municipal - tax, 'You took the lower of municipal value and fair rent. Take the higher.'],
      [standard, 'That is the gross annual value. Deduct the municipal tax paid.'],
    ],
  }),
});

export const letHouseIncome = defineFamily({
  draw: (dice) => ({
    value: dice.between(300_000, 720_000, 12_000),
    tax: dice.between(20_000, 50_000, 5000),
    interest: dice.between(40_000, 140_000, 10_000),
    repairs: dice.between(12_000, 36_000, 6000),
  }),
  pose({ value, tax, interest, repairs }) {
    const net = value - tax;
    const standard = (net * 30) / 100;
    const income = net - standard - interest;
    return {
      stem: `A let house has a gross annual value of ${rupees(value)}. The owner paid municipal tax of ${rupees(tax)}, repairs of ${rupees(repairs)} and housing loan interest of ${rupees(interest)}. What is the income from house property?`,
      unit: wholeRupees,
      calculation: `(${value} - ${tax}) * 70 / 100 - ${interest}`,
      working: [
        totalLine('Net annual value', [value, -tax]),
        `Standard deduction, which covers repairs = ${rupees(net)} × 30% = ${rupees(standard)}`,
        totalLine('Income', [net, -standard, -interest]),
      ],
      mistakes: [
        [income - repairs, 'You deducted the repairs too. The standard deduction covers them.'],
        [value * 0.7 - tax - interest, 'You took 30% of the gross annual value. It is 30% of the net value.'],
        [net - repairs - interest, 'You deducted the actual repairs in place of the flat 30%.'],
        [value * 0.7 - interest, 'You left out the municipal tax.'],
        [income + interest, 'You left out the interest, which is deducted on top of the 30%.'],
      ],
    };
  },
});
