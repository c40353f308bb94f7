import { randomUUID } from 'node:crypto';
import { asPlanned } from '@cma/core/api/plan.ts';
import { minutesOf } from '@cma/core/plan/work.ts';
import { expect, test } from 'vitest';
import { NOON } from '../support/perTest.ts';
import { aPlanner, lines, studyPlanned, tasksOn, withChapters, withStatus } from '../support/planning.ts';
import { allRows } from '../support/tables.ts';

const scores = ({ scoreDays }) =>
  scoreDays.map(({ date, points, streak }) => `${date.slice(8)}: ${points} points, streak ${streak}`);
const hours = ({ studyDays }) => minutesOf(studyDays) / 60;
const THREE_A_DAY = { ...withChapters(12, 3), dailyHours: 3 };

test('W1: a missed task and its copies are listed once and count once', async () => {
  const { first, wait, sync, tick } = await aPlanner(THREE_A_DAY);
  const copies = [first.tasks[0]];
  for (let day = 0; day < 2; day += 1) {
    wait(1);
    copies.unshift(tasksOn(await sync())[0]);
  }
  expect(lines(withStatus(await sync(), 'missed'))).toEqual(['11 study A 180']);
  for (const copy of copies) await tick(copy);
  const after = await sync();
  expect(lines(after.tasks.filter(({ status }) => status !== 'pending'))).toEqual(['12 study A 180']);
  expect([hours(after), scores(after), studyPlanned(after)]).toEqual([3, ['12: 12 points, streak 1'], 720]);
});

test('a replan that changes nothing keeps every id and writes no task, also after a tick', async () => {
  const { server, regenerate, change, tick, first } = await aPlanner({
    catalogSubjectIds: ['paper-5', 'paper-6'],
    subjectsPerDay: 2,
    dailyHours: 4,
    examDate: '2027-09-01',
  });
  await tick(first.tasks[1]);
  const { tasks } = await allRows(server);
  await regenerate();
  await change({ displayName: 'Asha B' });
  expect((await allRows(server)).tasks).toEqual(tasks);
});

test('W3, W4: a task replaced by a replan scores if it is other work, and not if it is the same', async () => {
  const { first, chapters, need, tick, sync, change } = await aPlanner();
  const [timed] = first.tasks;
  const reordered = await need('PUT', `/subjects/${chapters[0].subjectId}/order`, { chapterIds: [chapters[1].id] });
  await change({ dailyHours: 1 });
  const shorter = tasksOn(await sync());
  for (const tasks of [tasksOn(reordered), timed]) await tick(tasks, { at: '2027-03-10T11:00:00Z' });
  await tick(shorter);
  const after = await sync();
  expect([scores(after), hours(after), after.chapters.map(({ status }) => status)]).toEqual([
    ['10: 22 points, streak 1'],
    4,
    ['in_progress', 'in_progress'],
  ]);
});

test('W5: a row that is unticked after an edit stays, and can be ticked again', async () => {
  const { first, chapters, need, tick, untick, sync, server } = await aPlanner();
  const [task] = first.tasks;
  await tick(task);
  await need('PUT', `/subjects/${chapters[0].subjectId}/order`, { chapterIds: [chapters[1].id] });
  await untick(task);
  const after = await sync();
  expect([tasksOn(after), studyPlanned(after)]).toEqual([[{ ...task, planId: after.plan.id }], 360]);
  server.clock.advance(1000);
  await tick(task);
  expect(scores(await sync())).toEqual(['10: 12 points, streak 1']);
});

test('"Done for today" counts the stated part, and the rest comes tomorrow', async () => {
  const { first, tick, sync } = await aPlanner({ ...withChapters(1.5, 3) });
  await tick(first.tasks[0], { minutes: 50 });
  const after = await sync();
  expect(lines(after.tasks).slice(0, 4)).toEqual([
    '10 study A 50',
    '10 study B 10',
    '11 study A 40',
    '11 practice A 20',
  ]);
  expect([after.tasks[0].leftMinutes, after.remainingMinutes, scores(after)]).toEqual([
    40,
    220,
    ['10: 12 points, streak 1'],
  ]);
});

test.each(['in time', 'days late'])(
  'W6: 150 timed minutes of 180 that arrive %s count for their day with no tick',
  async (arrival) => {
    const { first, logSession, wait, sync } = await aPlanner(THREE_A_DAY);
    const log = () => logSession(first.tasks[0], 150, { startedAt: NOON });
    if (arrival === 'in time') await log();
    expect(scores(await sync())).toEqual([]);
    wait(arrival === 'in time' ? 1 : 3);
    await sync();
    if (arrival !== 'in time') await log();
    const after = await sync();
    expect([lines(withStatus(after, 'done')), scores(after), hours(after), studyPlanned(after)]).toEqual([
      ['10 study A 150'],
      ['10: 12 points, streak 1'],
      2.5,
      750,
    ]);
    expect(after.plan.reason === 'missed_day').toBe(arrival !== 'in time');
  },
);

