import { defineFamily } from '@cma/bank/family.ts';
import { figure, fixed, signed } from '@cma/bank/units.ts';
import { added, drawSeries, ifPossible, listed, valueAt } from '@cma/bank/figures/observations.ts';
import { totalOf } from '@cma/bank/figures/statement.ts';

const twoPlaces = fixed(2);
const threePlaces = fixed(3);

export const coefficientOfRange = defineFamily({
  draw(dice) {
    const values = drawSeries(dice, 6, 12, 80);
    return new Set(values).size === values.length ? { values } : null;
  },
  pose({ values }) {
    const [high, low] = [Math.max(...values), Math.min(...values)];
    const coefficient = (one: number, other: number) => Math.abs(one - other) / (one + other);
    return {
      stem: `What is the coefficient of range of ${listed(values)}, as a decimal?`,
      unit: threePlaces,
      calculation: `(${high} - ${low}) / (${high} + ${low})`,
      working: [
        'Divide the difference between the largest and smallest values by their sum.',
        `Coefficient of range = (${high} − ${low}) ÷ (${high} + ${low}) = ${threePlaces(coefficient(high, low))}`,
      ],
      mistakes: [
        [(high - low) / high, 'You divided the range by the largest value. Divide by the largest plus the smallest.'],
        [
          coefficient(valueAt(values, 0), valueAt(values, -1)),
          'You used the two ends of the list without ordering it.',
        ],
        [(high + low) / (high - low), 'You turned the fraction upside down. The range goes on top.'],
        [(high - low) / totalOf(values), 'You divided by the sum of all the values. Add just the two extremes.'],
        [(high - low) / low, 'You divided the range by the smallest value. Divide by the sum of the extremes.'],
      ],
    };
  },
});

export const meanDeviationOfList = defineFamily({
  draw(dice) {
    const values = drawSeries(dice, 5, 2, 30);
    return totalOf(values) % 5 === 0 && new Set(values).size > 3 ? { values } : null;
  },
  pose({ values }) {
    const n = values.length;
    const mean = totalOf(values) / n;
    const gaps = values.map((value) => Math.abs(value - mean));
    const answer = totalOf(gaps) / n;
    return {
      stem: `What is the mean deviation about the mean of ${listed(values)}?`,
      unit: twoPlaces,
      calculation: `${totalOf(gaps)} / ${n}`,
      working: [
        'Average the distances from the mean, ignoring their signs.',
        `Mean = (${added(values)}) ÷ ${n} = ${mean}`,
        `Mean deviation = (${added(gaps)}) ÷ ${n} = ${twoPlaces(answer)}`,
      ],
      mistakes: [
        [
          Math.sqrt(totalOf(gaps.map((gap) => gap ** 2)) / n),
          'That is the standard deviation. Do not square the distances.',
        ],
        [totalOf(gaps), `That is the total of the distances. Divide it by ${n}.`],
        [answer / mean, 'You divided by the mean as well. That gives the coefficient of mean deviation.'],
        [answer / 2, 'You dropped the negative deviations. Count them too, without their signs.'],
        [mean, 'That is the mean. Go on to average the distances from it.'],
      ],
    };
  },
});

export const deviationAfterChange = defineFamily({
  draw: (dice) => ({ deviation: dice.between(2, 12), scale: dice.between(2, 6), shift: dice.between(3, 25) }),
  pose({ deviation, scale, shift }) {
    const answer = scale * deviation;
    return {
      stem: `The standard deviation of x is ${deviation}. What is the standard deviation of y = ${scale}x + ${shift}?`,
      unit: fixed(0),
      calculation: `${scale} * ${deviation}`,
      working: [
        'Adding a constant leaves the spread as it was. Multiplying by a positive constant multiplies the standard deviation by it.',
        `Standard deviation of y = ${scale} × ${deviation} = ${answer}`,
      ],
      mistakes: [
        [answer + shift, `You added ${shift}, as for a mean. A change of origin does not affect the spread.`],
        [deviation, 'You ignored the change of scale, which does affect the spread.'],
        [scale * answer, `You multiplied by ${scale}². That is the rule for the variance.`],
        [deviation + shift, 'You let the origin count and not the scale. It is the other way round.'],
      ],
    };
  },
});

export const deviationFromVariation = defineFamily({
  draw: (dice) => ({ mean: dice.between(20, 160, 10), variation: dice.between(10, 45, 5) }),
  pose({ mean, variation }) {
    const deviation = (mean * variation) / 100;
    return {
      stem: `A series has a mean of ${mean} and a coefficient of variation of ${variation}%. What is its standard deviation?`,
      unit: twoPlaces,
      calculation: `${mean} * ${variation} / 100`,
      working: [
        'The coefficient of variation is the standard deviation as a percentage of the mean.',
        `Standard deviation = ${mean} × ${variation} ÷ 100 = ${twoPlaces(deviation)}`,
      ],
      mistakes: [
        [(100 * mean) / variation, 'You took the coefficient as mean ÷ standard deviation. The mean is the divisor.'],
        [deviation ** 2, 'That is the variance.'],
        [
          Math.sqrt(deviation),
          `You treated ${figure(deviation)} as the variance. The coefficient uses the standard deviation.`,
        ],
        [variation / mean, 'You divided the coefficient by the mean. Take that percentage of the mean.'],
        [mean * variation, 'You did not divide by 100. The coefficient is a percentage.'],
      ],
    };
  },
});

export const bowleySkewness = defineFamily({
  draw(dice) {
    const [median, below, above] = [dice.between(25, 60), dice.between(4, 18), dice.between(4, 18)];
    return below === above ? null : { lower: median - below, median, upper: median + above };
  },
  pose({ lower, median, upper }) {
    const [top, spread] = [upper + lower - 2 * median, upper - lower];
    const unit = signed(threePlaces);
    const arithmetic = `(${upper} + ${lower} − 2 × ${median}) ÷ (${upper} − ${lower})`;
    return {
      stem: `A distribution has Q1 = ${lower}, median = ${median} and Q3 = ${upper}. What is Bowley's coefficient of skewness?`,
      unit,
      calculation: arithmetic,
      working: [
        "Bowley's coefficient is (Q3 + Q1 − 2 × median) ÷ (Q3 − Q1).",
        `Coefficient = ${arithmetic} = ${unit(top / spread)}`,
      ],
      mistakes: [
        [top / (upper + lower), 'You divided by Q3 + Q1. The divisor is Q3 − Q1.'],
        [ifPossible((2 * top) / spread), 'You divided by the quartile deviation. Use the whole of Q3 − Q1.'],
        [top, 'That is the absolute skewness. Divide it by Q3 − Q1.'],
        [(top + median) / spread, 'You took off the median once. Take it off twice.'],
        [spread / (upper + lower), 'That is the coefficient of quartile deviation, a measure of spread.'],
      ],
    };
  },
});
