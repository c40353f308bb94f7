import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, daysBetween } from '../../src/calendar/day.ts';
import { groupBy } from '../../src/groupBy.ts';
import { withinBreakLimits } from '../../src/plan/breaks.ts';
import { workOwed } from '../../src/plan/chapter.ts';
import { inOrder } from '../../src/plan/order.ts';
import { schedule } from '../../src/plan/schedule.ts';
import { coverOf, minutesOf } from '../../src/plan/work.ts';
import { aChapter, aFreshStart, scored, span } from './support.ts';

/** A Sunday. */
const TODAY = '2028-02-20';
const plan = (chapters, daysToExam = 30, { dailyMinutes = 120, ...changes } = {}) =>
  schedule({ ...aFreshStart(TODAY, addDays(TODAY, daysToExam), dailyMinutes), chapters, ...changes });
const practice = (id) => span(id, 0, 20, { type: 'practice' });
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
    aChapter('begun', 60, { studiedMinutes: 30 }),
  ];
  const settled = [span('ticked', 0, 90), span('begun', 20, 30), practice('begun')];
  const owed = work(plan(chapters, 30, { settled }));
  expect(lines(owed)).toEqual(['0 practice ticked 20', '0 study begun 20', '0 study begun 10']);
  expect(owed.map(({ fromMinute }) => fromMinute)).toEqual([0, 0, 50]);
});

test('what does not fit goes after the exam, with the hours that would fit', () => {
  const short = plan([aChapter('a', 300)], 9);
  expect(lines(work(short))).toEqual(['0 study a 120', '1 study a 120', '10 study a 60', '10 practice a 20']);
  expect(short).toMatchObject({ shortfallMinutes: 80, dailyMinutesToFit: 180 });
  expect(plan([aChapter('a', 3600)], 9)).toMatchObject({ shortfallMinutes: 3380, dailyMinutesToFit: null });
  expect(plan([aChapter('a', 220)], 9)).toMatchObject({ shortfallMinutes: 0, dailyMinutesToFit: null });
});

test('W7: once the last week has begun, study takes what revision leaves and at least half of each day', () => {
  const late = plan([aChapter('a'), aChapter('b')], 7);
  expect(lines(revision(late))).toEqual([0, 1, 2, 3, 4, 5, 6].map((day) => `${day} revise a 60`));
  expect([lines(work(late))[0], late.shortfallMinutes]).toEqual(['0 study a 60', 0]);
  expect(lines(plan([aChapter('a', 3000)], 7, { dailyMinutes: 300 }).tasks).slice(0, 2)).toEqual([
    '0 study a 240',
    '0 revise a 60',
  ]);
  const studied = ['x', 'y', 'z'].map((id) => aChapter(id, 60, { doneByHandAt: 'then' }));
  expect(lines(plan([...studied, aChapter('a', 3000)], 7, { dailyMinutes: 180 }).tasks).slice(0, 3)).toEqual([
    '0 study a 90',
    '0 revise x 60',
    '0 revise y 30',
  ]);
});

test('each weekday has its own hours, and a shortfall can be met by lengthening the days that have some', () => {
  const weekMinutes = [120, 0, 120, 120, 120, 480, 480];
  const short = plan([aChapter('a', 900)], 11, { weekMinutes });
  expect(lines(work(short)).slice(0, 3)).toEqual(['0 study a 480', '1 study a 120', '3 study a 120']);
  expect(short).toMatchObject({ shortfallMinutes: 200, dailyMinutesToFit: 240, extraMinutesToFit: 90 });
});

test('with two subjects a day every paper starts at once, and a shortfall falls on all alike', () => {
  const chapters = [1200, 1200, 2400, 600].map((minutes, index) =>
    aChapter('abcd'[index], minutes, { subjectId: index }),
  );
  const inTime = work(plan(chapters, 27, { subjectsPerDay: 2 })).filter(({ date }) => date < addDays(TODAY, 27));
  expect(lines(inTime).slice(0, 4)).toEqual(['0 study a 60', '0 study b 60', '1 study c 60', '1 study d 60']);
  for (const { id, estMinutes } of chapters) {
    expect(
      Math.abs(minutesOf(inTime.filter(({ chapterId }) => chapterId === id)) - (estMinutes * 2400) / 5400),
    ).toBeLessThan(60);
  }
  expect(lines(plan(chapters, 27, { subjectsPerDay: 3, dailyMinutes: 60 }).tasks).slice(0, 2)).toEqual([
    '0 study a 60',
    '1 study b 60',
  ]);
});

test('spare days hold a third and then a sixth of each chapter, weakest first, evenly, and shrink to fit', () => {
  const chapters = [
    aChapter('strong', 720, { doneByHandAt: 'then', ...scored(90) }),
    aChapter('weak', 360, { doneByHandAt: 'then', ...scored(20) }),
  ];
  const spare = (days) => lines(plan(chapters, days + 7).tasks.filter(({ date }) => date < addDays(TODAY, days)));
  const order = ['weak', 'weak', 'strong', 'strong', 'strong', 'strong', 'weak', 'strong', 'strong'];
  expect(spare(9)).toEqual(order.map((id, day) => `${day} revise ${id} 60`));
  expect(spare(1)).toEqual(['0 revise weak 40', '0 revise strong 80']);
});

