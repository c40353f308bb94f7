import { defineFamily } from '@cma/bank/family.ts';
import { measure, percent, rupees } from '@cma/bank/units.ts';

const orders = measure('orders');

export const stakeAfterTwoRounds = defineFamily({
  draw: (dice) => ({ held: dice.between(50, 90, 5), seed: dice.oneOf([10, 15, 20]), later: dice.oneOf([20, 25, 30]) }),
  pose({ held, seed, later }) {
    const afterSeed = (held * (100 - seed)) / 100;
    const left = (afterSeed * (100 - later)) / 100;
    return {
      stem: `A founder owns ${percent(held)} of a start-up. It issues new shares that give an angel ${percent(seed)} of the enlarged capital. A later issue gives a fund ${percent(later)} of the capital as then enlarged. What does the founder now own?`,
      unit: percent,
      calculation: `${held} * (1 - ${seed} / 100) * (1 - ${later} / 100)`,
      working: [
        'Each issue shrinks every earlier holding in proportion, so multiply by the share left to the earlier holders.',
        `After the angel = ${percent(held)} × (1 − ${percent(seed)}) = ${percent(afterSeed)}`,
        `After the fund = ${percent(afterSeed)} × (1 − ${percent(later)}) = ${percent(left)}`,
      ],
      mistakes: [
        [
          held - seed - later,
          'You took both stakes out of her holding alone. New shares dilute all holders in proportion.',
        ],
        [
          (held * (100 - seed - later)) / 100,
          'You added the two rounds. They compound, since the fund dilutes the angel too.',
        ],
        [afterSeed - later, "You took the fund's whole stake out of her holding. It dilutes the other holders too."],
        [(held * (100 - later)) / 100, "You left out the dilution from the angel's round."],
        [
          held / (1 + seed / 100) / (1 + later / 100),
          'You took each stake as a share of the old capital, not of the enlarged capital.',
        ],
        [
          ((100 - seed) * (100 - later)) / 100,
          'You started from 100%. That gives what all the original holders keep together.',
        ],
      ],
    };
  },
});

export const volumeToBringInHouse = defineFamily({
  draw(dice) {
    const [rent, salaries] = [dice.between(30_000, 90_000, 6000), dice.between(60_000, 180_000, 12_000)];
    const [fee, own] = [dice.between(50, 90, 5), dice.between(10, 30, 5)];
    return (rent + salaries) % (fee - own) === 0
      ? { rent, salaries, fee, own, office: dice.between(40_000, 80_000, 10_000) }
      : null;
  },
  pose({ rent, salaries, fee, own, office }) {
    const [added, saving] = [rent + salaries, fee - own];
    return {
      stem: `A start-up pays an agency ${rupees(fee)} an order for packing. Its own unit would cost ${rupees(own)} an order, plus monthly rent of ${rupees(rent)} and salaries of ${rupees(salaries)}. Head office costs ${rupees(office)} a month. Beyond what monthly volume does its own unit start to be cheaper?`,
      unit: orders,
      calculation: `(${rent} + ${salaries}) / (${fee} - ${own})`,
      working: [
        'The saving on each order must cover the added fixed costs. Head office costs the same either way.',
        `Saving on an order = ${rupees(fee)} − ${rupees(own)} = ${rupees(saving)}`,
        `Volume = (${rupees(rent)} + ${rupees(salaries)}) ÷ ${rupees(saving)} = ${orders(added / saving)}`,
      ],
      mistakes: [
        [
          added / fee,
          "You divided by the agency's whole fee. The saving is that fee less the unit's own cost for an order.",
        ],
        [(added + office) / saving, 'You included head office, which costs the same either way.'],
        [added / own, "You divided by the unit's own cost for an order, not by the saving."],
        [rent / saving, "You left out the unit's salaries, which are also an added fixed cost."],
        [added / (fee + own), 'You added the two costs of an order. The saving is their difference.'],
      ],
    };
  },
});
