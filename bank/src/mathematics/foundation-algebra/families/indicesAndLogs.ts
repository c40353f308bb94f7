import { defineFamily } from '@cma/bank/family.ts';
import { figure, fixed, signed } from '@cma/bank/units.ts';
import { term } from '@cma/bank/figures/observations.ts';

const plain = (value: number) => figure(value);

const inDigits = (digits: string, value: number) =>
  String(value).replace(/\d/g, (digit) => digits.charAt(Number(digit)));
const raised = (index: number) => inDigits('⁰¹²³⁴⁵⁶⁷⁸⁹', index).replace('-', '⁻');
const power = (base: number, index: number) => `${base}${raised(index)}`;
const logTo = (base: number) => `log${inDigits('₀₁₂₃₄₅₆₇₈₉', base)}`;

export const lawsOfIndices = defineFamily({
  draw: (dice) => ({
    base: dice.oneOf([2, 3, 5]),
    squared: dice.between(3, 9),
    cubed: dice.between(2, 7),
    divisor: dice.oneOf([-5, -4, -3, -2, 2, 3, 4, 5]),
  }),
  pose({ base, squared, cubed, divisor }) {
    const top = 2 * squared + 3 * cubed;
    const sum = `2 × ${squared} + 3 × ${cubed} − 2 × ${term(divisor)}`;
    const answer = top - 2 * divisor;
    return {
      stem: `If ${power(base ** 2, squared)} × ${power(base ** 3, cubed)} ÷ ${power(base ** 2, divisor)} = ${base}ˣ, what is x?`,
      unit: fixed(0),
      calculation: sum,
      working: [
        `Write every number as a power of ${base}: ${base ** 2} is ${base}² and ${base ** 3} is ${base}³. For a power of a power, multiply the indices.`,
        'Then add indices to multiply, and subtract them to divide.',
        `x = ${sum} = ${answer}`,
      ],
      mistakes: [
        [squared + cubed - divisor, `You combined the indices before changing every base to ${base}.`],
        [top + 2 * divisor, "You added the divisor's index. Subtract it, and watch its sign."],
        [top - divisor, `You left the divisor's index as it was. Its base is ${base}², so the index doubles.`],
        [
          6 * squared * cubed - 2 * divisor,
          'You multiplied the indices of the two factors. To multiply powers, add their indices.',
        ],
        [
          squared + 2 + cubed + 3 - (divisor + 2),
          'You added the indices in each power of a power. They are multiplied.',
        ],
      ],
    };
  },
});

const LOG_2 = 0.301;
const LOG_3 = 0.4771;

export const logarithmFromFactors = defineFamily({
  draw(dice) {
    const [twos, threes, fives] = [dice.between(1, 6), dice.between(1, 4), dice.between(1, 3)];
    return 2 ** twos * 3 ** threes * 5 ** fives > 200_000 ? null : { twos, threes, fives };
  },
  pose({ twos, threes, fives }) {
    const [top, bottom] = [2 ** twos * 3 ** threes, 5 ** fives];
    const [topLog, log5] = [twos * LOG_2 + threes * LOG_3, 1 - LOG_2];
    const log = signed(fixed(4));
    return {
      stem: `Given log 2 = 0.3010 and log 3 = 0.4771, to base 10, what is log (${top}/${bottom})?`,
      unit: log,
      calculation: `${twos} * ${LOG_2} + ${threes} * ${LOG_3} - ${fives} * (1 - ${LOG_2})`,
      working: [
        'Logs turn products into sums, quotients into differences and powers into multiples. As 5 is 10 ÷ 2, log 5 is 1 − log 2.',
        `The fraction is ${power(2, twos)} × ${power(3, threes)} ÷ ${power(5, fives)}.`,
        `log ${top} = ${twos} × 0.3010 + ${threes} × 0.4771 = ${log(topLog)}`,
        `log ${bottom} = ${fives} × (1 − 0.3010) = ${log(fives * log5)}`,
        `log (${top}/${bottom}) = ${log(topLog)} − ${log(fives * log5)} = ${log(topLog - fives * log5)}`,
      ],
      mistakes: [
        [
          topLog / (fives * log5),
          'You divided one log by the other. The log of a quotient is the difference of the logs.',
        ],
        [topLog + fives * log5, 'You added the log of the denominator. For a quotient, subtract it.'],
        [topLog - fives * (LOG_2 + LOG_3), 'You took log 5 as log 2 + log 3. That is log 6; log 5 is 1 − log 2.'],
        [
          twos * LOG_2 * threes * LOG_3 - fives * log5,
          'You multiplied the logs of the factors. The log of a product is their sum.',
        ],
        [topLog - fives * LOG_2, 'You used 0.3010 for log 5. That is log 2; log 5 is 1 − log 2.'],
      ],
    };
  },
});

