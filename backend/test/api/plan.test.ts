import { expect, test } from 'vitest';
import { outcome } from '../support/http.ts';
import { aSecondInstance, aServerWithModel, eventually } from '../support/perTest.ts';
import { aPlanner, lines, studyPlanned, tasksOn, withChapters, withStatus } from '../support/planning.ts';

test('Acceptance 1: onboarding builds a plan, and syncing again leaves it', async () => {
  const { first, sync } = await aPlanner();
  expect(lines(first.tasks).slice(0, 7)).toEqual([
    '10 study A 120',
    '11 study A 60',
    '11 practice A 20',
    '11 study B 40',
    '12 study B 120',
    '13 study B 20',
    '13 practice B 20',
  ]);
  expect(first.plan).toMatchObject({ reason: 'initial', breakEveryMin: 50, breakMin: 10, shortfallMinutes: 0 });
  expect(first.remainingMinutes).toBe(360);
  expect(await sync()).toEqual(first);
});

test('an account with no plan gets one on sync', async () => {
  const { server, first, sync } = await aPlanner();
  for (const table of ['plans', 'tasks']) await server.context.db.deleteFrom(table).execute();
  expect(lines((await sync()).tasks)).toEqual(lines(first.tasks));
});

test('a shortfall comes with the hours that would fit', async () => {
  const { first, change, sync } = await aPlanner({ examDate: '2027-03-19' });
  expect(first.plan).toMatchObject({ shortfallMinutes: 160, hoursToFit: 3.5 });
  await change({ dailyHours: 3.5 });
  expect((await sync()).plan).toMatchObject({ reason: 'settings', shortfallMinutes: 0, hoursToFit: null });
});

test('R1: a missed day plans only the part of a chapter that is not done', async () => {
  const { doToday, wait, sync } = await aPlanner(withChapters(6));
  for (const days of [1, 2]) {
    await doToday();
    wait(days);
  }
  const after = await sync();
  expect([studyPlanned(after), after.remainingMinutes, after.chapters[0].status]).toEqual([120, 120, 'in_progress']);
  expect(lines(withStatus(after, 'missed'))).toEqual(['12 study A 120']);
  expect(after).toMatchObject({ streak: 0, plan: { reason: 'missed_day', generatedOn: '2027-03-13' } });
});

test('R2: five missed days give one replan, also from two instances at once', async () => {
  const { server, on, wait, sync } = await aPlanner(withChapters(10, 10));
  const other = on(await aSecondInstance(server));
  wait(5);
  const [after, ...others] = await Promise.all([sync(), other.sync(), sync(), other.sync()]);
  expect(others).toEqual([after, after, after]);
  expect([withStatus(after, 'missed').length, studyPlanned(after)]).toEqual([5, 1200]);
  const totals = after.tasks.map(({ date }) => tasksOn(after, date).reduce((sum, { minutes }) => sum + minutes, 0));
  expect(Math.max(...totals)).toBe(120);
});

test('R3: regenerating adds nothing to a day that is done', async () => {
  const { first, doToday, regenerate } = await aPlanner();
  await doToday();
  const after = await regenerate();
  expect(tasksOn(after)).toMatchObject([{ id: first.tasks[0].id, status: 'done' }]);
  expect([after.plan.reason, lines(after.tasks)]).toEqual(['manual', lines(first.tasks)]);
});

test('a day with nothing planned offers one revise task, which keeps the streak and is never missed', async () => {
  const { first, doToday, wait, sync } = await aPlanner(withChapters(1));
  await doToday();
  wait(1);
  expect(lines(tasksOn(await sync()))).toEqual(['11 revise A 20']);
  await doToday();
  expect(lines(tasksOn(await sync()))).toEqual(['11 revise A 20']);
  wait(1);
  expect((await sync()).streak).toBe(2);
  wait(1);
  const after = await sync();
  expect([tasksOn(after, '2027-03-12'), after.plan]).toEqual([[], first.plan]);
});

test('exam day is free, and after it replanning waits for a new date', async () => {
  const { ask, need, chapters, change, wait, sync } = await aPlanner({ examDate: '2027-03-17' });
  wait(7);
  const examDay = await sync();
  expect(tasksOn(examDay)).toEqual([]);
  wait(2);
  expect(outcome(await ask('POST', '/plan/regenerate'))).toBe('409 exam_passed');
  await change({ examDate: '2027-03-17', dailyHours: 3 });
  const passed = await need('PATCH', `/chapters/${chapters[1].id}`, { done: true });
  expect(passed.plan).toEqual(examDay.plan);
  expect(passed.tasks.filter(({ date }) => date > '2027-03-17')).toEqual([]);

  await change({ examDate: '2027-06-15', level: 'final' });
  expect(lines(tasksOn(await sync()))).toEqual(['19 study A 180']);
});

const advice = (changes = {}) =>
  JSON.stringify({ breakEveryMin: 40, breakMin: 30, difficulties: [{ chapter: 2, difficulty: 5 }], ...changes });

test('the model sets the breaks, within limits, and rates only chapters that have no difficulty', async () => {
  const { server, model } = await aServerWithModel();
  const difficulties = [
    { chapter: 1, difficulty: 9 },
    { chapter: 2, difficulty: 5 },
    { chapter: 3, difficulty: 4 },
  ];
  model.advice.turn = { reply: `<think>{so}</think>\`\`\`json\n${advice({ difficulties })}\n\`\`\`` };
  const { subjects } = withChapters(1, 1, 1);
  subjects[0].chapters[0].difficulty = 1;
  const { regenerate, sync, change } = await aPlanner({ subjects }, server);
  expect(JSON.stringify(model.advice.lastRequest)).not.toContain('correctIndex');
  // On a busy machine the advice may come after the first plan.
  await eventually(async () => (await sync()).chapters.map(({ difficulty }) => difficulty)).toEqual([1, 3, 5]);
  expect((await regenerate()).plan).toMatchObject({ breakEveryMin: 40, breakMin: 20 });
  expect(model.advice.calls).toBe(1);

  model.advice.turn = { reply: advice({ difficulties: [{ chapter: 1, difficulty: 2 }] }) };
  await change({ orderMode: 'hardest' });
  await eventually(async () => (await sync()).chapters.map(({ title, difficulty }) => title + difficulty)).toEqual([
    'C5',
    'B2',
    'A1',
  ]);
  expect(tasksOn(await regenerate())[0].chapterTitle).toBe('C');
  expect(model.advice.calls).toBe(2);
});

test.each(['failing', 'malformed', 'dropping', 'stalling'])('a %s model leaves the default breaks', async (turn) => {
  const { server, model } = await aServerWithModel();
  model.advice.turn = turn;
  expect((await aPlanner({}, server)).first.plan).toMatchObject({ breakEveryMin: 50, breakMin: 10 });
});

test('late advice applies at the next replan', async () => {
  const { server, model } = await aServerWithModel();
  model.advice.turn = { reply: advice(), overMs: 6000 };
  const { first, sync, regenerate } = await aPlanner({ orderMode: 'hardest' }, server);
  expect([first.plan.breakEveryMin, first.tasks[0].chapterTitle]).toEqual([50, 'A']);
  await eventually(async () => (await sync()).chapters[0].title).toBe('B');
  expect((await sync()).tasks).toEqual(first.tasks);
  model.advice.turn = 'failing';
  const after = await regenerate();
  expect([after.plan.breakEveryMin, after.tasks[0].chapterTitle]).toEqual([40, 'B']);
});
