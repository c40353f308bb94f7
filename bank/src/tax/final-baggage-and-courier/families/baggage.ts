import { defineFamily } from '@cma/bank/family.ts';
import { sumOf, totalLine } from '@cma/bank/figures/statement.ts';
import { percent, rupees, wholeRupees } from '@cma/bank/units.ts';

const ALLOWANCE = 50_000;
const RATE = 38.5;

export const dutyOnBaggage = defineFamily({
  draw: (dice) => ({
    watch: dice.between(210_000, 320_000, 10_000),
    laptop: dice.between(90_000, 140_000, 10_000),
    clothes: dice.between(20_000, 40_000, 10_000),
  }),
  pose({ watch, laptop, clothes }) {
    const dutyOn = (value: number) => (value * RATE) / 100;
    const excess = watch - ALLOWANCE;
    return {
      stem: `An adult resident flies home with used clothes worth ${rupees(clothes)}, a new laptop worth ${rupees(laptop)} and a new watch worth ${rupees(watch)}. His wife, with him, buys nothing. Taking the free allowance as ${rupees(ALLOWANCE)} a passenger, besides one laptop, and duty as ${percent(RATE)} in all, what does he pay?`,
      unit: wholeRupees,
      calculation: `${sumOf([watch, -ALLOWANCE])} * ${RATE} / 100`,
      working: [
        "Used personal effects and one laptop are free. His wife's allowance cannot be pooled with his.",
        totalLine('Dutiable value', [watch, -ALLOWANCE]),
        `Duty = ${rupees(excess)} × ${percent(RATE)} = ${wholeRupees(dutyOn(excess))}`,
      ],
      mistakes: [
        [dutyOn(excess - ALLOWANCE), "You used his wife's allowance too. Allowances cannot be pooled."],
        [dutyOn(excess + laptop), 'You charged the laptop. It is free, apart from the allowance.'],
        [dutyOn(excess + clothes), 'You charged the used clothes, which are personal effects.'],
        [dutyOn(watch), 'You charged the whole watch. Duty is on the excess over the allowance.'],
        [dutyOn(watch) - ALLOWANCE, 'You took the allowance off the duty, and not off the value.'],
      ],
    };
  },
});
