import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, daysBetween } from '../../src/calendar/day.ts';
import { chaptersStanding, forecastFinish, studyWeeks, syllabusShare } from '../../src/progress/reports.ts';

/** A Wednesday. */
const TODAY = '2027-03-10';
const studied = (ago, minutes) => ({ date: addDays(TODAY, -ago), minutes });
const share = (...chapters) => syllabusShare(chapters.map(([estHours, status]) => ({ estHours, status })));

test('completion weighs done chapters by their hours, and a started one counts for nothing', () => {
  expect(share([5, 'done'], [5, 'in_progress'], [10, 'not_started'])).toEqual({
    percent: 25,
    doneMinutes: 300,
    totalMinutes: 1200,
  });
  expect(share([2, 'done'], [1, 'not_started']).percent).toBe(67);
  expect(share([0.7, 'done'], [4.9, 'not_started']).percent).toBe(13);
  expect(share().percent).toBe(0);
  expect(share([300, 'done'], [0.5, 'in_progress']).percent).toBe(99);
});

const finishOf = (studyDays, remainingMinutes) =>
  forecastFinish({ studyDays, remainingMinutes, joinedOn: '2027-01-01' }, TODAY).forecast;

test("in a student's first 13 days the pace is over the days since they joined", () => {
  const inFirstDays = (joinedAgo) =>
    forecastFinish(
      { studyDays: [studied(1, 180), studied(0, 180)], remainingMinutes: 1800, joinedOn: addDays(TODAY, -joinedAgo) },
      TODAY,
    );
  expect(inFirstDays(1)).toMatchObject({
    isNew: true,
    forecast: { date: addDays(TODAY, 10) },
    fortnight: { date: addDays(TODAY, 70) },
  });
  expect([inFirstDays(12).isNew, inFirstDays(13).isNew]).toEqual([true, false]);
});

test('14 hours in the last 14 days and 10 left finish in 10 days', () => {
  const days = [studied(14, 600), studied(13, 420), studied(0, 420)];
  expect(finishOf(days, 600)).toEqual({ kind: 'dated', date: '2027-03-20', minutesPerDay: 60 });
  expect(finishOf(days, 601).date).toBe('2027-03-21');
});

test('there is no date without recent study, with nothing left, or past ten years', () => {
  expect(finishOf([], 600).kind).toBe('noData');
  expect(finishOf([studied(14, 600)], 600).kind).toBe('noData');
  expect(finishOf([], 0).kind).toBe('finished');
  expect(finishOf([studied(0, 1)], 1000 * 60 * 60).kind).toBe('distant');
});

test('the finish is the first day on which the pace has covered what is left', () => {
  fc.assert(
    fc.property(fc.integer({ min: 200, max: 12_000 }), fc.integer({ min: 1, max: 50_000 }), (minutes, left) => {
      const days = daysBetween(TODAY, finishOf([studied(3, minutes)], left).date);
      expect(days * minutes).toBeGreaterThanOrEqual(left * 14);
      expect((days - 1) * minutes).toBeLessThan(left * 14);
    }),
  );
});

test('weeks run from Monday to Sunday, and one with no study is 0', () => {
  const days = [studied(23, 5), studied(3, 30), studied(2, 60), studied(0, 15)];
  expect(studyWeeks(days, TODAY)).toEqual([
    { monday: '2027-02-15', minutes: 5 },
    { monday: '2027-02-22', minutes: 0 },
    { monday: '2027-03-01', minutes: 30 },
    { monday: '2027-03-08', minutes: 75 },
  ]);
  expect(studyWeeks(days, '2027-03-14').at(-1).monday).toBe('2027-03-08');
  expect(studyWeeks(days, '2027-03-15').at(-1)).toEqual({ monday: '2027-03-15', minutes: 0 });
});

test('4 to 12 weeks are shown, from the first with any study', () => {
  const lengths = [[], [studied(40, 1)], [studied(79, 1)], [studied(80, 1)]].map(
    (days) => studyWeeks(days, TODAY).length,
  );
  expect(lengths).toEqual([4, 7, 12, 4]);
});

test('a strength is 75% or more and a weakness under 50%, before any rounding', () => {
  const scores = [
    [0, 0],
    [15, 20],
    [149, 200],
    [5, 10],
    [99, 200],
    [0, 5],
    [5, 5],
  ];
  const chapters = scores.map(([correct, total]) => ({ title: `${correct}/${total}`, practice: { correct, total } }));
  const titles = (standing) => chaptersStanding(chapters, standing).map(({ title }) => title);
  expect(titles('strong')).toEqual(['5/5', '15/20']);
  expect(titles('weak')).toEqual(['0/5', '99/200']);
});
