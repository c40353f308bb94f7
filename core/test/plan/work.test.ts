import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readChapterList } from '../../src/plan/chapterList.ts';
import { coverOf, minutesOf } from '../../src/plan/work.ts';
import { withoutOverlap } from '../../src/timer/sessions.ts';
import { span } from './support.ts';

test('a union of spans agrees with a set of single minutes', () => {
  const anySpan = fc.tuple(fc.nat(60), fc.nat(25)).map(([from, minutes]) => span('a', from, minutes));
  const singly = (spans) =>
    spans.flatMap(({ fromMinute, minutes }) => Array.from({ length: minutes }, (_, index) => fromMinute + index));
  fc.assert(
    fc.property(fc.array(anySpan), anySpan, (done, asked) => {
      const gaps = coverOf([...done, span('b', 0, 99), span('a', 0, 99, { type: 'revise' })]).gapsIn(asked);
      expect(singly(gaps)).toEqual(singly([asked]).filter((minute) => !singly(done).includes(minute)));
    }),
    { seed: 1, numRuns: 500 },
  );
});

test.each([
  [
    [
      [0, 31],
      [1, 30],
    ],
    31,
  ],
  [
    [
      [0, 40],
      [0, 40],
    ],
    40,
  ],
  [
    [
      [20, 30],
      [0, 30],
    ],
    50,
  ],
  [
    [
      [0, 30],
      [30, 30],
    ],
    60,
  ],
])('W8: sessions at %j come to %i minutes', (sessions, total) => {
  const timed = sessions.map(([start, minutes]) => ({ startedAt: new Date(start * 60_000).toISOString(), minutes }));
  expect(minutesOf(withoutOverlap(timed))).toBe(total);
});

test.each([
  ['Materials\nLabour\n\nOverheads\n', ['Materials', 'Labour', 'Overheads']],
  ['1. Materials\r\n2) Labour\r\n• Ind AS 2\r\n3.1 Overheads', ['Materials', 'Labour', 'Ind AS 2', 'Overheads']],
  ['Materials\t6\n2\tLabour\t4,5 hrs\n5 Forces\t', ['Materials 6', 'Labour 4,5', '5 Forces']],
])('W12: the list %j is read a chapter to a line', (text, chapters) => {
  expect(readChapterList(text).map(({ title, estHours }) => [title, estHours].filter(Boolean).join(' '))).toEqual(
    chapters,
  );
});
