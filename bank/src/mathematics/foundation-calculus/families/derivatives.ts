import { defineFamily } from '@cma/bank/family.ts';
import { fixed } from '@cma/bank/units.ts';
import { units } from '@cma/bank/figures/quantities.ts';

const whole = fixed(0);

export const derivativeAtPoint = defineFamily({
  draw: (dice) => ({
    cube: dice.between(2, 6),
    linear: dice.between(3, 15),
    constant: dice.between(4, 20),
    x: dice.oneOf([2, 4, 5]),
  }),
  pose({ cube, linear, constant, x }) {
    const slope = 3 * cube * x ** 2 + linear;
    return {
      stem: `If y = ${cube}x³ + ${linear}x + ${constant}, what is dy/dx at x = ${x}?`,
      unit: whole,
      calculation: `3 * ${cube} * ${x} ^ 2 + ${linear}`,
      working: [
        `Bring each power down and reduce it by 1. The constant drops out, so dy/dx is ${3 * cube}x² + ${linear}.`,
        `dy/dx = ${3 * cube} × ${x}² + ${linear} = ${whole(slope)}`,
      ],
      mistakes: [
        [cube * x ** 3 + linear * x + constant, 'That is y itself. Differentiate before you put in x.'],
        [cube * x ** 2 + linear, 'You reduced the power but did not multiply by 3.'],
        [3 * cube * x ** 3 + linear, 'You multiplied by 3 but did not reduce the power.'],
        [slope + constant, 'You kept the constant. Its derivative is zero.'],
        [slope - linear, `You dropped the term ${linear}x. Its derivative is ${linear}.`],
      ],
    };
  },
});

export const outputForGreatestProfit = defineFamily({
  draw(dice) {
    const [square, best] = [dice.between(2, 6), dice.between(20, 80, 4)];
    return { square, linear: 2 * square * best, fixedCost: dice.between(100, 700, 50) };
  },
  pose({ square, linear, fixedCost }) {
    const best = linear / (2 * square);
    return {
      stem: `The profit from selling x units is ${linear}x − ${square}x² − ${fixedCost}. At what output is profit greatest?`,
      unit: units,
      calculation: `${linear} / (2 * ${square})`,
      working: [
        `Set the derivative, ${linear} − ${2 * square}x, to zero. The second derivative is negative, so this gives a maximum.`,
        `Output = ${linear} ÷ ${2 * square} = ${units(best)}`,
      ],
      mistakes: [
        [2 * best, `You took the derivative of ${square}x² as ${square}x. It is ${2 * square}x.`],
        [square * best ** 2 - fixedCost, 'That is the greatest profit, not the output that earns it.'],
        [(linear - fixedCost) / (2 * square), 'You kept the constant in the derivative. It drops out.'],
        [Math.sqrt(fixedCost / square), 'That output gives the greatest profit a unit, not the greatest total profit.'],
      ],
    };
  },
});

export const turningPointOfCubic = defineFamily({
  draw(dice) {
    const low = dice.between(1, 9);
    return {
      low,
      high: low + dice.between(2, 8, 2),
      constant: dice.between(2, 20),
      maximum: dice.oneOf([true, false]),
    };
  },
  pose({ low, high, constant, maximum }) {
    const [sum, product] = [low + high, low * high];
    const [answer, other] = maximum ? [low, high] : [high, low];
    return {
      stem: `At what value of x has y = x³ − ${1.5 * sum}x² + ${3 * product}x + ${constant} a local ${maximum ? 'maximum' : 'minimum'}?`,
      unit: whole,
      calculation: `(${sum} ${maximum ? '-' : '+'} sqrt(${sum} ^ 2 - 4 * ${product})) / 2`,
      working: [
        `The derivative is 3x² − ${3 * sum}x + ${3 * product}, or 3(x − ${low})(x − ${high}). It is zero at ${low} and at ${high}.`,
        `Second derivative at ${answer} = 6 × ${answer} − ${3 * sum} = ${whole(6 * answer - 3 * sum)}`,
        `This is ${maximum ? 'negative, so the maximum' : 'positive, so the minimum'} is where x is ${answer}.`,
      ],
      mistakes: [
        [other, `That is the local ${maximum ? 'minimum' : 'maximum'}. Check the sign of the second derivative.`],
        [sum / 2, 'You set the second derivative to zero. That gives the point of inflexion.'],
        [sum, 'That is the sum of the two turning values of x. Factorise the derivative to find each.'],
        [constant, 'That is the value of y when x is zero. Set dy/dx to zero instead.'],
      ],
    };
  },
});
