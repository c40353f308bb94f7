import { expect, test } from 'vitest';
import { judgeQuestion } from '../../src/practice/judge.ts';
import { shuffleOptions } from '../../src/practice/order.ts';
import faultCases from '../fixtures/fault-cases.json' with { type: 'json' };
import { outcomeOf, written } from './support.ts';

const casesOf = (kind) =>
  faultCases.questions.filter((each) => each.kind.startsWith(kind)).map(({ question }) => question);

test.each(casesOf('wrong-key'))('A6: a wrong key is dropped: $calculation keyed $answer', (question) => {
  expect(outcomeOf(question)).toMatch(/^(calculation|working)$/);
});

test.each([
  ['₹60,000 ÷ ₹20 = 3,000 units.', 'served'],
  ['₹60,000 ÷ ₹30 = 3,000 units.', 'working'],
  ['₹60,000 ÷ ₹30 = 2,000 units.', 'working'],
  ['2x + 5 = 11, and 60,000 ÷ 20 = 3,000.', 'served'],
  ['10 ÷ 3 = 3.33, and 20% of 500 + 10 = 110, so 3,000.', 'served'],
])('the working %j is %s', (explanation, outcome) => expect(outcomeOf({ explanation })).toBe(outcome));

test('A7: a share keyed a hundred times too small is not marked as checked', () => {
  expect(outcomeOf({ calculation: '25000/100000', options: ['4%', '75%', '0.25%', '2%'] })).not.toBe('checked');
});

test.each(casesOf('sound-refused-unit'))('A8: a key of $answer is served', (question) => {
  expect(judgeQuestion(question).ok).toBe(true);
});

test.each(casesOf('double-label'))('A8: $answer loses both labels', (question) => {
  expect(judgeQuestion(question).question.options).toEqual(['Rent', 'Materials', 'Power', 'Packing']);
});

test('A8: "Both of them" stays last', () => {
  const { question } = judgeQuestion(written({ options: ['Rent', 'Power', 'Wages', 'Both of them'] }));
  expect(shuffleOptions(question, () => 0).options[3]).toBe('Both of them');
});
