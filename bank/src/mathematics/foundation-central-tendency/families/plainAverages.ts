import { defineFamily } from '@cma/bank/family.ts';
import { figure, fixed } from '@cma/bank/units.ts';
import { added, ascending, drawSeries, listed, valueAt } from '@cma/bank/figures/observations.ts';
import { totalOf } from '@cma/bank/figures/statement.ts';

const whole = fixed(0);
const onePlace = fixed(1);
const twoPlaces = fixed(2);

export const meanWithFrequencies = defineFamily({
  draw(dice) {
    const [start, step] = [dice.between(2, 10), dice.between(2, 5)];
    return { values: [0, 1, 2, 3].map((place) => start + place * step), frequencies: drawSeries(dice, 4, 1, 9) };
  },
  pose({ values, frequencies }) {
    const products = values.map((value, place) => value * valueAt(frequencies, place));
    const [sum, count] = [totalOf(products), totalOf(frequencies)];
    return {
      stem: `The values ${listed(values)} occur with frequencies ${listed(frequencies)} respectively. What is their arithmetic mean?`,
      unit: twoPlaces,
      calculation: `${sum} / ${count}`,
      working: [
        'Multiply each value by its frequency, and divide the total by the total frequency.',
        `Σfx = ${added(products)} = ${sum}`,
        `Mean = ${sum} ÷ ${count} = ${twoPlaces(sum / count)}`,
      ],
      mistakes: [
        [totalOf(values) / values.length, 'You ignored the frequencies.'],
        [sum / values.length, `You divided Σfx by ${values.length}. Divide it by the total frequency, ${count}.`],
        [sum / totalOf(values), 'You divided Σfx by Σx. Divide it by Σf.'],
        [totalOf(values) / count, 'You did not multiply each value by its frequency.'],
        [sum, 'That is Σfx. Divide it by the total frequency.'],
      ],
    };
  },
});

export const correctedMean = defineFamily({
  draw(dice) {
    const [wrong, right] = [dice.between(15, 95), dice.between(15, 95)];
    if (Math.abs(wrong - right) < 18) return null;
    return { count: dice.oneOf([10, 20, 25]), mean: dice.between(30, 60), wrong, right };
  },
  pose({ count, mean, wrong, right }) {
    const shift = (right - wrong) / count;
    return {
      stem: `The mean of ${count} values was found to be ${mean}, but one value of ${right} had been copied as ${wrong}. What is the correct mean?`,
      unit: twoPlaces,
      calculation: `(${count} * ${mean} - ${wrong} + ${right}) / ${count}`,
      working: [
        `Correct total = ${count} × ${mean} − ${wrong} + ${right} = ${figure(count * (mean + shift))}`,
        `Correct mean = ${figure(count * (mean + shift))} ÷ ${count} = ${twoPlaces(mean + shift)}`,
      ],
      mistakes: [
        [mean - shift, `You corrected in the wrong direction. Take out ${wrong} and put in ${right}.`],
        [mean + right / count, `You put in ${right} without taking out ${wrong}.`],
        [mean - wrong / count, `You took out ${wrong} without putting in ${right}.`],
        [mean + right - wrong, `You applied the whole error to the mean. It is spread over ${count} values.`],
      ],
    };
  },
});

export const medianOfList = defineFamily({
  draw(dice) {
    const values = drawSeries(dice, dice.oneOf([6, 8]), 5, 60);
    return new Set(values).size === values.length ? { values } : null;
  },
  pose({ values }) {
    const [sorted, half] = [ascending(values), values.length / 2];
    const [lower, upper] = [valueAt(sorted, half - 1), valueAt(sorted, half)];
    return {
      stem: `What is the median of ${listed(values)}?`,
      unit: onePlace,
      calculation: `(${lower} + ${upper}) / 2`,
      working: [
        `In ascending order the values are ${listed(sorted)}. Their number is even, so average the two in the middle.`,
        `Median = (${lower} + ${upper}) ÷ 2 = ${onePlace((lower + upper) / 2)}`,
      ],
      mistakes: [
        [(valueAt(values, half - 1) + valueAt(values, half)) / 2, 'You did not put the values in order.'],
        [lower, 'That is the lower of the two middle values. Average them.'],
        [upper, 'That is the higher of the two middle values. Average them.'],
        [totalOf(values) / values.length, 'That is the arithmetic mean.'],
      ],
    };
  },
});

export const empiricalMode = defineFamily({
  draw(dice) {
    const mean = dice.between(25, 80);
    return { mean, median: mean + dice.between(2, 5) * dice.oneOf([1, -1]) };
  },
  pose: ({ mean, median }) => ({
    stem: `A moderately skewed distribution has a mean of ${mean} and a median of ${median}. What is its mode, by the empirical relation?`,
    unit: onePlace,
    calculation: `3 * ${median} - 2 * ${mean}`,
    working: [
      'The mode is about 3 × median − 2 × mean.',
      `Mode = 3 × ${median} − 2 × ${mean} = ${onePlace(3 * median - 2 * mean)}`,
    ],
    mistakes: [
      [3 * mean - 2 * median, 'You swapped the mean and the median. The median takes the 3.'],
      [2 * median - mean, 'You took mean − mode as twice mean − median. It is three times.'],
      [(mean + median) / 2, 'You averaged the two. The mode lies beyond the median, away from the mean.'],
      [3 * median - mean, 'You did not double the mean.'],
    ],
  }),
});

export const harmonicMeanOfTwo = defineFamily({
  draw(dice) {
    const low = dice.between(2, 15);
    return { low, high: low + dice.between(4, 20) };
  },
  pose({ low, high }) {
    const answer = (2 * low * high) / (low + high);
    return {
      stem: `What is the harmonic mean of ${low} and ${high}?`,
      unit: twoPlaces,
      calculation: `2 / (1 / ${low} + 1 / ${high})`,
      working: [
        'The harmonic mean is the reciprocal of the mean of the reciprocals. For two values it is twice their product over their sum.',
        `Harmonic mean = 2 × ${low} × ${high} ÷ (${low} + ${high}) = ${twoPlaces(answer)}`,
      ],
      mistakes: [
        [answer / 2, 'You left out the 2, which is the number of values.'],
        [(low + high) / 2, 'That is the arithmetic mean.'],
        [Math.sqrt(low * high), 'That is the geometric mean.'],
        [1 / answer, 'That is the mean of the reciprocals. Turn it upside down.'],
        [2 / answer, 'That is the sum of the reciprocals. Divide 2 by it.'],
      ],
    };
  },
});

export const geometricMeanOfThree = defineFamily({
  draw(dice) {
    const [start, ratio] = [dice.between(2, 16), dice.between(2, 5)];
    return { values: [start, start * ratio, start * ratio ** 2] };
  },
  pose({ values }) {
    const product = values.reduce((result, value) => result * value);
    return {
      stem: `What is the geometric mean of the three values ${listed(values)}?`,
      unit: whole,
      calculation: `${product} ^ (1 / 3)`,
      working: [
        `Product = ${values.join(' × ')} = ${figure(product)}`,
        `The geometric mean of three values is the cube root of their product, which is ${whole(Math.cbrt(product))}.`,
      ],
      mistakes: [
        [totalOf(values) / 3, 'You worked out the arithmetic mean.'],
        [Math.sqrt(product), 'You took the square root of the product. Three values need the cube root.'],
        [3 / totalOf(values.map((value) => 1 / value)), 'You worked out the harmonic mean.'],
        [Math.cbrt(totalOf(values)), 'You added the values under the root. Multiply them.'],
        [product / 3, 'You divided the product by 3. Take its cube root.'],
      ],
    };
  },
});
