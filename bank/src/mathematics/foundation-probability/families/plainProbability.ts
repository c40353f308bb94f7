import { defineFamily, type Dice } from '@cma/bank/family.ts';
import { fixed, round } from '@cma/bank/units.ts';
import { arrangements, selections, selectionsWorking } from '@cma/bank/figures/counting.ts';
import { added, ifPossible } from '@cma/bank/figures/observations.ts';
import { totalOf } from '@cma/bank/figures/statement.ts';

const chance = fixed(3);

export const ballNotOfColour = defineFamily({
  draw: (dice) => ({ red: dice.between(3, 16), white: dice.between(2, 8), blue: dice.between(2, 8) }),
  pose({ red, white, blue }) {
    const [others, all] = [white + blue, red + white + blue];
    return {
      stem: `One ball is drawn at random from ${red} red, ${white} white and ${blue} blue balls. What is the probability that it is not red?`,
      unit: chance,
      calculation: `${others} / ${all}`,
      working: [
        `Any white or blue ball is favourable, out of ${all} equally likely balls.`,
        `Probability = (${white} + ${blue}) ÷ ${all} = ${chance(others / all)}`,
      ],
      mistakes: [
        [red / all, 'That is the probability that it is red. Take it from 1.'],
        [white / all, 'You counted the white balls and left out the blue.'],
        [ifPossible(others / red), 'You divided by the red balls, which gives the odds. Divide by all the balls.'],
        [(white * blue) / all ** 2, 'You multiplied the chances of white and blue. Either will do, so add them.'],
        [others / (all - 1), `You took the drawn ball out of the total. It is drawn from all ${all}.`],
      ],
    };
  },
});

const TOTALS = [2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];
const waysToThrow = (total: number) => 6 - Math.abs(total - 7);
const COMPARISONS = {
  'at least': { upwards: true, inclusive: true },
  'more than': { upwards: true, inclusive: false },
  'at most': { upwards: false, inclusive: true },
  'less than': { upwards: false, inclusive: false },
};

export const totalOfTwoDice = defineFamily({
  draw: (dice) => ({
    limit: dice.between(4, 10),
    comparison: dice.oneOf(['at least', 'more than', 'at most', 'less than']),
    trial: dice.oneOf(['Two fair dice are thrown', 'A fair die is thrown twice', 'Two players each throw a fair die']),
  }),
  pose({ limit, comparison, trial }) {
    const { upwards, inclusive } = COMPARISONS[comparison];
    const totals = TOTALS.filter((total) => (total === limit ? inclusive : total > limit === upwards));
    const counts = totals.map(waysToThrow);
    const [favourable, edge] = [totalOf(counts), waysToThrow(limit)];
    return {
      stem: `${trial}. What is the probability that the total is ${comparison} ${limit}?`,
      unit: chance,
      calculation: `${favourable} / 36`,
      working: [
        `There are 36 equally likely pairs. Count those for each total from ${Math.min(...totals)} to ${Math.max(...totals)}.`,
        `Favourable pairs = ${added(counts)} = ${favourable}`,
        `Probability = ${favourable} ÷ 36 = ${chance(favourable / 36)}`,
      ],
      mistakes: [
        inclusive
          ? [(favourable - edge) / 36, `You left out a total of exactly ${limit}, which counts.`]
          : [(favourable + edge) / 36, `You included a total of exactly ${limit}, which does not count.`],
        [totals.length / 11, 'You treated the 11 totals as equally likely. Count the 36 pairs.'],
        [1 - favourable / 36, 'That is the probability of the opposite event.'],
        [edge / 36, `That is the probability of a total of exactly ${limit}.`],
      ],
    };
  },
});

export const exactCountInTosses = defineFamily({
  draw(dice) {
    const tosses = dice.between(3, 7);
    return {
      tosses,
      count: dice.between(2, tosses - 1),
      face: dice.oneOf(['heads', 'tails']),
      together: dice.oneOf([true, false]),
    };
  },
  pose({ tosses, count, face, together }) {
    const [all, favourable] = [2 ** tosses, selections(tosses, count)];
    const orMore = totalOf(Array.from({ length: tosses - count + 1 }, (_, extra) => selections(tosses, count + extra)));
    const trial = together ? `${tosses} fair coins are tossed together` : `A fair coin is tossed ${tosses} times`;
    return {
      stem: `${trial}. What is the probability of exactly ${count} ${face}?`,
      unit: chance,
      calculation: `${favourable} / 2 ^ ${tosses}`,
      working: [
        `Each toss doubles the outcomes, giving ${all} in all. Choose which ${count} of the tosses show ${face}.`,
        `Favourable outcomes = ${selectionsWorking(tosses, count)} = ${favourable}`,
        `Probability = ${favourable} ÷ ${all} = ${chance(favourable / all)}`,
      ],
      mistakes: [
        [1 / all, `That is the chance of one particular order. There are ${favourable} such orders.`],
        [count / tosses, `You divided the ${face} by the tosses. Count the outcomes instead.`],
        [1 / (tosses + 1), `You treated every possible number of ${face} as equally likely.`],
        [orMore / all, `That is the probability of ${count} or more ${face}.`],
        [ifPossible(arrangements(tosses, count) / all), `You used permutations, but the ${face} are all alike.`],
      ],
    };
  },
});