test('revision starts with the weakest, and a replan carries on from those revised', () => {
  const done = { doneByHandAt: 'then' };
  const chapters = [
    aChapter('strong', 60, { ...done, ...scored(90) }),
    aChapter('untested', 60, done),
    aChapter('weak', 60, { ...done, ...scored(20) }),
  ];
  const whole = lines(revision(plan(chapters, 7)));
  expect(whole.slice(0, 4)).toEqual([
    '0 revise weak 60',
    '0 revise untested 60',
    '1 revise strong 60',
    '1 revise weak 60',
  ]);
  const revised = plan(chapters, 7).tasks.slice(0, 1);
  const resumed = plan(chapters, 7, { settled: revised, begunToday: revised });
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
    halfHours: fc.array(fc.nat(28), { minLength: 7, maxLength: 7 }).filter((week) => week.some(Boolean)),
    subjectsPerDay: fc.integer({ min: 1, max: 3 }),
    doneToday: fc.oneof(fc.constant(0), fc.nat(300)),
    chapters: fc.array(
      fc.record({
        estMinutes: fc.integer({ min: 30, max: 3600 }),
        studiedMinutes: fc.oneof(fc.constant(0), fc.nat(3600)),
        subjectId: fc.constantFrom('law', 'tax', 'costing', 'audit'),
        practisedMinutes: fc.constantFrom(0, 0, 0, 20),
        doneByHandAt: fc.constantFrom(null, null, null, 'then'),
      }),
      { maxLength: 25 },
    ),
  })
  .map(({ days, halfHours, subjectsPerDay, doneToday, chapters }) => ({
    ...aFreshStart(TODAY, addDays(TODAY, days), 0),
    weekMinutes: halfHours.map((count) => 30 * count),
    subjectsPerDay,
    begunToday: doneToday ? [span('deleted', 0, doneToday)] : [],
    settled: chapters.flatMap(({ studiedMinutes, practisedMinutes }, index) => [
      span(`c${index}`, 0, studiedMinutes),
      { ...practice(`c${index}`), minutes: practisedMinutes },
    ]),
    chapters: chapters.map((chapter, index) => aChapter(`c${index}`, 0, chapter)),
  }));
const always = (check) =>
  fc.assert(
    fc.property(anyInput, (input) => void check(input, schedule(input))),
    { seed: 4, numRuns: 400 },
  );

test('no day is over its hours, and each kind of task keeps to its days', () => {
  always(({ examDate, weekMinutes, begunToday }, result) => {
    const { tasks } = result;
    for (const [date, day] of groupBy(tasks, (task) => task.date)) {
      const hours = weekMinutes[(new Date(date).getUTCDay() + 6) % 7];
      expect(minutesOf(date === TODAY ? [...day, ...begunToday] : day) <= hours, date).toBe(true);
    }
    const studyEnds = work(result).at(-1)?.date ?? '';
    const misplaced = tasks.filter(({ date, type, minutes }) => {
      const toExam = daysBetween(date, examDate);
      if (date < TODAY || toExam === 0 || minutes < 1 || (type === 'practice' && minutes !== 20)) return true;
      if (toExam > 0 && toExam <= 7)
        return type === 'revise' ? minutes < 20 || minutes > 60 : daysBetween(TODAY, examDate) > 7;
      return type === 'revise' && (minutes < 20 || date <= studyEnds);
    });
    expect(misplaced).toEqual([]);
  });
});

test('every remaining minute is planned once and in order, or counted as past the cut-off', () => {
  always((input) => {
    const { chapters, examDate } = input;
    const result = schedule({ ...input, subjectsPerDay: 1 });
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
    const isCutShort = result.tasks.at(-1)?.date > addDays(examDate, 365 - 7);
    if (isCutShort) expect(planned.slice(0, -1)).toEqual(owed.slice(0, planned.length - 1));
    else expect(planned).toEqual(owed);
    const inTime = minutesOf(work(result).filter(({ date }) => date < examDate));
    expect(inTime + result.shortfallMinutes).toBe(minutesOf(owed));
  });
});

test('no work is planned twice or after it is done, and none is lost however many subjects share a day', () => {
  always(({ settled, chapters, examDate }, result) => {
    const covered = coverOf(settled);
    const owed = minutesOf(chapters.flatMap((chapter) => workOwed(chapter, covered)));
    expect(result.tasks.filter((task) => [covered.minutesIn(task), covered.add(task)][0] > 0)).toEqual([]);
    expect(minutesOf(work(result).filter(({ date }) => date < examDate)) + result.shortfallMinutes).toBe(owed);
  });
});

test("doing a day's first study task and planning again leaves the rest of the study as it was", () => {
  always((input, result) => {
    const [first, ...rest] = work(result);
    if (first?.date !== TODAY || input.begunToday.length > 0 || daysBetween(TODAY, input.examDate) <= 7) return;
    expect(lines(work(schedule({ ...input, settled: [...input.settled, first], begunToday: [first] })))).toEqual(
      lines(rest),
    );
  });
});

test('the hours that would fit are the fewest that do', () => {
  always((input, { shortfallMinutes, dailyMinutesToFit }) => {
    const fits = (dailyMinutes) =>
      schedule({ ...input, weekMinutes: Array(7).fill(dailyMinutes) }).shortfallMinutes === 0;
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
