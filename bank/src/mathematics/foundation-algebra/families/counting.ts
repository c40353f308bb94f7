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
      ],
    };
  },
});

export const prizesAwarded = defineFamily({
  draw: (dice) => ({
    entrants: dice.between(6, 15),
    prizes: dice.between(3, 4),
    who: dice.oneOf(['students', 'singers', 'runners']),
  }),
  pose({ entrants, prizes, who }) {
    const product = Array.from({ length: prizes }, (_, given) => entrants - given).join(' × ');
    return {
      stem: `In how many ways can ${prizes} different prizes be given among ${entrants} ${who}, if nobody gets more than one?`,
      unit: ways,
      calculation: product,
      working: [
        'The prizes differ, so order matters. Each prize leaves one person fewer for the next.',
        `Permutations = ${product} = ${ways(arrangements(entrants, prizes))}`,
      ],
      mistakes: [
        [selections(entrants, prizes), 'You used combinations. It matters who gets which prize.'],
        [entrants ** prizes, 'You let one person win several prizes.'],
        [entrants * prizes, 'You multiplied the people by the prizes. Multiply the choices for each prize.'],
        [
          arrangements(entrants, prizes + 1),
          `You ran the product down to ${entrants - prizes}. It has ${prizes} factors.`,
        ],
        [factorial(prizes), `You shared the prizes among ${prizes} winners without choosing the winners.`],
      ],
    };
  },
});

export const teamWithOneFixed = defineFamily({
  draw: (dice) => ({
    people: dice.between(8, 15),
    places: dice.between(3, 5),
    who: dice.oneOf(['players', 'auditors', 'trainees']),
  }),
  pose({ people, places, who }) {
    const working = selectionsWorking(people - 1, places - 1);
    return {
      stem: `In how many ways can a team of ${places} be chosen from ${people} ${who}, if one particular person must be included?`,
      unit: ways,
      calculation: working,
      working: [
        `One place is already filled, so choose ${places - 1} from the other ${people - 1}. Order does not matter.`,
        `Teams = ${working} = ${ways(selections(people - 1, places - 1))}`,
      ],
      mistakes: [
        [selections(people, places), 'You chose freely, which counts teams without that person too.'],
        [selections(people - 1, places), 'That counts the teams that leave the person out.'],
        [selections(people, places - 1), `You reduced the places but not the people. Just ${people - 1} are left.`],
        [arrangements(people - 1, places - 1), 'You used permutations. The order of members does not matter.'],
        [(people - 1) * (places - 1), 'You multiplied the people left by the places left. Use combinations.'],
      ],
    };
  },
});

/** Each has at least two letters that repeat. */
const WORDS = `ACCESS ADDRESS ARRANGE ARREARS ASSESSEE BANANA CALCULUS COFFEE COLLEGE COMMERCE COMMON COMMITTEE CONTRACT
  DIVIDEND ECONOMICS ENGINEER EXCESS INTEREST LETTER MINIMUM PROPERTY RESERVE SUCCESS TAXATION TRUSTEES
  CLASSICAL DEFERRED ESTIMATE ESTATE INFLATION LESSEE NATIONAL PARALLEL REFERENCE REGISTER STANDARD STATEMENT
  TOMORROW KOLKATA PEPPER SENSES TATTOO MILLION BALLOON FOOTBALL PROGRESS ACCRUAL APPEAL
  BOOKKEEPER CHEESECAKE COCOA CONCERN DECIDE DIFFERENT ILLEGIBLE INCIDENT INITIATE MISSION NONSENSE REMEMBER
  RETURNED SCIENCE SETTLE TENDERED`.split(/\s+/);

export const lettersWithRepeats = defineFamily({
  draw: (dice) => ({ word: dice.oneOf(WORDS) }),
  pose({ word }) {
    const counts = [...new Set(word)].map((letter) => word.split(letter).length - 1);
    const repeats = counts.filter((count) => count > 1);
    const all = factorial(word.length);
    const divisor = repeats.reduce((product, count) => product * factorial(count), 1);
    const repeated = word.length - (counts.length - repeats.length);
    return {
      stem: `In how many distinct ways can all the letters of the word ${word} be arranged?`,
      unit: ways,
      calculation: `${all} / ${divisor}`,
      working: [
        `Swapping like letters changes nothing, so divide ${word.length}! by the factorial of each repeated letter's count: ${repeats.map((count) => `${count}!`).join(' × ')}.`,
        `Arrangements = ${figure(all)} ÷ ${divisor} = ${ways(all / divisor)}`,
      ],
      mistakes: [
        [all, 'You treated all the letters as different.'],
        [all / factorial(Math.max(...repeats)), 'You allowed for just one of the letters that repeat.'],
        [factorial(counts.length), 'You dropped the repeats and arranged what was left. Every letter must be used.'],
        [all / factorial(repeated), `You divided by ${repeated}!, as if all the repeated letters were alike.`],
      ],
    };
  },
});
