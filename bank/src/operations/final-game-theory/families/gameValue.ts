import { defineFamily } from '@cma/bank/family.ts';
import { fixed } from '@cma/bank/units.ts';

export const valueOfGame = defineFamily({
  // Both payoffs on one diagonal exceed both on the other, so there is no saddle point.
  draw: (dice) => ({ a: dice.between(7, 16), b: dice.between(1, 6), c: dice.between(1, 6), d: dice.between(7, 16) }),
  pose({ a, b, c, d }) {
    const [maximin, minimax] = [Math.max(b, c), Math.min(a, d)];
    const [cross, spread] = [a * d - b * c, a + d - b - c];
    return {
      stem: `Against a rival's two possible replies, a firm's television campaign takes ${a} or ${b} points of market share from it, and its press campaign takes ${c} or ${d}, in the same order. Each chooses without seeing the other's move. With best play by both, how many points can the firm expect?`,
      unit: fixed(2),
      calculation: `(${a} * ${d} - ${b} * ${c}) / (${a} + ${d} - ${b} - ${c})`,
      working: [
        `The maximin is ${maximin} and the minimax is ${minimax}. There is no saddle point, so both mix their strategies.`,
        `Value = (${a} × ${d} − ${b} × ${c}) ÷ (${a} + ${d} − ${b} − ${c}) = ${fixed(2)(cross / spread)}`,
      ],
      mistakes: [
        [maximin, 'You took the maximin. That is the value only where there is a saddle point.'],
        [minimax, 'You took the minimax. The rival can concede less by mixing its replies.'],
        [(a + b + c + d) / 4, 'You averaged the four payoffs, as if both sides tossed a coin.'],
        [
          cross / (a + b + c + d),
          "You divided by the sum of all the payoffs. Divide by one diagonal's sum less the other's.",
        ],
      ],
    };
  },
});
