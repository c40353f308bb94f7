import { defineFamily } from '@cma/bank/family.ts';
import { totalLine } from '@cma/bank/figures/statement.ts';
import { percent, rupees, wholeRupees } from '@cma/bank/units.ts';

export const dutyOnUnusedImports = defineFamily({
  draw: (dice) => ({
    value: dice.between(1_460_000, 7_300_000, 1_460_000),
    unused: dice.oneOf([20, 25, 40]),
    normal: dice.oneOf([15, 20, 25]),
    days: dice.between(140, 170, 10),
  }),
  pose({ value, unused, normal, days }) {
    const withInterest = (duty: number, period: number) => duty + (duty * 15 * period) / 36_500;
    const cleared = (value * unused) / 100;
    const duty = (cleared * (normal - 5)) / 100;
    const interest = (duty * 15 * days) / 36_500;
    return {
      stem: `Parts worth ${rupees(value)} are imported at a concessional 5% for a specified use, instead of ${percent(normal)}. After ${days} days, ${percent(unused)} of them are cleared unused for sale in India. With interest at 15% for a 365-day year, and no other levy, what is payable?`,
      unit: wholeRupees,
      calculation: `${cleared} * (${normal} - 5) / 100 * (1 + 15 / 100 * ${days} / 365)`,
      working: [
        `Duty forgone = ${rupees(value)} × ${percent(unused)} × ${percent(normal - 5)} = ${rupees(duty)}`,
        `Interest from import = ${rupees(duty)} × 15% × ${days} ÷ 365 = ${rupees(interest)}`,
        totalLine('Amount payable', [duty, interest], wholeRupees),
      ],
      mistakes: [
        [withInterest((cleared * normal) / 100, days), 'You charged the full rate, though 5% was paid at import.'],
        [
          withInterest((value * (normal - 5)) / 100, days),
          'You withdrew the concession on the parts that were used too.',
        ],
        [duty, 'You left out the interest.'],
        [withInterest(duty, days - 90), 'You allowed 90 days free of interest. That rule is for warehoused goods.'],
      ],
    };
  },
});
