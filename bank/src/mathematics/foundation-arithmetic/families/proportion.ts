import { defineFamily } from '@cma/bank/family.ts';
import { fixed, rupees, wholeRupees } from '@cma/bank/units.ts';

const twoPlaces = fixed(2);
const whole = fixed(0);

/** In lowest terms, with the smaller term first. */
const RATIOS = [
  [2, 5],
  [3, 5],
  [2, 7],
  [3, 7],
  [4, 7],
  [5, 7],
  [3, 8],
  [5, 8],
  [4, 9],
  [5, 9],
  [7, 9],
] as const;

export const shareInRatio = defineFamily({
  draw(dice) {
    const [x, y] = dice.oneOf(RATIOS);
    return { x, y, total: (x + y) * y * dice.between(200, 1500, 100) };
  },
  pose({ x, y, total }) {
    const part = total / (x + y);
    return {
      stem: `${rupees(total)} is divided between X and Y in the ratio ${x} : ${y}. What is X's share?`,
      unit: wholeRupees,
      calculation: `${total} * ${x} / (${x} + ${y})`,
      working: [
        `The whole has ${x + y} equal parts, and X takes ${x} of them.`,
        `X's share = ${rupees(total)} × ${x} ÷ ${x + y} = ${wholeRupees(part * x)}`,
      ],
      mistakes: [
        [(total * x) / y, `You took ${x}/${y} of the total. Divide by the sum of the terms, ${x + y}.`],
        [part * y, "That is Y's share."],
        [part, `That is one part. X has ${x} parts.`],
        [part * (y - x), 'That is the difference between the two shares.'],
      ],
    };
  },
});

export const numberFromRatioAndGap = defineFamily({
  draw(dice) {
    const [small, large] = dice.oneOf(RATIOS);
    return { small, large, gap: (large - small) * dice.between(4, 30) };
  },
  pose({ small, large, gap }) {
    const part = gap / (large - small);
    return {
      stem: `Two positive numbers are in the ratio ${small} : ${large} and differ by ${gap}. What is the larger number?`,
      unit: whole,
      calculation: `${gap} / (${large} - ${small}) * ${large}`,
      working: [
        `The difference is ${large - small} parts of the ratio.`,
        `One part = ${gap} ÷ ${large - small} = ${part}`,
        `Larger number = ${part} × ${large} = ${whole(part * large)}`,
      ],
      mistakes: [
        [(gap * large) / (small + large), `You shared out ${gap} as if it were the sum. It is the difference.`],
        [gap * large, `You took the difference as one part. It is ${large - small} parts.`],
        [part * small, 'That is the smaller number.'],
        [part * (small + large), 'That is the sum of the two numbers.'],
        [part, `That is one part. The larger number has ${large} parts.`],
      ],
    };
  },
});

export const fourthProportional = defineFamily({
  draw(dice) {
    const [a, b, c] = [dice.between(3, 18), dice.between(4, 30), dice.between(4, 30)];
    return new Set([a, b, c]).size === 3 && (b * c * 2) % a === 0 ? { a, b, c } : null;
  },
  pose: ({ a, b, c }) => ({
    stem: `What is the fourth proportional to ${a}, ${b} and ${c}?`,
    unit: twoPlaces,
    calculation: `${b} * ${c} / ${a}`,
    working: [
      `In the proportion ${a} : ${b} :: ${c} : x, the product of the extremes equals the product of the means.`,
      `x = ${b} × ${c} ÷ ${a} = ${twoPlaces((b * c) / a)}`,
    ],
    mistakes: [
      [(a * c) / b, `You turned one ratio upside down. Multiply the means, ${b} and ${c}, and divide by ${a}.`],
      [(a * b) / c, `You multiplied ${a} by ${b}. The means are ${b} and ${c}.`],
      [c + b - a, 'You kept the differences equal. A proportion keeps the ratios equal.'],
      [b * c, `That is the product of the means. Divide it by ${a}.`],
    ],
  }),
});

export const meanProportional = defineFamily({
  draw(dice) {
    const [[p, q], scale] = [dice.oneOf(RATIOS), dice.between(2, 12, 2)];
    return { low: scale * p ** 2, high: scale * q ** 2 };
  },
  pose: ({ low, high }) => ({
    stem: `What is the mean proportional between ${low} and ${high}?`,
    unit: whole,
    calculation: `sqrt(${low} * ${high})`,
    working: [
      `In the proportion ${low} : x :: x : ${high}, x² is the product of the two numbers.`,
      `x = √(${low} × ${high}) = ${whole(Math.sqrt(low * high))}`,
    ],
    mistakes: [
      [(low + high) / 2, 'That is the arithmetic mean. The mean proportional is the root of the product.'],
      [low * high, 'That is x². Take its square root.'],
      [Math.sqrt(low + high), 'You added the numbers under the root. Multiply them.'],
      [(high - low) / 2, 'You halved the gap between the numbers. Take the root of their product.'],
      [high ** 2 / low, 'You found the third proportional, which follows the two numbers.'],
    ],
  }),
});

export const inverseVariation = defineFamily({
  draw(dice) {
    const [oldX, newX] = [dice.between(2, 12), dice.between(2, 12)];
    return oldX === newX ? null : { oldX, newX, oldY: oldX * newX * dice.between(1, 3) };
  },
  pose({ oldX, newX, oldY }) {
    const constant = oldX * oldY;
    return {
      stem: `y varies inversely as x, and y is ${oldY} when x is ${oldX}. What is y when x is ${newX}?`,
      unit: whole,
      calculation: `${oldX} * ${oldY} / ${newX}`,
      working: [
        'In inverse variation the product xy stays the same.',
        `y = ${oldX} × ${oldY} ÷ ${newX} = ${whole(constant / newX)}`,
      ],
      mistakes: [
        [(oldY * newX) / oldX, 'You used direct variation. Here y falls when x rises.'],
        [constant, `That is the constant xy. Divide it by ${newX}.`],
        [oldY / newX, `You divided the old y by ${newX}. Find the constant xy before dividing.`],
        [oldY + oldX - newX, 'You kept the sum of x and y the same. It is their product that is constant.'],
      ],
    };
  },
});