test('W6: a task timed across midnight counts for the day on which it began', async () => {
  const { server, first, logSession, tick, sync } = await aPlanner();
  server.clock.set('2027-03-11T01:10:00Z');
  await sync();
  await tick(first.tasks[0]);
  await logSession(first.tasks[0], 50, { startedAt: '2027-03-10T23:00:00Z' });
  const after = await sync();
  expect([scores(after), hours(after)]).toEqual([['10: 12 points, streak 1'], 2]);
});

test('W9: raising a finished chapter a minute at a time earns nothing more', async () => {
  const { chapters, need, doToday, sync } = await aPlanner({ ...withChapters(0.5), dailyHours: 14 });
  for (let minutes = 30; minutes <= 40; minutes += 1) {
    await need('PATCH', `/chapters/${chapters[0].id}`, { estHours: minutes / 60 });
    await doToday();
  }
  expect(scores(await sync())).toEqual(['10: 32 points, streak 1']);
});

test('W10: a day cut short by a change of zone breaks no streak and is not missed', async () => {
  const { server, doToday, wait, change, sync } = await aPlanner({ ...withChapters(40), tz: 'Asia/Kolkata' });
  await doToday();
  server.clock.set('2027-03-11T11:00:00Z');
  for (const tz of ['Pacific/Auckland', 'Asia/Kolkata']) await change({ tz });
  const after = await sync();
  expect([after.today, after.streak, withStatus(after, 'missed'), studyPlanned(after)]).toEqual([
    '2027-03-12',
    1,
    [],
    38 * 60,
  ]);
  wait(1);
  await doToday();
  expect((await sync()).streak).toBe(2);
});

test('W11: a paper that is removed and added again has its progress back', async () => {
  const { chapters, need, doToday, openTest, finish, sync } = await aPlanner({
    catalogSubjectIds: ['paper-8'],
    doneChapterIds: ['paper-8-2'],
    subjects: [],
  });
  await doToday();
  await finish((await openTest()).id);
  const before = await sync();
  expect(before.chapters.slice(0, 3).map(({ status }) => status)).toEqual(['in_progress', 'done', 'not_started']);
  await need('DELETE', `/subjects/${chapters[0].subjectId}`);
  const after = await need('POST', '/subjects', { id: randomUUID(), catalogSubjectIds: ['paper-8'] });
  expect([after.chapters, lines(after.tasks).slice(0, 20)]).toEqual([
    before.chapters,
    lines(before.tasks).slice(0, 20),
  ]);
});

test('W13: a second subject of one name is refused', async () => {
  const { ask } = await aPlanner();
  const { body } = await ask('POST', '/subjects', {
    id: randomUUID(),
    subjects: [{ ...withChapters(1).subjects[0], title: ' COSTING' }],
  });
  expect(body.error.message).toBe('You already have a subject of this name: COSTING');
});

test('"Study ahead" moves one task into today, where an edit leaves it, and it cannot be missed', async () => {
  const { first, need, doToday, regenerate, wait, sync } = await aPlanner();
  await doToday();
  for (const path of Array(2).fill(`/tasks/${first.tasks[1].id}/ahead`)) await need('POST', path);
  expect(lines((await regenerate()).tasks).slice(0, 3)).toEqual([
    '10 study A 120',
    '10 study A 60',
    '11 practice A 20',
  ]);
  wait(1);
  const after = await sync();
  expect([lines(after.tasks).slice(0, 2), after.plan.reason]).toEqual([['10 study A 120', '11 study A 60'], 'manual']);
});

test('replans cannot grow the rows without bound, and a tick that describes a forgotten task still counts', async () => {
  const { server, first, chapters, need, sync, now } = await aPlanner({
    subjects: [{ title: 'Costing', chapters: Array(600).fill({ title: 'A', estHours: 1 }) }],
    dailyHours: 14,
    examDate: '2027-05-20',
  });
  for (let edit = 1; edit <= 40; edit += 1) {
    server.clock.advance(1000);
    await need('PATCH', `/chapters/${chapters[0].id}`, { estHours: 1 + ((edit * 14.3) % 59) });
  }
  const rows = await server.context.db.selectFrom('tasks').select(['id', 'status']).execute();
  const [task] = first.tasks;
  expect([rows.filter(({ status }) => status === 'superseded').length, rows.some(({ id }) => id === task.id)]).toEqual([
    3000,
    false,
  ]);

  const described = [{ ...asPlanned(task), date: '2027-03-09' }, asPlanned(task)];
  const outcomes = [];
  for (const each of described)
    outcomes.push(
      (
        await need('POST', '/tasks/completions', {
          completions: [{ taskId: task.id, task: each, done: true, at: now() }],
        })
      ).outcomes[0].outcome,
    );
  expect([outcomes, hours(await sync())]).toEqual([['unknown', 'applied'], 1]);
});
