import { defineFamily } from '@cma/bank/family.ts';
import { figure, fixed, measure, signed } from '@cma/bank/units.ts';
import { term } from '@cma/bank/figures/observations.ts';

const people = measure('people');

export const twoSetSurvey = defineFamily({
  draw: (dice) => ({
    teaOnly: dice.between(40, 200, 5),
    coffeeOnly: dice.between(30, 160, 5),
    both: dice.between(15, 90, 5),
    neither: dice.between(40, 320, 5),
    askNeither: dice.oneOf([true, false]),
  }),
  pose({ teaOnly, coffeeOnly, both, neither, askNeither }) {
    const [tea, coffee, exactlyOne] = [teaOnly + both, coffeeOnly + both, teaOnly + coffeeOnly];
    const union = exactlyOne + both;
    const total = union + neither;
    const [from, less] = askNeither ? [total, union] : [union, both];
    const asked = askNeither ? 'neither drink' : 'exactly one of the two drinks';
    return {
      stem: `In a survey of ${total} people, ${tea} like tea, ${coffee} like coffee and ${both} like both. How many like ${asked}?`,
      unit: people,
      calculation: `${from} - ${less}`,
      working: [
        'Those who like both are counted in each set, so take them off once to get the union.',
        `At least one drink = ${tea} + ${coffee} − ${both} = ${union}`,
        `Those who like ${asked} = ${from} − ${less} = ${people(from - less)}`,
      ],
      mistakes: askNeither
        ? [
            [neither - both, 'You took both sets off the total, so those who like both were removed twice.'],
            [neither - 2 * both, 'You added those who like both to the two sets. They must be subtracted.'],
            [neither + both, 'You took off only those who like exactly one drink. Take off those who like both too.'],
            [union, 'That is the number who like at least one drink. Take it from the total.'],
            [exactlyOne, 'That is the number who like exactly one drink.'],
            [total - both, 'You took off only those who like both. Take off everyone who likes either drink.'],
          ]
        : [
            [union, 'That is the number who like at least one drink. It still includes those who like both.'],
            [tea + coffee, 'You added the two sets. Those who like both must come out of each.'],
            [total - both, 'You took those who like both from the total. That leaves in those who like neither.'],
            [teaOnly, 'That is tea only. Add those who like coffee only.'],
            [coffeeOnly, 'That is coffee only. Add those who like tea only.'],
            [neither, 'That is the number who like neither drink.'],
          ],
    };
  },
});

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
      stem: `If ${base ** 2}^${squared} × ${base ** 3}^${cubed} ÷ ${base ** 2}^${term(divisor)} = ${base}^x, what is x?`,
      unit: fixed(0),
      calculation: sum,
      working: [
        `Write every number as a power of ${base}: ${base ** 2} is ${base}² and ${base ** 3} is ${base}³. For a power of a power, multiply the indices.`,
        'Then add indices to multiply, and subtract them to divide.',
        `x = ${sum} = ${answer}`,
      ],
      mistakes: [
        [top + 2 * divisor, "You added the divisor's index. Subtract it, and watch its sign."],
        [squared + cubed - divisor, `You combined the indices before changing every base to ${base}.`],
        [top - divisor, `You left the divisor's index as it was. Its base is ${base}², so the index doubles.`],
        [
          6 * squared * cubed - 2 * divisor,
          'You multiplied the indices of the two factors. To multiply powers, add their indices.',
        ],
        [
          squared + 2 + cubed + 3 - (divisor + 2),
          'You added the indices in each power of a power. They are multiplied.',
        ],
        [top, 'You left out the division.'],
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
        `The fraction is 2^${twos} × 3^${threes} ÷ 5^${fives}.`,
        `log ${top} = ${twos} × 0.3010 + ${threes} × 0.4771 = ${log(topLog)}`,
        `log ${bottom} = ${fives} × (1 − 0.3010) = ${log(fives * log5)}`,
        `log (${top}/${bottom}) = ${log(topLog)} − ${log(fives * log5)} = ${log(topLog - fives * log5)}`,
      ],
      mistakes: [
        [topLog + fives * log5, 'You added the log of the denominator. For a quotient, subtract it.'],
        [
          topLog / (fives * log5),
          'You divided one log by the other. The log of a quotient is the difference of the logs.',
        ],
        [topLog - fives * (LOG_2 + LOG_3), 'You took log 5 as log 2 + log 3. That is log 6; log 5 is 1 − log 2.'],
        [
          twos * LOG_2 * threes * LOG_3 - fives * log5,
          'You multiplied the logs of the factors. The log of a product is their sum.',
        ],
        [topLog, 'That is the log of the numerator alone. Subtract the log of the denominator.'],
        [topLog - fives * LOG_2, 'You used 0.3010 for log 5. That is log 2; log 5 is 1 − log 2.'],
      ],
    };
  },
});

export const squaresOfRoots = defineFamily({
  draw(dice) {
    const [a, b, c] = [
      dice.between(2, 4),
      dice.between(5, 15) * dice.oneOf([1, -1]),
      dice.between(2, 12) * dice.oneOf([1, -1]),
    ];
    return b * b > 4 * a * c ? { a, b, c } : null;
  },
  pose({ a, b, c }) {
    const [sum, product] = [-b / a, c / a];
    const withSign = (value: number) => `${value < 0 ? '−' : '+'} ${Math.abs(value)}`;
    const unit = fixed(2);
    const identity = 'α² + β² is (α + β)² − 2αβ.';
    return {
      stem: `α and β are the roots of ${a}x² ${withSign(b)}x ${withSign(c)} = 0. What is α² + β², to two decimal places?`,
      unit,
      calculation: `(${Math.abs(b)} / ${a}) ^ 2 - 2 * (${c}) / ${a}`,
      working: [
        `The sum of the roots is −b ÷ a and their product is c ÷ a, and ${identity}`,
        `α + β = ${term(-b)} ÷ ${a} = ${figure(sum, 4)}`,
        `αβ = ${term(c)} ÷ ${a} = ${figure(product, 4)}`,
        `α² + β² = ${term(sum, 4)}² − 2 × ${term(product, 4)} = ${unit(sum ** 2 - 2 * product)}`,
      ],
      mistakes: [
        [sum ** 2, `That is (α + β)². ${identity}`],
        [sum ** 2 + 2 * product, `You added 2αβ, or lost the sign of the product. ${identity}`],
        [sum ** 2 - 4 * product, `You subtracted 4αβ, which gives (α − β)². ${identity}`],
        [sum ** 2 - product, `You subtracted αβ only once. ${identity}`],
        [b ** 2 - 2 * c, `You did not divide the sum and the product by ${a}, the coefficient of x².`],
        [sum ** 2 - 2 * c, `You took the product of the roots as c. It is c ÷ ${a}.`],
        [sum - 2 * product, `You did not square the sum of the roots. ${identity}`],
      ],
    };
  },
});