export const probabilityFromOdds = defineFamily({
  draw(dice) {
    const [left, right] = [dice.between(2, 11), dice.between(2, 11)];
    if ([2, 3, 5, 7, 11].some((prime) => left % prime === 0 && right % prime === 0)) return null;
    return { left, right, against: dice.oneOf([true, false]) };
  },
  pose({ left, right, against }) {
    const [good, bad] = against ? [right, left] : [left, right];
    const all = good + bad;
    return {
      stem: `The odds ${against ? 'against' : 'in favour of'} an event are ${left} : ${right}. What is the probability that it happens?`,
      unit: chance,
      calculation: `${good} / (${left} + ${right})`,
      working: [
        `These odds mean ${good} favourable cases for every ${bad} unfavourable ones.`,
        `Probability = ${good} ÷ (${good} + ${bad}) = ${chance(good / all)}`,
      ],
      mistakes: [
        [bad / all, 'That is the probability that it does not happen.'],
        [Math.min(good / bad, bad / good), 'You divided one term by the other. Divide by their sum.'],
        [1 / all, `That is the chance of one case. There are ${good} favourable cases.`],
        [Math.abs(good - bad) / all, 'You put the difference of the terms on top. Use the favourable cases.'],
      ],
    };
  },
});

/** Two events that overlap and are not independent. */
function drawEvents(dice: Dice) {
  const [both, onlyA, onlyB] = [
    dice.between(0.1, 0.3, 0.05),
    dice.between(0.05, 0.4, 0.05),
    dice.between(0.05, 0.4, 0.05),
  ];
  const [a, b] = [round(onlyA + both, 2), round(onlyB + both, 2)];
  return a + b < 0.99 && round(a * b, 4) !== both ? { a, b, both } : null;
}

export const neitherEvent = defineFamily({
  draw: drawEvents,
  pose({ a, b, both }) {
    const either = round(a + b - both, 2);
    return {
      stem: `For the events A and B, P(A) = ${a}, P(B) = ${b} and P(A ∩ B) = ${both}. What is the probability that neither happens?`,
      unit: chance,
      calculation: `1 - (${a} + ${b} - ${both})`,
      working: [
        `P(A ∪ B) = ${a} + ${b} − ${both} = ${either}`,
        `Probability of neither = 1 − ${either} = ${chance(1 - either)}`,
      ],
      mistakes: [
        [1 - a - b, 'You treated the events as mutually exclusive. Their overlap has been taken off twice.'],
        [either, 'That is the probability that at least one happens. Take it from 1.'],
        [1 - both, 'That is the probability that they do not both happen.'],
        [(1 - a) * (1 - b), 'You multiplied as if the events were independent. These are not.'],
      ],
    };
  },
});

export const conditionalProbability = defineFamily({
  draw: drawEvents,
  pose: ({ a, b, both }) => ({
    stem: `For the events A and B, P(A) = ${a}, P(B) = ${b} and P(A ∩ B) = ${both}. What is P(A | B), the probability of A given B?`,
    unit: chance,
    calculation: `${both} / ${b}`,
    working: [
      'Divide the probability of both events by that of the event which is known to have happened.',
      `P(A | B) = ${both} ÷ ${b} = ${chance(both / b)}`,
    ],
    mistakes: [
      [both / a, 'You divided by P(A). Divide by the probability of the event that is given.'],
      [both * b, 'You multiplied by P(B) instead of dividing by it.'],
      [ifPossible(a / b), 'You put P(A) on top. The numerator is the probability of both events.'],
      [a, 'That is P(A), which would be right if the events were independent.'],
      [both / (a + b - both), 'You divided by the probability of the union.'],
    ],
  }),
});
