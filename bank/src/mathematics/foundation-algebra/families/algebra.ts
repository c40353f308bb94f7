import { defineFamily } from '@cma/bank/family.ts';
import { figure, fixed, measure, signed } from '@cma/bank/units.ts';
import { factorial } from '@cma/bank/figures/counting.ts';
import { listed, term } from '@cma/bank/figures/observations.ts';

const people = measure('people');
const whole = fixed(0);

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

const withSign = (value: number) => `${value < 0 ? '−' : '+'} ${Math.abs(value)}`;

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
      ],
    };
  },
});

export const sizeOfIntersection = defineFamily({
  draw(dice) {
    const [onlyA, onlyB, both] = [dice.between(5, 40), dice.between(5, 40), dice.between(6, 40)];
    return { inA: onlyA + both, inB: onlyB + both, union: onlyA + onlyB + both };
  },
  pose: ({ inA, inB, union }) => ({
    stem: `For the sets A and B, n(A) = ${inA}, n(B) = ${inB} and n(A ∪ B) = ${union}. What is n(A ∩ B)?`,
    unit: whole,
    calculation: `${inA} + ${inB} - ${union}`,
    working: [
      'Adding the two sets counts their common elements twice, so the excess over the union is the intersection.',
      `n(A ∩ B) = ${inA} + ${inB} − ${union} = ${inA + inB - union}`,
    ],
    mistakes: [
      [union - inA, 'That counts the elements that are in set B alone.'],
      [union - inB, 'That counts the elements that are in set A alone.'],
      [Math.abs(inA - inB), 'That is the difference in size between the sets, not their overlap.'],
      [2 * union - inA - inB, 'That counts the elements in exactly one of the sets.'],
    ],
  }),
});

export const properSubsets = defineFamily({
  draw(dice) {
    const [start, step] = [dice.between(1, 9), dice.between(1, 5)];
    return { elements: Array.from({ length: dice.between(3, 6) }, (_, place) => start + place * step) };
  },
  pose({ elements }) {
    const n = elements.length;
    return {
      stem: `How many proper subsets has the set {${listed(elements)}}, counting the empty set?`,
      unit: whole,
      calculation: `2 ^ ${n} - 1`,
      working: [
        `Each of the ${n} elements is either in a subset or out of it. The whole set is not a proper subset.`,
        `Proper subsets = ${elements.map(() => 2).join(' × ')} − 1 = ${2 ** n - 1}`,
      ],
      mistakes: [
        [2 ** n, 'That counts all the subsets. Leave out the set itself.'],
        [2 ** n - 2, 'You left out the empty set as well as the set itself.'],
        [2 * n - 1, `You multiplied 2 by ${n}. Raise 2 to the power ${n}.`],
        [n ** 2 - 1, `You squared ${n}. Raise 2 to the power ${n}.`],
        [factorial(n), `That is ${n}!, which counts the orders of the elements.`],
      ],
    };
  },
});

export const largerRoot = defineFamily({
  draw(dice) {
    const [high, low] = [dice.between(2, 14), -dice.between(2, 12)];
    return Math.abs(high + low) > 1 ? { b: -(high + low), c: high * low } : null;
  },
  pose({ b, c }) {
    const root = Math.sqrt(b ** 2 - 4 * c);
    const unit = signed(whole);
    return {
      stem: `What is the larger root of x² ${withSign(b)}x ${withSign(c)} = 0?`,
      unit,
      calculation: `(${-b} + sqrt(${b ** 2} + ${-4 * c})) / 2`,
      working: [
        'The roots are (−b ± √(b² − 4ac)) ÷ 2a.',
        `Discriminant = ${term(b)}² − 4 × ${term(c)} = ${root ** 2}`,
        `Larger root = (${figure(-b)} + ${root}) ÷ 2 = ${unit((root - b) / 2)}`,
      ],
      mistakes: [
        [(root + b) / 2, 'You reversed the signs of the roots. The formula begins with −b.'],
        [root - b, 'You did not divide by 2a.'],
        [-b, 'That is the sum of the two roots.'],
        [root, 'That is the square root of the discriminant, which is the gap between the roots.'],
      ],
    };
  },
});

export const constantForEqualRoots = defineFamily({
  draw(dice) {
    const a = dice.between(2, 6);
    return { a, b: 2 * a * dice.between(2, 9) * dice.oneOf([1, -1]) };
  },
  pose({ a, b }) {
    const unit = (value: number) => figure(value);
    return {
      stem: `For what value of k has ${a}x² ${withSign(b)}x + k = 0 equal roots?`,
      unit,
      calculation: `${Math.abs(b)} ^ 2 / (4 * ${a})`,
      working: [
        'The roots are equal when the discriminant, b² − 4ac, is zero.',
        `k = ${term(b)}² ÷ (4 × ${a}) = ${unit(b ** 2 / (4 * a))}`,
      ],
      mistakes: [
        [b ** 2 / 4, `You left out ${a}, the coefficient of x².`],
        [b ** 2 / (2 * a), 'You used 2ac in the discriminant. It is 4ac.'],
        [Math.abs(b) / (4 * a), 'You did not square the coefficient of x.'],
        [(b / (2 * a)) ** 2, `That is the product of the roots, which is k ÷ ${a}.`],
        [b ** 2 / a, 'You left the 4 out of 4ac.'],
      ],
    };
  },
});
