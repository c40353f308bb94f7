import { defineFamily } from '@cma/bank/family.ts';
import { figure, measure } from '@cma/bank/units.ts';
import { arrangements, factorial, selections, selectionsWorking } from '@cma/bank/figures/counting.ts';

const ways = measure('ways');

export const committeeSelections = defineFamily({
  draw: (dice) => ({
    accountants: dice.between(6, 10),
    engineers: dice.between(5, 8),
    accountantSeats: dice.between(2, 4),
    engineerSeats: dice.between(2, 3),
  }),
  pose({ accountants, engineers, accountantSeats, engineerSeats }) {
    const [first, second] = [selections(accountants, accountantSeats), selections(engineers, engineerSeats)];
    const ordered = arrangements(accountants, accountantSeats) * arrangements(engineers, engineerSeats);
    return {
      stem: `A committee of ${accountantSeats} accountants and ${engineerSeats} engineers is to be chosen from ${accountants} accountants and ${engineers} engineers. In how many ways can it be formed?`,
      unit: ways,
      calculation: `${first} * ${second}`,
      working: [
        'Order does not matter in a committee, so use combinations. Both groups must be chosen, so multiply.',
        `Accountants = ${selectionsWorking(accountants, accountantSeats)} = ${first}`,
        `Engineers = ${selectionsWorking(engineers, engineerSeats)} = ${second}`,
        `Committees = ${first} × ${second} = ${ways(first * second)}`,
      ],
      mistakes: [
        [
          first + second,
          'You added the two selections. Each choice of accountants goes with each choice of engineers, so multiply.',
        ],
        [first, 'You chose the accountants only. Multiply by the ways of choosing the engineers.'],
        [accountants * engineers, 'You multiplied the sizes of the groups. That chooses just one person from each.'],
        [ordered, 'You used permutations. The order of members does not make a new committee.'],
        [
          selections(accountants + engineers, accountantSeats + engineerSeats),
          'You chose from everyone together, which ignores how many must come from each group.',
        ],
        [
          2 * first * second,
          'You doubled the count for the order of the two groups. Either order gives the same committee.',
        ],
      ],
    };
  },
});

const SHELVES = [
  ['law', 'accounting'],
  ['costing', 'economics'],
  ['statistics', 'taxation'],
  ['audit', 'finance'],
  ['algebra', 'history'],
] as const;

export const arrangementsKeptTogether = defineFamily({
  draw(dice) {
    const [together, others] = [dice.between(2, 4), dice.between(2, 6)];
    return together + others > 9 ? null : { together, others, subjects: dice.oneOf(SHELVES) };
  },
  pose({ together, others, subjects: [kept, rest] }) {
    const [outer, inner, all] = [factorial(others + 1), factorial(together), factorial(together + others)];
    return {
      stem: `${together} different ${kept} books and ${others} different ${rest} books are to stand in a row on a shelf. In how many ways can they be arranged if the ${kept} books must all be together?`,
      unit: ways,
      calculation: `${outer} * ${inner}`,
      working: [
        `Treat the ${kept} books as one bundle. The bundle and the ${others} other books make ${others + 1} items.`,
        `Arrangements of the items = ${others + 1}! = ${figure(outer)}`,
        `Arrangements inside the bundle = ${together}! = ${inner}`,
        `Total = ${figure(outer)} × ${inner} = ${ways(outer * inner)}`,
      ],
      mistakes: [
        [outer, `You did not arrange the ${kept} books inside their bundle. Multiply by ${together}!.`],
        [
          factorial(others) * inner,
          `You did not count the bundle as an item. There are ${others + 1} items to arrange.`,
        ],
        [
          2 * factorial(others) * inner,
          `You kept the ${rest} books together as well. They may stand on both sides of the bundle.`,
        ],
        [all, 'You arranged all the books freely, without the condition.'],
        [all - outer * inner, `That counts the arrangements in which the ${kept} books are not all together.`],
        [
          all * inner,
          `You multiplied ${together + others}! by ${together}!. Once bundled, there are only ${others + 1} items.`,
        ],
      ],
    };
  },
});
