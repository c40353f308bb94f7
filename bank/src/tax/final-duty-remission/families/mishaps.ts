import { defineFamily } from '@cma/bank/family.ts';
import { sumOf, totalLine, totalOf } from '@cma/bank/figures/statement.ts';
import { percent, rupees, wholeRupees } from '@cma/bank/units.ts';

export const dutyAfterMishaps = defineFamily({
  draw(dice) {
    const damaged = dice.between(300_000, 600_000, 100_000);
    return {
      value: dice.between(1_200_000, 2_000_000, 100_000),
      rate: dice.oneOf([10, 15, 20]),
      damaged,
      left: (damaged * dice.oneOf([20, 30, 70, 80])) / 100,
      pilfered: dice.between(50_000, 150_000, 25_000),
      beforeOrder: dice.oneOf([true, false]),
    };
  },
  pose({ value, rate, damaged, left, pilfered, beforeOrder }) {
    const dutyOn = (amount: number) => (amount * rate) / 100;
    const loss = damaged - left;
    const parts = beforeOrder ? [value, -loss, -pilfered] : [value, -loss];
    const dutiable = totalOf(parts);
    return {
      stem: `Of imports worth ${rupees(value)}, goods worth ${rupees(damaged)} are damaged at sea and now worth ${rupees(left)}. Sound goods worth ${rupees(pilfered)} are pilfered from the port's shed ${beforeOrder ? 'before' : 'after'} the clearance order, and never found. At ${percent(rate)}, what duty does the importer bear?`,
      unit: wholeRupees,
      calculation: `${sumOf(parts)} * ${rate} / 100`,
      working: [
        totalLine('Value lost by damage', [damaged, -left]),
        beforeOrder
          ? 'The importer pays nothing on goods pilfered before the order.'
          : 'Pilferage after the order earns no relief.',
        totalLine('Dutiable value', parts),
        `Duty = ${rupees(dutiable)} × ${percent(rate)} = ${wholeRupees(dutyOn(dutiable))}`,
      ],
      mistakes: [
        beforeOrder
          ? [
              dutyOn(dutiable + pilfered),
              'You charged the pilfered goods. Before the order, that duty falls on the custodian.',
            ]
          : [dutyOn(dutiable - pilfered), 'You excused the pilfered goods. That relief ends with the clearance order.'],
        [dutyOn(dutiable + loss), 'You gave no abatement for the damage.'],
        [dutyOn(dutiable - left), 'You excused the damaged goods altogether. They bear duty on the value left.'],
        [dutyOn(dutiable + loss - left), 'You deducted the value left in the damaged goods, and not the value lost.'],
      ],
    };
  },
});
