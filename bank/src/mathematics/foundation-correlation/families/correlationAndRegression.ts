import { defineFamily } from '@cma/bank/family.ts';
import { figure, fixed, round, signed } from '@cma/bank/units.ts';
import { added, ifPossible, listed, term, valueAt } from '@cma/bank/figures/observations.ts';
import { totalOf } from '@cma/bank/figures/statement.ts';

const twoPlaces = signed(fixed(2));
const threePlaces = signed(fixed(3));

export const correlationFromDeviations = defineFamily({
  draw(dice) {
    const [pairs, spreadX, spreadY] = [dice.between(8, 12), dice.between(2, 9), dice.between(2, 9)];
    const products = round(pairs * spreadX * spreadY * dice.between(0.25, 0.9, 0.01)) * dice.oneOf([1, -1]);
    // Both regression coefficients stay below 1, so that either could pass for r.
    if (Math.abs(products) >= pairs * Math.min(spreadX, spreadY) ** 2) return null;
    return { pairs, squaresX: pairs * spreadX ** 2, squaresY: pairs * spreadY ** 2, products };
  },
  pose({ pairs, squaresX, squaresY, products }) {
    const root = Math.sqrt(squaresX * squaresY);
    const r = products / root;
    return {
      stem: `For ${pairs} pairs of observations, x and y are deviations from their own means. Σx² = ${squaresX}, Σy² = ${squaresY} and Σxy = ${figure(products)}. What is Karl Pearson's coefficient of correlation?`,
      unit: threePlaces,
      calculation: `${products} / sqrt(${squaresX} * ${squaresY})`,
      working: [
        'With deviations from the means, r is Σxy ÷ √(Σx² × Σy²). It takes the sign of Σxy.',
        `Denominator = √(${squaresX} × ${squaresY}) = ${figure(root)}`,
        `r = ${term(products)} ÷ ${figure(root)} = ${threePlaces(r)}`,
      ],
      mistakes: [
        [r / pairs, `You divided by ${pairs} as well. The number of pairs cancels when you use sums throughout.`],
        [r ** 2, 'That is r², the coefficient of determination.'],
        [products / (squaresX + squaresY), 'You divided by Σx² + Σy². Multiply them and take the square root.'],
        [ifPossible(products / squaresX), 'You divided by Σx² alone. That is the regression coefficient of y on x.'],
        [ifPossible(products / squaresY), 'You divided by Σy² alone. That is the regression coefficient of x on y.'],
      ],
    };
  },
});

export const rankCorrelation = defineFamily({
  draw(dice) {
    const left = Array.from({ length: dice.between(5, 7) }, (_, index) => index + 1);
    const ranks = [...left].flatMap(() => left.splice(dice.between(0, left.length - 1), 1));
    return ranks.every((rank, index) => rank + index === ranks.length || rank === index + 1) ? null : { ranks };
  },
  pose({ ranks }) {
    const n = ranks.length;
    const gaps = ranks.map((rank, index) => Math.abs(rank - index - 1));
    const squares = gaps.map((gap) => gap ** 2);
    const [sum, divisor] = [totalOf(squares), n * (n ** 2 - 1)];
    const arithmetic = `1 − 6 × ${sum} ÷ (${n} × (${n}^2 − 1))`;
    return {
      stem: `Two judges rank the same ${n} entries, listed in the same order.\nJudge X: ${listed(ranks.map((_, index) => index + 1))}\nJudge Y: ${listed(ranks)}\nWhat is Spearman's rank correlation coefficient?`,
      unit: threePlaces,
      calculation: arithmetic,
      working: [
        "Spearman's coefficient is 1 − 6Σd² ÷ (n(n² − 1)), where d is the difference between an entry's two ranks.",
        `Σd² = ${added(squares)} = ${sum}`,
        `Coefficient = ${arithmetic} = ${threePlaces(1 - (6 * sum) / divisor)}`,
      ],
      mistakes: [
        [ifPossible((6 * sum) / divisor), 'You stopped at the fraction. Subtract it from 1.'],
        [1 - sum / divisor, 'You left out the 6 in the numerator.'],
        [1 - (6 * totalOf(gaps)) / divisor, 'You added the sizes of the differences without squaring them.'],
        [1 - (6 * sum) / n ** 3, 'You divided by n³. The divisor is n³ − n.'],
        [ifPossible(1 - (6 * sum) / (n ** 2 * (n - 1))), 'You divided by n²(n − 1). The divisor is n(n² − 1).'],
      ],
    };
  },
});

export const correlationFromSlopes = defineFamily({
  draw(dice) {
    const [yOnX, xOnY, sign] = [dice.between(0.3, 1.6, 0.05), dice.between(0.15, 0.9, 0.05), dice.oneOf([1, -1])];
    return yOnX * xOnY < 0.9 ? { yOnX: sign * yOnX, xOnY: sign * xOnY } : null;
  },
  pose({ yOnX, xOnY }) {
    const [product, sign] = [yOnX * xOnY, Math.sign(yOnX)];
    const arithmetic = `${sign < 0 ? '−' : ''}√(${figure(product, 4)})`;
    const rule = 'r is their geometric mean, with the sign that they share.';
    return {
      stem: `The regression coefficient of y on x is ${figure(yOnX)}, and that of x on y is ${figure(xOnY)}. What is the coefficient of correlation?`,
      unit: threePlaces,
      calculation: `${sign} * sqrt(${Math.abs(yOnX)} * ${Math.abs(xOnY)})`,
      working: [
        `The product of the two regression coefficients is r², so ${rule}`,
        `r² = ${term(yOnX)} × ${term(xOnY)} = ${figure(product, 4)}`,
        `r = ${arithmetic} = ${threePlaces(sign * Math.sqrt(product))}`,
      ],
      mistakes: [
        [product, `That is r², the product of the coefficients. In fact ${rule}`],
        [ifPossible((yOnX + xOnY) / 2), `You took the arithmetic mean of the coefficients, but ${rule}`],
        [
          ifPossible(sign * Math.sqrt(xOnY / yOnX)),
          'You divided one coefficient by the other under the root. That gives the ratio of the standard deviations.',
        ],
        [(sign * product) / 2, 'You halved the product of the coefficients. Take its square root.'],
        [
          ifPossible(sign * Math.sqrt(Math.abs(yOnX + xOnY))),
          'You added the coefficients under the root. Multiply them.',
        ],
      ],
    };
  },
});

