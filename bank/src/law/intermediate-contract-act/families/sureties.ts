import { defineFamily } from '@cma/bank/family.ts';
import { rupees, wholeRupees } from '@cma/bank/units.ts';

export const coSuretyShare = defineFamily({
  draw(dice) {
    const low = dice.between(10_000, 40_000, 5000);
    const middle = low + dice.between(20_000, 50_000, 10_000);
    const high = middle + dice.between(20_000, 60_000, 10_000);
    // Only the lowest limit is reached.
    const loss = low + 2 * dice.between(low + 5000, middle - 5000, 5000);
    return { low, middle, high, loss };
  },
  pose({ low, middle, high, loss }) {
    return {
      stem: `X, Y and Z are co-sureties, with limits of ${rupees(low)}, ${rupees(middle)} and ${rupees(high)} respectively. The debtor defaults on ${rupees(loss)}. As between the sureties, how much must Z bear?`,
      unit: wholeRupees,
      calculation: `(${loss} - ${low}) / 2`,
      working: [
        `Co-sureties pay equally, as far as their limits permit. X stops at ${rupees(low)}.`,
        `Y and Z share the rest = (${rupees(loss)} − ${rupees(low)}) ÷ 2 = ${wholeRupees((loss - low) / 2)}`,
      ],
      mistakes: [
        [(loss * high) / (low + middle + high), 'You shared in the ratio of the limits. Co-sureties share equally.'],
        [loss / 3, 'You gave each a third. X cannot be made to pay beyond his limit.'],
        [loss / 2, 'You left X out. He still pays up to his limit.'],
        [(loss - low) / 3, "You split the rest three ways. Only Y and Z remain once X's limit is reached."],
      ],
    };
  },
});
