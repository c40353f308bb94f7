import { expect, test } from 'vitest';
import { addDays } from '../../src/calendar/day.ts';
import { scoreDays } from '../../src/progress/points.ts';
import { streakOn } from '../../src/progress/streak.ts';
import { studyDays, workKey } from '../../src/progress/studyDays.ts';

const day = (index) => addDays('2027-12-30', index);
const tick = (date, doneOn = date, countedMinutes = 60) => ({
  date: day(date),
  doneOn: day(doneOn),
  countedMinutes,
  type: 'study',
  chapterId: 'a',
});

test('points: 10 on time, 4 late, practice, and a bonus only on a day with a tick', () => {
  const ticks = [tick(4), tick(0), tick(0, 1), tick(1), tick(2, 2, 0)];
  const practice = [1, 3].map((index) => ({ day: day(index), points: 7 }));
  expect(scoreDays({ ticks, practice })).toEqual([
    { date: day(0), points: 10 + 2, streak: 1 },
    { date: day(1), points: 4 + 10 + 7 + 4, streak: 2 },
    { date: day(2), points: 6, streak: 3 },
    { date: day(3), points: 7, streak: 0 },
    { date: day(4), points: 10 + 2, streak: 1 },
  ]);
});

test('a streak carries on from the day before, and its bonus stops growing at 30', () => {
  const before = { date: day(-1), points: 0, streak: 29 };
  expect(scoreDays({ ticks: [tick(0), tick(1)], practice: [], before })).toMatchObject([
    { points: 70, streak: 30 },
    { points: 70, streak: 31 },
  ]);
  expect(scoreDays({ ticks: [tick(1)], practice: [], before })).toMatchObject([{ streak: 1 }]);
});

test("yesterday's streak stands until today ends", () => {
  const days = [
    { date: day(0), streak: 3 },
    { date: day(1), streak: 0 },
  ];
  expect([0, 1, 2].map((index) => streakOn(day(index), days))).toEqual([3, 3, 0]);
});

test('hours studied are sessions, plus the ticked minutes that no session covers', () => {
  const sessions = [
    { day: day(0), minutes: 50, workKey: workKey(tick(0)) },
    { day: day(0), minutes: 5, workKey: null },
    { day: day(2), minutes: 90, workKey: workKey(tick(2)) },
  ];
  expect(studyDays(sessions, [tick(0, 1), tick(2), tick(3), tick(4, 4, 0)])).toEqual([
    { date: day(0), minutes: 55 },
    { date: day(1), minutes: 10 },
    { date: day(2), minutes: 90 },
    { date: day(3), minutes: 60 },
  ]);
});
