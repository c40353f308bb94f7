import fc from 'fast-check';
import { expect, test } from 'vitest';
import { judgeQuestion } from '../../src/practice/judge.ts';
import { shuffleOptions } from '../../src/practice/order.ts';
import { seeded } from '../support/seeded.ts';
import { keyOf, written } from './support.ts';

/** The places whose option never moves in 40 shuffles. */
function fixedPlaces(fields) {
  const { question } = judgeQuestion(written(fields));
  const random = seeded('places');
  const orders = Array.from({ length: 40 }, () => shuffleOptions(question, random).options);
  return [0, 1, 2, 3].filter((at) => orders.every((order) => order[at] === question.options[at])).join('');
}

test.each([
  'Option C is right.',
  'See option (c).',
  'option b divides by the price',
  'Options A and D ignore fixed cost.',
  'The third option is right.',
  'The last choice adds the two.',
  'The first two are too low.',
  'So choice 2 is wrong.',
  'Option #3 fits.',
  '(C) is right.',
  '(A) is wrong.',
  'That gives 3,000 (C).',
  'Answer: C',
  'The correct answer is A.',
  'The answer is **c**.',
  'The answer is (3).',
  'C is correct.',
  'A is wrong, as it uses the price.',
  'Hence C.',
  'It is 3,000, while B uses variable cost.',
  'The right one is C) 3,000.',
])('"%s" keeps the order, as an explanation or a note', (text) => {
  expect(fixedPlaces({ explanation: text })).toBe('0123');
  expect(fixedPlaces({ optionNotes: ['', text, '', ''] })).toBe('0123');
});

test.each([
  'Product A earns more than Product B.',
  'Products A and B share the cost.',
  'A Ltd buys from B Ltd.',
  'The variance is ₹600 (A).',
  'It is 40 hours (A), not 40 hours (F).',
  'It is adverse (A).',
  'A sunk cost is past. A firm ignores it.',
  'The answer is a fixed cost.',
  'The final answer is 3,000.',
  'The answer is 2.5 times.',
  'A call option gives a right to buy.',
  'It is the next best alternative.',
  'See Section 2(c) and clause (b).',
  'P(A) = 0.5, D/E = 2 and C = 50.',
  'Debit Cash A/c and R&D.',
  'In the first year, use the above figures.',
])('"%s" names no option', (explanation) => expect(fixedPlaces({ explanation })).toBe(''));

test('letters that the stem gives to partners name no option', () => {
  expect(fixedPlaces({ stem: 'A and B admit C. Find the ratio.', explanation: 'A and B give up a share to C.' })).toBe(
    '',
  );
});

test.each([
  ...['A and B only', 'Both A and B', 'Neither (a) nor (b)', 'a & b', 'Both 1 and 2', 'Options 1 and 3', 'Only B'],
  ...['Both of the above', 'Either of the above', 'The first two', 'First and second only', 'All except C'],
])('the option "%s" keeps the order', (option) => {
  expect(fixedPlaces({ options: ['Rent', 'Power', option, 'Wages'] })).toBe('0123');
});

test.each(['All of the above', 'none of the above.', 'None of these', 'All the above', 'All of the above are true'])(
  '"%s" stays last, and elsewhere keeps the whole order',
  (option) => {
    expect(fixedPlaces({ options: ['Rent', 'Power', 'Wages', option] })).toBe('3');
    expect(fixedPlaces({ options: ['Rent', 'Power', option, 'Wages'] })).toBe('0123');
  },
);

test.each(['₹600 (A)|₹600 (F)|₹660 (A)|₹660 (F)', 'Product A|Product B|A Ltd|Above normal profit'])(
  'the options %s all move',
  (options) => expect(fixedPlaces({ options: options.split('|') })).toBe(''),
);

test('shuffling never changes the right answer, or parts an option from its note', () => {
  const option = fc.oneof(fc.string({ minLength: 1 }), fc.constantFrom('All of the above', 'Both A and B', '₹600 (A)'));
  const four = fc.uniqueArray(option, { minLength: 4, maxLength: 4 });
  fc.assert(
    fc.property(four, fc.nat(3), fc.nat(), (options, correctIndex, seed) => {
      const noteOn = (text) => `About ${text}`;
      const question = written({ options, correctIndex, optionNotes: options.map(noteOn) });
      const moved = shuffleOptions(question, seeded(seed));
      expect(keyOf(moved)).toBe(keyOf(question));
      expect(moved.options.toSorted()).toEqual(options.toSorted());
      expect(moved.optionNotes).toEqual(moved.options.map(noteOn));
    }),
    { seed: 2, numRuns: 2000 },
  );
});

test('P1: keys all written at index 1 are spread evenly, each with its text', () => {
  const { question } = judgeQuestion(written({ correctIndex: 1 }));
  const random = seeded('P1');
  const served = Array.from({ length: 4000 }, () => shuffleOptions(question, random));
  expect(new Set(served.map(keyOf))).toEqual(new Set(['2,000']));
  for (const place of [0, 1, 2, 3]) {
    expect(served.filter(({ correctIndex }) => correctIndex === place).length / 4000).toBeCloseTo(0.25, 1);
  }
});
