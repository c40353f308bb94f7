import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, daysBetween } from '../../src/calendar/day.ts';
import { withinBreakLimits } from '../../src/plan/breaks.ts';
import { inOrder } from '../../src/plan/order.ts';
import { minutesOf } from '../../src/plan/packing.ts';
import { schedule } from '../../src/plan/schedule.ts';
import { aChapter, scored } from './support.ts';

const TODAY = '2028-02-20';
const plan = (chapters, daysToExam = 30, changes = {}) =>
  schedule({
    today: TODAY,
    examDate: addDays(TODAY, daysToExam),
    dailyMinutes: 120,
    chapters,
    doneToday: 0,
    revised: [],
    ...changes,
  });
/** Each task as `days from today, type, chapter, minutes`. */
const lines = (tasks) =>
  tasks.map((task) => `${daysBetween(TODAY, task.date)} ${task.type} ${task.chapterId} ${task.minutes}`);
const work = ({ tasks }) => tasks.filter(({ type }) => type !== 'revise');
const revision = ({ tasks }) => tasks.filter(({ type }) => type === 'revise');

test('a chapter is split over days, and its practice follows whole', () => {
  expect(lines(work(plan([aChapter('a', 230), aChapter('b', 30)])))).toEqual([
    '0 study a 120',
    '1 study a 110',
    '2 practice a 20',
    '2 study b 30',
    '2 practice b 20',
  ]);
});

test('ticks shorten a chapter and leave its practice owed, and marking it by hand leaves nothing', () => {
  const chapters = [
    aChapter('ticked', 60, { studiedMinutes: 90 }),
    aChapter('byHand', 60, { doneByHandAt: 'then' }),
    aChapter('begun', 60, { studiedMinutes: 45, practisedMinutes: 20 }),
  ];
  expect(lines(work(plan(chapters)))).toEqual(['0 practice ticked 20', '0 study begun 15']);
});

test('what does not fit goes after the exam, with the hours that would fit', () => {
  const short = plan([aChapter('a', 300)], 9);
  expect(lines(work(short))).toEqual(['0 study a 120', '1 study a 120', '10 study a 60', '10 practice a 20']);
  expect(short).toMatchObject({ shortfallMinutes: 80, dailyMinutesToFit: 180 });
  expect(plan([aChapter('a', 3600)], 9)).toMatchObject({ shortfallMinutes: 3380, dailyMinutesToFit: null });
  expect(plan([aChapter('a', 220)], 9)).toMatchObject({ shortfallMinutes: 0, dailyMinutesToFit: null });
});

test('with the exam a week away, the week revises the first chapter and all else is shortfall', () => {
  const late = plan([aChapter('a'), aChapter('b')], 7);
  expect(lines(revision(late))).toEqual([0, 1, 2, 3, 4, 5, 6].map((day) => `${day} revise a 60`));
  expect(late).toMatchObject({ shortfallMinutes: 400, dailyMinutesToFit: null });
});

test('revision starts with the weakest, and a replan carries on from those revised', () => {
  const done = { doneByHandAt: 'then' };
  const chapters = [
    aChapter('strong', 60, { ...done, ...scored(90) }),
    aChapter('untested', 60, done),
    aChapter('weak', 60, { ...done, ...scored(20) }),
    aChapter('unread'),
  ];
  const whole = lines(revision(plan(chapters, 7)));
  expect(whole.slice(0, 4)).toEqual([
    '0 revise weak 60',
    '0 revise untested 60',
    '1 revise strong 60',
    '1 revise weak 60',
  ]);
  const resumed = plan(chapters, 7, { doneToday: 60, revised: [{ chapterId: 'weak', date: TODAY }] });
  expect(lines(revision(resumed))).toEqual(whole.slice(1));
});

test('tasks stop a year past the exam, and the shortfall stays exact', () => {
  const chapters = Array.from({ length: 1000 }, (_, index) => aChapter(`c${index}`, 3600));
  const { tasks, shortfallMinutes } = plan(chapters, 8, { dailyMinutes: 30 });
  expect([tasks.at(-1).date, shortfallMinutes]).toEqual([addDays(TODAY, 8 + 365), 3_620_000 - 30]);
});

const anyInput = fc
  .record({
    days: fc.integer({ min: 0, max: 90 }),
    halfHours: fc.integer({ min: 1, max: 28 }),
    doneToday: fc.oneof(fc.constant(0), fc.nat(300)),
    chapters: fc.array(
      fc.record({
        estMinutes: fc.integer({ min: 30, max: 3600 }),
        studiedMinutes: fc.oneof(fc.constant(0), fc.nat(3600)),
        practisedMinutes: fc.constantFrom(0, 0, 0, 20),
        doneByHandAt: fc.constantFrom(null, null, null, 'then'),
      }),
      { maxLength: 25 },
    ),
  })
  .map(({ days, halfHours, doneToday, chapters }) => ({
    today: TODAY,
    examDate: addDays(TODAY, days),
    dailyMinutes: 30 * halfHours,
    doneToday,
    revised: [],
    chapters: chapters.map((chapter, index) => aChapter(`c${index}`, 0, chapter)),
  }));
