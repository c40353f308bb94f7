import { defineFamily } from '@cma/bank/family.ts';
import { percent, rupees, wholeRupees } from '@cma/bank/units.ts';

const CAP_FOR_EXEMPT_GOODS = 25_000;

export const detentionPenalty = defineFamily({
  draw: (dice) => ({
    value: dice.between(200_000, 1_200_000, 20_000),
    rate: dice.oneOf([2.5, 9]),
    ownerComes: dice.oneOf([true, false]),
  }),
  pose({ value, rate, ownerComes }) {
    const tax = (value * rate) / 100;
    const [double, half] = [2 * tax, value / 2];
    const doubleLine = `Twice the tax = ${rupees(value)} × ${percent(rate)} × 2 = ${wholeRupees(double)}`;
    const ifExempt = Math.min(value * (ownerComes ? 0.02 : 0.05), CAP_FOR_EXEMPT_GOODS);
    const wrongRules: [number, string][] = ownerComes
      ? [
          [half, 'You took half of the value, which applies when the owner does not come forward.'],
          [tax, 'You took 100% of the tax. The penalty has been 200% since 2022.'],
          [2 * double, 'You added the equal penalty under the State Act.'],
        ]
      : [
          [double, 'You took twice the tax. With no owner coming forward, half of the value applies if it is higher.'],
          [half + double, 'You added half of the value and twice the tax. The higher of them applies.'],
          [half - tax, 'You deducted the tax from half of the value, as was done before 2022.'],
        ];
    return {
      stem: `In 2025, goods worth ${rupees(value)} before tax, bearing CGST at ${percent(rate)}, are detained in transit without documents. Their owner ${ownerComes ? 'comes' : 'does not come'} forward. What penalty under the CGST Act alone releases them?`,
      unit: wholeRupees,
      calculation: ownerComes ? `${value} * ${rate} / 100 * 2` : `${value} * 50 / 100`,
      working: ownerComes
        ? ['When the owner comes forward, the penalty on taxable goods is 200% of the tax.', doubleLine]
        : [
            'When the owner stays away, the penalty is the higher of 200% of the tax and 50% of the value.',
            doubleLine,
            `Half of the value, which is higher = ${rupees(value)} × 50% = ${wholeRupees(half)}`,
          ],
      mistakes: [
        ...wrongRules,
        [(ownerComes ? double : half) + tax, 'You added the tax itself. Release now needs just the penalty.'],
        [ifExempt, 'You used the rule for exempt goods.'],
      ],
    };
  },
});
