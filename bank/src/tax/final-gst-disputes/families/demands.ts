import { defineFamily } from '@cma/bank/family.ts';
import { sumOf, totalLine } from '@cma/bank/figures/statement.ts';
import { percent, rupees, wholeRupees } from '@cma/bank/units.ts';

export const paymentBeforeAppeal = defineFamily({
  draw: (dice) => ({
    tax: dice.between(3_000_000, 9_000_000, 500_000),
    admitted: dice.between(400_000, 900_000, 100_000),
    penalty: dice.between(1_200_000, 2_400_000, 200_000),
  }),
  pose({ tax, admitted, penalty }) {
    const disputed = tax - admitted;
    const deposit = disputed / 10;
    return {
      stem: `An order of 2025 demands central tax of ${rupees(tax)} and penalties of ${rupees(penalty)}. The firm admits ${rupees(admitted)} of the tax, and disputes all else. Ignoring interest, how much must it pay in all before its first appeal?`,
      unit: wholeRupees,
      calculation: `${admitted} + ${sumOf([tax, -admitted])} * 10 / 100`,
      working: [
        totalLine('Disputed tax', [tax, -admitted]),
        `Pre-deposit = ${rupees(disputed)} × 10% = ${rupees(deposit)}`,
        totalLine('With the admitted tax, the payment', [admitted, deposit]),
      ],
      mistakes: [
        [admitted + deposit + penalty / 10, 'You took 10% of the penalties too. The deposit is on the disputed tax.'],
        [admitted + tax / 10, 'You took 10% of the whole tax, including the part that is admitted.'],
        [admitted + 2 * deposit, 'You took 20%, which is the total by the stage of the Tribunal.'],
        [deposit, 'You left out the admitted tax, which must be paid in full.'],
        [tax / 10, 'You paid just 10% of the admitted tax. It is due in full.'],
      ],
    };
  },
});

/** The penalty at each stage of payment, as a percentage of the tax, and the one most often taken for it. */
const STAGES = {
  beforeNotice: { rate: 15, trap: 25, rule: 'payment before the notice' },
  afterNotice: { rate: 25, trap: 50, rule: 'payment within 60 days of the notice' },
  afterOrder: { rate: 50, trap: 100, rule: 'payment within 60 days of the order' },
  late: { rate: 100, trap: 50, rule: 'payment more than 60 days after the order' },
};

export const penaltyForSuppression = defineFamily({
  draw(dice) {
    const stage = dice.oneOf(['beforeNotice', 'afterNotice', 'afterOrder', 'late']);
    const days = stage === 'late' ? dice.between(70, 85, 5) : dice.between(35, 55, 5);
    return { tax: dice.between(200_000, 1_800_000, 40_000), stage, days };
  },
  pose({ tax, stage, days }) {
    const { rate, trap, rule } = STAGES[stage];
    const event = stage === 'afterNotice' ? 'the notice is issued' : 'the order is communicated';
    const otherStages = Object.values(STAGES)
      .filter((other) => other.rate !== rate)
      .toSorted((a, b) => Number(b.rate === trap) - Number(a.rate === trap));
    return {
      stem: `A firm evaded central tax of ${rupees(tax)} for 2024-25 by suppressing sales. It pays the tax, interest and the penalty then due ${stage === 'beforeNotice' ? 'before any notice is served' : `${days} days after ${event}`}. How much is that penalty under the CGST Act?`,
      unit: wholeRupees,
      calculation: `${tax} * ${rate} / 100`,
      working: [
        `In a case of suppression, the penalty is ${percent(rate)} of the tax on ${rule}.`,
        `Penalty = ${rupees(tax)} × ${percent(rate)} = ${wholeRupees((tax * rate) / 100)}`,
      ],
      mistakes: [
        ...otherStages.map((other): [number, string] => [
          (tax * other.rate) / 100,
          `You took ${percent(other.rate)}, which is for ${other.rule}.`,
        ]),
        [tax / 10, 'You took 10%, which is the penalty where there is no fraud or suppression.'],
        [tax * 2, 'You took 200%, which is the penalty on goods detained in transit.'],
      ],
    };
  },
});
