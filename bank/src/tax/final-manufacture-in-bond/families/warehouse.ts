import { defineFamily } from '@cma/bank/family.ts';
import { percent, rupees, wholeRupees } from '@cma/bank/units.ts';

export const interestOnWarehousedGoods = defineFamily({
  draw: (dice) => ({
    ...dice.oneOf([
      { atDeposit: 10, atClearance: 15 },
      { atDeposit: 15, atClearance: 20 },
      { atDeposit: 25, atClearance: 20 },
    ]),
    value: dice.between(1_460_000, 7_300_000, 730_000),
    days: dice.between(200, 320, 10),
  }),
  pose({ atDeposit, atClearance, value, days }) {
    const interest = (sum: number, period: number) => (sum * 15 * period) / 36_500;
    const duty = (value * atClearance) / 100;
    const late = days - 90;
    return {
      stem: `A trader warehouses goods valued at ${rupees(value)} when duty is ${percent(atDeposit)} in all. He clears them and pays ${days} days after the warehousing order, when it is ${percent(atClearance)}. What is the interest at 15%, for a 365-day year?`,
      unit: wholeRupees,
      calculation: `${value} * ${atClearance} / 100 * 15 / 100 * (${days} - 90) / 365`,
      working: [
        'Interest runs on the duty payable at clearance, for the days beyond 90.',
        `Duty = ${rupees(value)} × ${percent(atClearance)} = ${rupees(duty)}`,
        `Interest = ${rupees(duty)} × 15% × ${late} ÷ 365 = ${wholeRupees(interest(duty, late))}`,
      ],
      mistakes: [
        [interest(duty, days), 'You charged every day. Interest starts after 90 days.'],
        [interest(duty, days - 60), 'You allowed 60 free days, the period for a GST refund. Here it is 90.'],
        [interest(value, late), 'You charged interest on the value of the goods, and not on the duty.'],
        [
          interest((value * atDeposit) / 100, late),
          'You used the rate of duty at deposit. The rate at clearance applies.',
        ],
        [interest(duty, 90), 'You charged the 90 free days, and not the days beyond them.'],
      ],
    };
  },
});

export const dutyOnBondedInputs = defineFamily({
  draw: (dice) => ({
    value: dice.between(2_000_000, 9_000_000, 500_000),
    rate: dice.oneOf([10, 15, 20]),
    waste: dice.oneOf([5, 8, 10]),
    exported: dice.between(60, 80, 10),
  }),
  pose({ value, rate, waste, exported }) {
    const full = (value * rate) / 100;
    const duty = (full * (100 - exported)) / 100;
    return {
      stem: `Imported inputs of ${rupees(value)}, bearing basic duty of ${percent(rate)}, are processed in bond. Of these, ${percent(waste)} become waste, which is destroyed. The unit exports ${percent(exported)} of the output and clears the rest for home consumption. What basic duty is payable?`,
      unit: wholeRupees,
      calculation: `${value} * (100 - ${exported}) / 100 * ${rate} / 100`,
      working: [
        'Duty is due on the inputs behind the home clearances, including their waste. Duty on the destroyed waste from exports is remitted.',
        `Duty = ${rupees(value)} × ${percent(100 - exported)} × ${percent(rate)} = ${wholeRupees(duty)}`,
      ],
      mistakes: [
        [
          (duty * (100 - waste)) / 100,
          'You remitted duty on all the waste. Waste from home clearances stays dutiable.',
        ],
        [duty - (full * waste) / 100, 'You deducted the whole of the waste from the share cleared at home.'],
        [(duty * waste) / 100, 'You charged just the waste, and left out the inputs in the goods cleared.'],
        [duty + ((full - duty) * waste) / 100, 'You charged the waste from exports too. Duty on it is remitted.'],
        [full, 'You charged all the inputs. Those behind the exports bear no duty.'],
      ],
    };
  },
});
