import { expect, test } from 'vitest';
import { addDays } from '../../src/calendar/day.ts';
import { scoreDays } from '../../src/progress/points.ts';
import { streakOn, withDayCounted } from '../../src/progress/streak.ts';
import { studyDays } from '../../src/progress/studyDays.ts';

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
  expect(scoreDays({ tasks: ticks, practice, cutDays: [] })).toEqual([
    { date: day(0), points: 10 + 2, streak: 1 },
    { date: day(1), points: 4 + 10 + 7 + 4, streak: 2 },
    { date: day(2), points: 6, streak: 3 },
    { date: day(3), points: 7, streak: 0 },
    { date: day(4), points: 10 + 2, streak: 1 },
  ]);
});

test('a streak carries on from the day before, and its bonus stops growing at 30', () => {
  const before = { date: day(-1), points: 0, streak: 29 };
  expect(scoreDays({ cutDays: [], tasks: [tick(0), tick(1)], practice: [], before })).toMatchObject([
    { points: 70, streak: 30 },
    { points: 70, streak: 31 },
  ]);
  expect(scoreDays({ cutDays: [], tasks: [tick(1)], practice: [], before })).toMatchObject([{ streak: 1 }]);
});

test("yesterday's streak stands until today ends", () => {
  const days = [
    { date: day(0), streak: 3 },
    { date: day(1), streak: 0 },
  ];
  expect([0, 1, 2].map((index) => streakOn(day(index), days))).toEqual([3, 3, 0]);
});

test('W9: a day scores one task for each 20 minutes of new work, rounded up, to 14 hours', () => {
  const points = (count, minutes) =>
    scoreDays({ tasks: Array(count).fill(tick(0, 0, minutes)), practice: [], cutDays: [] })[0].points - 2;
  expect([points(41, 1), points(3, 20), points(100, 30)]).toEqual([30, 30, 420]);
});

test('a day cut short carries the streak on with no bonus, and the app counts it the same way', () => {
  const scored = (...days) => scoreDays({ tasks: days.map((index) => tick(index)), practice: [], cutDays: [day(2)] });
  const streaks = (days) => days.map(({ streak }) => streak);
  expect(scored(0, 1, 3).map(({ points, streak }) => [points, streak])).toEqual([
    [12, 1],
    [14, 2],
    [0, 2],
    [16, 3],
  ]);
  expect(streaks(withDayCounted(scored(1, 3), day(0), true))).toEqual([1, 2, 2, 3]);
  expect(streaks(withDayCounted(scored(0, 1, 3), day(0), false))).toEqual([0, 1, 1, 2]);
});

test('time in a test counts once, beside a running timer or as the practice that it ticks', () => {
  const at = (index, time, minutes) => ({
    day: day(index),
    startedAt: `${day(index)}T${time}:00Z`,
    minutes,
    targetId: 'a',
  });
  const done = (index, type, untimedMinutes) => ({ chapterId: 'a', type, doneOn: day(index), untimedMinutes });
  const records = {
    sessions: [at(0, '10:00', 50)],
    tests: [at(0, '10:45', 10), at(1, '10:00', 12), at(2, '10:00', 30)],
    tasks: [done(1, 'practice', 20), done(2, 'practice', 20), done(2, 'study', 60)],
  };
  expect(studyDays(records).map(({ minutes }) => minutes)).toEqual([55, 20, 90]);
});
