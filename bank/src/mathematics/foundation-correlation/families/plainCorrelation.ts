import { defineFamily } from '@cma/bank/family.ts';
import { figure, fixed, round, signed } from '@cma/bank/units.ts';
import { ifPossible, term } from '@cma/bank/figures/observations.ts';

const twoPlaces = signed(fixed(2));
const threePlaces = signed(fixed(3));

export const correlationFromCovariance = defineFamily({
  draw(dice) {
    const [spreadX, spreadY] = [dice.between(2, 9), dice.between(3, 9)];
    const covariance = round(spreadX * spreadY * dice.between(0.3, 0.8, 0.05)) * dice.oneOf([1, -1]);
    // Both regression coefficients stay below 1, so that either could pass for r.
    if (Math.abs(covariance) >= Math.min(spreadX, spreadY) ** 2) return null;
    return { covariance, varianceX: spreadX ** 2, varianceY: spreadY ** 2 };
  },
  pose({ covariance, varianceX, varianceY }) {
    const r = covariance / Math.sqrt(varianceX * varianceY);
    return {
      stem: `The covariance of x and y is ${figure(covariance)}, and their variances are ${varianceX} and ${varianceY}. What is the correlation coefficient?`,
      unit: threePlaces,
      calculation: `${covariance} / sqrt(${varianceX} * ${varianceY})`,
      working: [
        'Divide the covariance by the product of the standard deviations, which are the roots of the variances.',
        `r = ${term(covariance)} ÷ (√(${varianceX}) × √(${varianceY})) = ${threePlaces(r)}`,
      ],
      mistakes: [
        [covariance / (varianceX * varianceY), 'You divided by the variances. Take their square roots.'],
        [ifPossible(covariance / varianceX), 'That is the regression coefficient of y on x.'],
        [ifPossible(covariance / varianceY), 'That is the regression coefficient of x on y.'],
        [
          ifPossible(covariance / (Math.sqrt(varianceX) + Math.sqrt(varianceY))),
          'You added the standard deviations. Multiply them.',
        ],
        [r ** 2, 'That is r², the coefficient of determination.'],
      ],
    };
  },
});

export const deviationFromCorrelation = defineFamily({
  draw(dice) {
    const [r, spreadX] = [dice.between(0.3, 0.9, 0.1), dice.between(2, 8)];
    return { r, varianceX: spreadX ** 2, covariance: round(r * spreadX * dice.between(3, 12), 1) };
  },
  pose({ r, varianceX, covariance }) {
    const spreadX = Math.sqrt(varianceX);
    const spreadY = covariance / (r * spreadX);
    return {
      stem: `For x and y, r is ${r} and the covariance is ${covariance}. The variance of x is ${varianceX}. What is the standard deviation of y?`,
      unit: twoPlaces,
      calculation: `${covariance} / (${r} * sqrt(${varianceX}))`,
      working: [
        `The covariance is r × σx × σy, and σx is the root of ${varianceX}.`,
        `σy = ${covariance} ÷ (${r} × ${figure(spreadX)}) = ${twoPlaces(spreadY)}`,
      ],
      mistakes: [
        [spreadY / spreadX, 'You divided by the variance of x. Use its square root.'],
        [spreadY ** 2, 'That is the variance of y.'],
        [covariance / spreadX, 'You did not divide by r.'],
        [covariance / r, 'That is σx × σy. Divide it by σx.'],
        [(covariance * r) / spreadX, 'You multiplied by r instead of dividing by it.'],
      ],
    };
  },
});

export const probableError = defineFamily({
  draw: (dice) => ({ r: dice.between(0.3, 0.9, 0.05), pairs: dice.between(4, 10) ** 2 }),
  pose({ r, pairs }) {
    const root = Math.sqrt(pairs);
    const error = (top: number, bottom = root) => (0.6745 * top) / bottom;
    const unit = fixed(4);
    return {
      stem: `The correlation coefficient of ${pairs} pairs is ${r}. What is its probable error, using the factor 0.6745?`,
      unit,
      calculation: `0.6745 * (1 - ${r} ^ 2) / sqrt(${pairs})`,
      working: [
        'The probable error is 0.6745 × (1 − r²) ÷ √n.',
        `Probable error = 0.6745 × (1 − ${r}²) ÷ ${root} = ${unit(error(1 - r ** 2))}`,
      ],
      mistakes: [
        [(1 - r ** 2) / root, 'That is the standard error. Multiply it by 0.6745.'],
        [error(1 - r), 'You did not square r.'],
        [error(1 - r ** 2, pairs), 'You divided by n. Divide by its square root.'],
        [error(1 + r ** 2), 'You added r² to 1. Subtract it.'],
        [error(1 - r ** 2, 1), 'You did not divide by the root of n.'],
      ],
    };
  },
});

