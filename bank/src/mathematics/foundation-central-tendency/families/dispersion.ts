import { defineFamily } from '@cma/bank/family.ts';
import { figure, fixed, percent, signed } from '@cma/bank/units.ts';
import { added, ascending, drawSeries, listed, valueAt } from '@cma/bank/figures/observations.ts';
import { totalOf } from '@cma/bank/figures/statement.ts';

const twoPlaces = fixed(2);

export const standardDeviationOfList = defineFamily({
  draw(dice) {
    const values = drawSeries(dice, dice.between(5, 6), 4, 40);
    return totalOf(values) % values.length === 0 && new Set(values).size > 3 ? { values } : null;
  },
  pose({ values }) {
    const n = values.length;
    const mean = totalOf(values) / n;
    const gaps = values.map((value) => Math.abs(value - mean));
    const squares = gaps.map((gap) => gap ** 2);
    const sum = totalOf(squares);
    return {
      stem: `What is the standard deviation of ${listed(values)}? Treat the values as the whole population.`,
      unit: twoPlaces,
      calculation: `sqrt(${sum} / ${n})`,
      working: [
        'The standard deviation is the square root of the mean of the squared deviations from the mean.',
        `Mean = (${added(values)}) ÷ ${n} = ${mean}`,
        `Sum of squared deviations = ${added(squares)} = ${figure(sum)}`,
        `Standard deviation = √(${figure(sum)} ÷ ${n}) = ${twoPlaces(Math.sqrt(sum / n))}`,
      ],
      mistakes: [
        [sum / n, 'That is the variance. Take its square root.'],
        [Math.sqrt(sum / (n - 1)), `You divided by ${n - 1}, as for a sample. For a population, divide by ${n}.`],
        [Math.sqrt(sum), `You did not divide the sum of squares by ${n} before taking the root.`],
        [totalOf(gaps) / n, 'That is the mean deviation about the mean. Square the deviations before averaging.'],
        [Math.sqrt(sum) / n, `You took the root and then divided by ${n}. Divide before taking the root.`],
      ],
    };
  },
});

export const coefficientOfVariation = defineFamily({
  draw(dice) {
    const [mean, deviation] = [dice.between(15, 60), dice.between(3, 7)];
    // A key of 10% turned upside down is 1,000%, which is also 10 as a plain number.
    if (mean === 10 * deviation) return null;
    return { count: dice.oneOf([5, 8, 10, 20]), mean, variance: deviation ** 2 };
  },
  pose({ count, mean, variance }) {
    const [sum, squares, deviation] = [count * mean, count * (variance + mean ** 2), Math.sqrt(variance)];
    const of = (spread: number, centre = mean) => (100 * spread) / centre;
    return {
      stem: `For a population of ${count} observations, Σx = ${figure(sum)} and Σx² = ${figure(squares)}. What is the coefficient of variation?`,
      unit: percent,
      calculation: `sqrt(${squares} / ${count} - ${mean} ^ 2) / ${mean} * 100`,
      working: [
        'The coefficient of variation is the standard deviation as a percentage of the mean.',
        `Mean = ${figure(sum)} ÷ ${count} = ${mean}`,
        `Standard deviation = √(${figure(squares)} ÷ ${count} − ${mean}²) = ${deviation}`,
        `Coefficient of variation = ${deviation} ÷ ${mean} × 100 = ${percent(of(deviation))}`,
      ],
      mistakes: [
        [of(variance), 'You used the variance. Take its square root before dividing by the mean.'],
        [of(Math.sqrt(squares / count)), 'You did not subtract the square of the mean when finding the variance.'],
        [of(deviation, sum), 'You divided the standard deviation by Σx. Divide it by the mean.'],
        [deviation, 'That is the standard deviation itself. Express it as a percentage of the mean.'],
        [of(mean, deviation), 'You divided the mean by the standard deviation. The mean is the divisor.'],
      ],
    };
  },
});

export const quartileDeviation = defineFamily({
  draw(dice) {
    const values = drawSeries(dice, 7, 10, 90);
    return new Set(values).size === values.length ? { values } : null;
  },
  pose({ values }) {
    const sorted = ascending(values);
    const gap = (series: number[], from: number, to: number) => Math.abs(valueAt(series, to) - valueAt(series, from));
    const [lower, upper] = [valueAt(sorted, 1), valueAt(sorted, 5)];
    const unit = fixed(1);
    return {
      stem: `What is the quartile deviation of ${listed(values)}? Take the quartiles at positions (n + 1) ÷ 4 and 3(n + 1) ÷ 4.`,
      unit,
      calculation: `(${upper} - ${lower}) / 2`,
      working: [
        'The quartile deviation is half the distance between the upper and lower quartiles.',
        `In ascending order the values are ${listed(sorted)}. Q1 is the 2nd, ${lower}, and Q3 is the 6th, ${upper}.`,
        `Quartile deviation = (${upper} − ${lower}) ÷ 2 = ${unit((upper - lower) / 2)}`,
      ],
      mistakes: [
        [upper - lower, 'That is the interquartile range. Halve it.'],
        [(upper + lower) / 2, 'You added the quartiles. Subtract Q1 from Q3, then halve.'],
        [gap(sorted, 0, 6) / 2, 'You halved the range. Use the quartiles, not the extreme values.'],
        [gap(values, 1, 5) / 2, 'You read off the quartiles without putting the values in order.'],
        [(upper - lower) / 4, 'You divided the interquartile range by 4. Divide it by 2.'],
      ],
    };
  },
});

export const pearsonSkewness = defineFamily({
  draw(dice) {
    const [mean, deviation, gap] = [dice.between(40, 90), dice.between(8, 20), dice.between(1, 4)];
    return 3 * gap < deviation ? { mean, median: mean + gap * dice.oneOf([1, -1]), variance: deviation ** 2 } : null;
  },
  pose({ mean, median, variance }) {
    const [gap, deviation] = [mean - median, Math.sqrt(variance)];
    const unit = signed(fixed(3));
    return {
      stem: `A moderately skewed distribution has a mean of ${mean}, a median of ${median} and a variance of ${variance}. What is Karl Pearson's coefficient of skewness?`,
      unit,
      calculation: `3 * (${mean} - ${median}) / sqrt(${variance})`,
      working: [
        'When the mode is not given, the coefficient is 3 × (mean − median) ÷ standard deviation.',
        `Standard deviation = √(${variance}) = ${deviation}`,
        `Skewness = 3 × (${mean} − ${median}) ÷ ${deviation} = ${unit((3 * gap) / deviation)}`,
      ],
      mistakes: [
        [gap / deviation, 'You left out the 3. It is needed when the median stands in for the mode.'],
        [(3 * gap) / variance, 'You divided by the variance. Divide by its square root.'],
        [(9 * gap) / deviation, 'You multiplied mean − mode by 3. The 3 goes only with mean − median.'],
        [(3 * gap) / mean, 'You divided by the mean. The divisor is the standard deviation.'],
        [3 * gap, 'That is the absolute skewness. Divide it by the standard deviation.'],
      ],
    };
  },
});