const always = (check) =>
  fc.assert(
    fc.property(anyInput, (input) => void check(input, schedule(input))),
    { seed: 4, numRuns: 400 },
  );

test('no day is over its hours, and each kind of task keeps to its days', () => {
  always(({ examDate, dailyMinutes, doneToday }, { tasks }) => {
    const used = new Map([[TODAY, Math.min(doneToday, dailyMinutes)]]);
    for (const { date, minutes } of tasks) used.set(date, (used.get(date) ?? 0) + minutes);
    expect(Math.max(...used.values())).toBeLessThanOrEqual(dailyMinutes);
    const misplaced = tasks.filter(({ date, type, minutes }) => {
      const toExam = daysBetween(date, examDate);
      if (date < TODAY || toExam === 0 || minutes < 1) return true;
      if (toExam > 0 && toExam <= 7) return type !== 'revise' || minutes < 20 || minutes > 60;
      return type === 'revise' || (type === 'practice' && minutes !== 20);
    });
    expect(misplaced).toEqual([]);
  });
});

test('every remaining minute is planned once and in order, or counted as past the cut-off', () => {
  always(({ chapters, examDate }, result) => {
    const owed = chapters
      .filter(({ doneByHandAt }) => !doneByHandAt)
      .flatMap(({ id, estMinutes, studiedMinutes, practisedMinutes }) => [
        { key: `study ${id}`, minutes: estMinutes - studiedMinutes },
        { key: `practice ${id}`, minutes: 20 - practisedMinutes },
      ])
      .filter(({ minutes }) => minutes > 0);
    const planned = [];
    for (const { type, chapterId, minutes } of work(result)) {
      if (planned.at(-1)?.key === `${type} ${chapterId}`) planned.at(-1).minutes += minutes;
      else planned.push({ key: `${type} ${chapterId}`, minutes });
    }
    const isCutShort = result.tasks.at(-1)?.date === addDays(examDate, 365);
    if (isCutShort) expect(planned.slice(0, -1)).toEqual(owed.slice(0, planned.length - 1));
    else expect(planned).toEqual(owed);
    const inTime = minutesOf(work(result).filter(({ date }) => date < examDate));
    expect(inTime + result.shortfallMinutes).toBe(minutesOf(owed));
  });
});

test('the hours that would fit are the fewest that do', () => {
  always((input, { shortfallMinutes, dailyMinutesToFit }) => {
    const fits = (dailyMinutes) => schedule({ ...input, dailyMinutes }).shortfallMinutes === 0;
    if (shortfallMinutes === 0) expect(dailyMinutesToFit).toBeNull();
    else if (dailyMinutesToFit === null) expect(fits(14 * 60)).toBe(false);
    else expect([fits(dailyMinutesToFit - 30), fits(dailyMinutesToFit)]).toEqual([false, true]);
  });
});

test('the same input gives the same plan, and is left as it was', () => {
  always((input, result) => {
    const copy = JSON.stringify(input);
    expect(JSON.stringify(schedule(input))).toBe(JSON.stringify(result));
    expect(JSON.stringify(input)).toBe(copy);
  });
});

test('the three orders', () => {
  const law = { subjectId: 'law' };
  const syllabus = {
    subjects: [{ id: 'costing' }, { id: 'empty' }, { id: 'law' }],
    chapters: [
      aChapter('easy', 60, { difficulty: 1, ...scored(0) }),
      aChapter('unrated'),
      aChapter('perfect', 60, { difficulty: 3, ...scored(100) }),
      aChapter('weak', 60, { ...law, difficulty: 3, ...scored(40) }),
      aChapter('hard', 60, { ...law, difficulty: 5 }),
    ],
  };
  const order = (mode) =>
    Object.values(inOrder(syllabus, mode, ['law', 'gone', 'perfect', 'hard', 'perfect'])).map((list) =>
      list.map(({ id }) => id).join(' '),
    );
  expect(order('hardest')).toEqual(['law costing empty', 'hard weak perfect unrated easy']);
  expect(order('custom')).toEqual(['law costing empty', 'hard weak perfect easy unrated']);
  expect(order('syllabus')).toEqual(['costing empty law', 'easy unrated perfect weak hard']);
});

test('breaks are held within their limits', () => {
  expect(withinBreakLimits({ breakEveryMin: 600, breakMin: 0 })).toEqual({ breakEveryMin: 90, breakMin: 5 });
  expect(withinBreakLimits({ breakEveryMin: 44.6, breakMin: 45 })).toEqual({ breakEveryMin: 45, breakMin: 20 });
});
