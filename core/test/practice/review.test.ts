import { createEmptyCard, fsrs, Rating } from 'ts-fsrs';
import { expect, test } from 'vitest';
import { lastCall, scheduleOf } from '../../src/practice/review.ts';

const on = (day, right) => ({ day: `2027-03-${day}`, right });

test('an item that was never missed is never due, and a miss is due the next day', () => {
  expect(scheduleOf([on(10, true)])).toBeNull();
  expect(scheduleOf([on(10, true), on(12, false), on(12, true)])).toEqual({
    answeredOn: '2027-03-12',
    dueOn: '2027-03-13',
  });
});

test("later waits are those of the library's own cards, in any order of answers and with repeats", () => {
  const recalls = [on(10, false), on(11, true), on(14, true), on(25, true)];
  const scheduler = fsrs({ enable_short_term: false });
  const card = recalls.reduce(
    (last, { day, right }) => scheduler.next(last, day, right ? Rating.Good : Rating.Again).card,
    createEmptyCard('2027-03-10'),
  );
  expect(scheduleOf([...recalls.toReversed(), ...recalls]).dueOn).toBe(card.due.toISOString().slice(0, 10));
});

test.each([
  ['2027-05-31', null],
  ['2027-06-03', '2027-06-03'],
  ['2027-06-08', '2027-06-03'],
  ['2027-06-09', '2027-06-09'],
  ['2027-06-11', null],
])('before an exam on 10 June, on %s whatever was last answered before %s is due', (today, day) => {
  expect(lastCall(today, '2027-06-10')).toBe(day);
});