export const regressionEstimate = defineFamily({
  draw(dice) {
    const [meanX, spreadX] = [dice.between(20, 40), dice.between(4, 8)];
    const x = meanX + dice.between(4, 2 * spreadX) * dice.oneOf([1, -1]);
    return {
      meanX,
      spreadX,
      x,
      meanY: dice.between(60, 120, 5),
      spreadY: dice.between(10, 20),
      r: dice.between(0.5, 0.9, 0.1),
    };
  },
  pose({ meanX, meanY, spreadX, spreadY, r, x }) {
    const [slope, gap] = [(r * spreadY) / spreadX, x - meanX];
    const unit = fixed(2);
    return {
      stem: `Advertising (x) has a mean of ${meanX} and a standard deviation of ${spreadX}. Sales (y) have a mean of ${meanY} and a standard deviation of ${spreadY}. Their correlation coefficient is ${r}. What is the regression estimate of y when x is ${x}?`,
      unit,
      calculation: `${meanY} + ${r} * ${spreadY} / ${spreadX} * (${x} - ${meanX})`,
      working: [
        'To estimate y, use the line of y on x. It passes through the two means, and its slope is r × σy ÷ σx.',
        `Slope = ${r} × ${spreadY} ÷ ${spreadX} = ${figure(slope, 4)}`,
        `Estimate = ${meanY} + ${figure(slope, 4)} × (${x} − ${meanX}) = ${unit(meanY + slope * gap)}`,
      ],
      mistakes: [
        [
          meanY + ((r * spreadX) / spreadY) * gap,
          'You used r × σx ÷ σy, the coefficient of x on y. For y on x, σy goes on top.',
        ],
        [meanY + (spreadY / spreadX) * gap, 'You left r out of the slope.'],
        [meanY + slope * x, 'You multiplied the slope by x itself. Multiply it by the deviation of x from its mean.'],
        [meanY - slope * gap, 'You took x from its mean. The deviation is x less the mean.'],
        [
          meanY + (spreadY / spreadX / r) * gap,
          'You solved the line of x on y for y. To estimate y, use the line of y on x.',
        ],
        [meanX + slope * gap, 'You started from the mean of x. Start from the mean of y.'],
      ],
    };
  },
});

export const regressionSlopeFromPairs = defineFamily({
  draw(dice) {
    const [firstX, base, trend] = [dice.between(1, 4), dice.between(2, 12), dice.between(1, 3)];
    const xs = [0, 1, 2, 3, 4].map((step) => firstX + step);
    return { xs, ys: xs.map((x) => base + trend * x + dice.between(-2, 2)) };
  },
  pose({ xs, ys }) {
    const n = xs.length;
    const dot = (left: number[], right: number[]) => totalOf(left.map((value, index) => value * valueAt(right, index)));
    const [sumX, sumY, products, squares] = [totalOf(xs), totalOf(ys), dot(xs, ys), dot(xs, xs)];
    const [top, bottom, bottomY] = [n * products - sumX * sumY, n * squares - sumX ** 2, n * dot(ys, ys) - sumY ** 2];
    return {
      stem: `${n} pairs of values are observed.\nx: ${listed(xs)}\ny: ${listed(ys)}\nWhat is the regression coefficient of y on x?`,
      unit: twoPlaces,
      calculation: `(${n} * ${products} - ${sumX} * ${sumY}) / (${n} * ${squares} - ${sumX} ^ 2)`,
      working: [
        'The coefficient of y on x is (nΣxy − ΣxΣy) ÷ (nΣx² − (Σx)²).',
        `Here Σx is ${sumX}, Σy is ${sumY}, Σxy is ${products} and Σx² is ${squares}.`,
        `Numerator = ${n} × ${products} − ${sumX} × ${sumY} = ${figure(top)}`,
        `Denominator = ${n} × ${squares} − ${sumX}² = ${bottom}`,
        `Coefficient = ${term(top)} ÷ ${bottom} = ${twoPlaces(top / bottom)}`,
      ],
      mistakes: [
        [top / bottomY, 'That is the coefficient of x on y. For y on x, the denominator uses the x values.'],
        [
          top / Math.sqrt(bottom * bottomY),
          'That is the correlation coefficient. The denominator here uses the x values alone.',
        ],
        [top / (n * squares), 'You did not subtract (Σx)² in the denominator.'],
        [products / squares, 'You used Σxy ÷ Σx² on the raw values. That works only for deviations from the means.'],
        [top / n ** 2, 'That is the covariance. Divide it by the variance of x.'],
        [
          (sumY - (top / bottom) * sumX) / n,
          'That is the intercept of the line. The regression coefficient is its slope.',
        ],
      ],
    };
  },
});