export const fractionalIndex = defineFamily({
  draw(dice) {
    const [top, bottom] = dice.oneOf([
      [3, 2],
      [5, 2],
      [2, 3],
      [4, 3],
      [5, 3],
      [3, 4],
      [5, 4],
      [2, 5],
      [3, 5],
      [4, 5],
    ]);
    const root = dice.between(2, 15);
    return root ** Math.max(top, bottom) > 8000 ? null : { root, top, bottom };
  },
  pose({ root, top, bottom }) {
    const number = root ** bottom;
    return {
      stem: `What is ${figure(number)} raised to the power ${top}/${bottom}?`,
      unit: plain,
      calculation: `${root} ^ ${top}`,
      working: [
        `The denominator of the index gives a root, and the numerator a power. As ${figure(number)} is ${power(root, bottom)}, the result is ${power(root, top)}.`,
        `Value = ${Array.from({ length: top }, () => root).join(' × ')} = ${plain(root ** top)}`,
      ],
      mistakes: [
        [(number * top) / bottom, `You multiplied by ${top}/${bottom}. It is an index, not a factor.`],
        [root, `You took the root, but did not raise it to the power ${top}.`],
        [root * top, `You multiplied the root by ${top}. Raise it to that power.`],
        [top < bottom ? number ** (bottom / top) : NaN, 'You swapped the root and the power.'],
        [top === 2 ? number ** 2 : NaN, 'You squared the number, but did not take the root.'],
      ],
    };
  },
});

export const indexEquation = defineFamily({
  draw: (dice) => ({
    base: dice.oneOf([2, 3, 5]),
    shift: dice.between(1, 5),
    inner: dice.between(2, 3),
    outer: dice.between(3, 7),
  }),
  pose({ base, shift, inner, outer }) {
    const index = inner * outer;
    return {
      stem: `If ${base}ˣ⁺${raised(shift)} = ${power(base ** inner, outer)}, what is x?`,
      unit: plain,
      calculation: `${inner} * ${outer} - ${shift}`,
      working: [
        `As ${base ** inner} is ${power(base, inner)}, the right side is ${power(base, index)}. With equal bases, the indices are equal.`,
        `x = ${inner} × ${outer} − ${shift} = ${index - shift}`,
      ],
      mistakes: [
        [outer - shift, 'You equated the indices before making the bases the same.'],
        [index, `That is x + ${shift}. Take off ${shift}.`],
        [index + shift, `You added ${shift} when moving it across. Subtract it.`],
        [inner + outer - shift, 'You added the indices in a power of a power. They are multiplied.'],
      ],
    };
  },
});

export const sumOfLogarithms = defineFamily({
  draw(dice) {
    const [base, index] = [dice.between(2, 3), dice.between(3, 7)];
    return { base, index, otherBase: dice.between(4, 7), otherIndex: dice.between(2, 4) };
  },
  pose({ base, index, otherBase, otherIndex }) {
    const [number, other] = [base ** index, otherBase ** otherIndex];
    return {
      stem: `What is ${logTo(base)} ${number} + ${logTo(otherBase)} ${other}?`,
      unit: plain,
      calculation: `${index} + ${otherIndex}`,
      working: [
        `A logarithm is the power to which its base must be raised. Here ${number} is ${power(base, index)}, and ${other} is ${power(otherBase, otherIndex)}.`,
        `Sum = ${index} + ${otherIndex} = ${index + otherIndex}`,
      ],
      mistakes: [
        [number / base + other / otherBase, 'You divided each number by its base. A logarithm is a power.'],
        [index * otherIndex, 'You multiplied the two logarithms. They are to be added.'],
        [index - otherIndex, 'You subtracted one logarithm from the other.'],
        [index + otherIndex - 2, 'You counted the multiplication signs in each power. Count the factors.'],
      ],
    };
  },
});

export const logarithmEquation = defineFamily({
  draw(dice) {
    const [base, index] = [dice.between(2, 9), dice.between(2, 6)];
    return base ** index > 350 ? null : { base, index, shift: dice.between(2, 9) };
  },
  pose({ base, index, shift }) {
    const number = base ** index;
    return {
      stem: `If ${logTo(base)} (x + ${shift}) = ${index}, what is x?`,
      unit: plain,
      calculation: `${base} ^ ${index} - ${shift}`,
      working: [
        `By the meaning of a logarithm, x + ${shift} is ${power(base, index)}, or ${figure(number)}.`,
        `x = ${figure(number)} − ${shift} = ${plain(number - shift)}`,
      ],
      mistakes: [
        [base * index - shift, `You multiplied ${base} by ${index}. Raise the base to the power ${index}.`],
        [index ** base - shift, `You took ${power(index, base)}. The base of the logarithm is the base of the power.`],
        [number, `That is x + ${shift}. Take off ${shift}.`],
        [number + shift, `You added ${shift} when moving it across. Subtract it.`],
      ],
    };
  },
});