export const slopeFromCorrelation = defineFamily({
  draw: (dice) => ({ r: dice.between(0.4, 0.9, 0.1), spreadX: dice.between(2, 12), spreadY: dice.between(2, 12) }),
  pose({ r, spreadX, spreadY }) {
    const ratio = spreadY / spreadX;
    return {
      stem: `The standard deviations of x and y are ${spreadX} and ${spreadY} respectively, and r is ${r}. What is the regression coefficient of y on x?`,
      unit: twoPlaces,
      calculation: `${r} * ${spreadY} / ${spreadX}`,
      working: [
        'The coefficient of y on x is r × σy ÷ σx.',
        `Coefficient = ${r} × ${spreadY} ÷ ${spreadX} = ${twoPlaces(r * ratio)}`,
      ],
      mistakes: [
        [r / ratio, 'That is the coefficient of x on y. For y on x, σy goes on top.'],
        [ratio, 'You left out r.'],
        [r * ratio ** 2, 'You used the ratio of the variances. Use the standard deviations.'],
        [r ** 2 * ratio, 'You used r² in place of r.'],
        [r * spreadX * spreadY, 'You multiplied by σx. That gives the covariance.'],
      ],
    };
  },
});

export const slopeFromEquation = defineFamily({
  draw(dice) {
    const [ofX, ofY] = [dice.between(2, 9), dice.between(2, 9)];
    return ofX === ofY ? null : { ofX, ofY, constant: dice.between(10, 40) };
  },
  pose: ({ ofX, ofY, constant }) => ({
    stem: `The regression line of x on y is ${ofX}x − ${ofY}y = ${constant}. What is the regression coefficient of x on y?`,
    unit: twoPlaces,
    calculation: `${ofY} / ${ofX}`,
    working: [
      `Solve for x, which is (${ofY}y + ${constant}) ÷ ${ofX}. The regression coefficient is the multiplier of y.`,
      `Coefficient = ${ofY} ÷ ${ofX} = ${twoPlaces(ofY / ofX)}`,
    ],
    mistakes: [
      [ofX / ofY, 'You solved for y. For the line of x on y, solve for x.'],
      [ofY, `You did not divide by ${ofX}, the multiplier of x.`],
      [constant / ofX, 'That is the intercept of the line, not its slope.'],
      [1 / ofX, `You dropped ${ofY}, the multiplier of y.`],
    ],
  }),
});

export const meanFromRegressionLines = defineFamily({
  draw(dice) {
    const [meanX, meanY, p, q] = [dice.between(3, 15), dice.between(3, 15), dice.between(2, 5), dice.between(2, 5)];
    return { p, q, firstTotal: meanX + p * meanY, secondTotal: q * meanX + meanY };
  },
  pose({ p, q, firstTotal, secondTotal }) {
    const [top, bottom] = [p * secondTotal - firstTotal, p * q - 1];
    const meanX = top / bottom;
    const unit = (value: number) => figure(value);
    return {
      stem: `The two regression lines are x + ${p}y = ${firstTotal} and ${q}x + y = ${secondTotal}. What is the mean of x?`,
      unit,
      calculation: `(${p} * ${secondTotal} - ${firstTotal}) / (${p} * ${q} - 1)`,
      working: [
        `Both lines pass through the means, so solve them together. Put ${secondTotal} − ${q}x in place of y in x + ${p}y.`,
        `Mean of x = (${p} × ${secondTotal} − ${firstTotal}) ÷ (${p} × ${q} − 1) = ${unit(meanX)}`,
      ],
      mistakes: [
        [secondTotal - q * meanX, 'That is the mean of y.'],
        [firstTotal, 'You put y as zero in one line. The means satisfy both lines.'],
        [top, `You eliminated y but did not divide by ${bottom}.`],
        [top / (p * q + 1), 'You added the x terms while subtracting one equation from the other.'],
        [(secondTotal - firstTotal) / bottom, `You multiplied just the left side of an equation by ${p}.`],
      ],
    };
  },
});

export const concurrentDeviations = defineFamily({
  draw(dice) {
    const changes = dice.between(8, 20);
    return { changes, concurrent: dice.between(Math.floor(changes / 2) + 1, changes - 1) };
  },
  pose({ changes, concurrent }) {
    const inside = (pairs: number) => (2 * concurrent - pairs) / pairs;
    return {
      stem: `In ${changes + 1} pairs of observations, x and y move in the same direction ${concurrent} times. What is the coefficient of concurrent deviations?`,
      unit: threePlaces,
      calculation: `sqrt((2 * ${concurrent} - ${changes}) / ${changes})`,
      working: [
        `The coefficient is √((2c − m) ÷ m) when 2c exceeds m. Here m, the number of changes, is ${changes}.`,
        `Coefficient = √((2 × ${concurrent} − ${changes}) ÷ ${changes}) = ${threePlaces(Math.sqrt(inside(changes)))}`,
      ],
      mistakes: [
        [Math.sqrt(inside(changes + 1)), `You used the ${changes + 1} observations. They give ${changes} changes.`],
        [inside(changes), 'You did not take the square root.'],
        [concurrent / changes, 'That is the share of the changes that agree.'],
        [Math.sqrt(concurrent / changes), 'You put c on top. The numerator is 2c − m.'],
      ],
    };
  },
});
