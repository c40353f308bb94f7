import { defineFamily } from '@cma/bank/family.ts';
import { figure, fixed, rupees, wholeRupees } from '@cma/bank/units.ts';
import { added, drawSeries, listed, valueAt } from '@cma/bank/figures/observations.ts';
import { totalOf } from '@cma/bank/figures/statement.ts';

const index = fixed(2);

export const simpleAggregativeIndex = defineFamily({
  draw(dice) {
    const base = drawSeries(dice, 3, 10, 80, 5);
    return { base, current: base.map((price) => price + dice.between(2, 20)) };
  },
  pose({ base, current }) {
    const [before, now] = [totalOf(base), totalOf(current)];
    const answer = (100 * now) / before;
    const relatives = current.map((price, item) => (100 * price) / valueAt(base, item));
    return {
      stem: `The prices of three goods, in rupees, were ${listed(base)} in the base year and are now ${listed(current)}. What is the simple aggregative price index?`,
      unit: index,
      calculation: `${now} / ${before} * 100`,
      working: [
        'The simple aggregative index is Σp1 ÷ Σp0 × 100.',
        `Index = (${added(current)}) ÷ (${added(base)}) × 100 = ${index(answer)}`,
      ],
      mistakes: [
        [(100 * before) / now, 'You put base-year prices on top. Current prices go in the numerator.'],
        [totalOf(relatives) / 3, 'That is the simple average of the price relatives.'],
        [answer - 100, 'That is the percentage rise. Add 100 to get the index.'],
        [100 + now - before, 'You added the rise in rupees to 100. Divide one total by the other.'],
        [now, 'That is the total of current prices. Express it as a percentage of the base total.'],
      ],
    };
  },
});

export const paascheFromFisher = defineFamily({
  draw(dice) {
    const fisher = dice.between(110, 160, 2);
    return { fisher, laspeyres: fisher + dice.between(16, 30) };
  },
  pose: ({ fisher, laspeyres }) => ({
    stem: `Fisher's price index is ${fisher} and Laspeyres' index is ${laspeyres}. What is Paasche's index?`,
    unit: index,
    calculation: `${fisher} ^ 2 / ${laspeyres}`,
    working: [
      "Fisher's index is the geometric mean of the other two, so its square is their product.",
      `Paasche's index = ${fisher}² ÷ ${laspeyres} = ${index(fisher ** 2 / laspeyres)}`,
    ],
    mistakes: [
      [2 * fisher - laspeyres, "You treated Fisher's index as an arithmetic mean. It is a geometric mean."],
      [
        Math.sqrt(fisher * laspeyres),
        "You took the geometric mean of the given indices. Fisher's is itself that mean.",
      ],
      [laspeyres ** 2 / fisher, "You squared Laspeyres' index. It is Fisher's that is squared."],
      [
        (100 * fisher) / laspeyres,
        "You expressed one index as a percentage of the other. Square Fisher's, then divide.",
      ],
    ],
  }),
});

export const costOfLivingIndex = defineFamily({
  draw: (dice) => ({ indices: drawSeries(dice, 3, 110, 200, 5), weights: drawSeries(dice, 3, 1, 7) }),
  pose({ indices, weights }) {
    const products = indices.map((value, group) => value * valueAt(weights, group));
    const [sum, weight] = [totalOf(products), totalOf(weights)];
    return {
      stem: `The group indices for food, housing and other items are ${listed(indices)}, with weights ${listed(weights)} respectively. What is the cost of living index?`,
      unit: index,
      calculation: `${sum} / ${weight}`,
      working: [
        'Multiply each group index by its weight, and divide the total by the total weight.',
        `Weighted total = ${added(products)} = ${figure(sum)}`,
        `Index = ${figure(sum)} ÷ ${weight} = ${index(sum / weight)}`,
      ],
      mistakes: [
        [totalOf(indices) / 3, 'You ignored the weights.'],
        [sum / 3, `You divided by the three groups. Divide by the total weight, ${weight}.`],
        [sum / weight - 100, 'That is the percentage rise in the cost of living. Add 100 to get the index.'],
        [totalOf(indices) / weight, 'You did not multiply each group index by its weight.'],
      ],
    };
  },
});

export const wageToKeepPace = defineFamily({
  draw(dice) {
    const earlier = dice.between(110, 200, 10);
    return { earlier, later: earlier + dice.between(20, 80, 10), wage: earlier * dice.between(100, 250, 10) };
  },
  pose({ earlier, later, wage }) {
    const needed = (wage * later) / earlier;
    return {
      stem: `A worker earned ${rupees(wage)} when the cost of living index was ${earlier}. What wage keeps the same standard of living when the index is ${later}?`,
      unit: wholeRupees,
      calculation: `${wage} * ${later} / ${earlier}`,
      working: [
        'The wage must rise in the same proportion as the index.',
        `Wage needed = ${rupees(wage)} × ${later} ÷ ${earlier} = ${wholeRupees(needed)}`,
      ],
      mistakes: [
        [wage * (1 + (later - earlier) / 100), `You read the rise of ${later - earlier} points as a percentage.`],
        [(wage * later) / 100, `You divided by 100. The old wage goes with an index of ${earlier}.`],
        [(wage * earlier) / later, 'You turned the ratio of the indices upside down.'],
        [needed - wage, 'That is the rise needed. Add it to the old wage.'],
      ],
    };
  },
});
