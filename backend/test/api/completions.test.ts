import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { runDailyJob } from '../../src/jobs/daily.ts';
import { aSecondInstance, aServer, NOON } from '../support/perTest.ts';
import { aPlanner, lines, studyPlanned, tasksOn, withChapters, withStatus } from '../support/planning.ts';

const scores = ({ scoreDays }) => scoreDays.map(({ points, streak }) => [points, streak]);

test('a tick scores and leaves the plan alone, and an untick takes it all back', async () => {
  const { first, tick, untick, sync, need } = await aPlanner();
  const [task, ...rest] = first.tasks;
  expect([await tick(task), await tick(task)]).toEqual([['applied'], ['applied']]);
  expect(await sync()).toMatchObject({
    plan: first.plan,
    tasks: [{ ...task, status: 'done', doneAt: NOON, doneOn: '2027-03-10' }, ...rest],
    scoreDays: [{ points: 12, streak: 1 }],
    studyDays: [{ date: '2027-03-10', minutes: 120 }],
    remainingMinutes: 240,
  });
  expect((await need('GET', '/leaderboard?scope=global')).me).toMatchObject({ points: 12, streak: 1 });
  await untick(task);
  expect(await tick(task, { at: NOON })).toEqual(['outdated']);
  expect(await sync()).toEqual(first);
});

test("tomorrow's task and another student's cannot be ticked, and do not stop the rest", async () => {
  const { server, first, tick } = await aPlanner();
  const other = await aPlanner({}, server);
  const tasks = [first.tasks[1], other.first.tasks[0], { id: randomUUID() }, first.tasks[0]];
  expect(await tick(tasks)).toEqual(['future', 'unknown', 'unknown', 'applied']);
  expect(await tick([])).toEqual([]);
  expect(await other.sync()).toEqual(other.first);
});

test.each([
  ['0000-01-01T00:00:00+05:30', '2027-03-09T18:30:00.000Z'],
  ['9999-12-31T23:59:59-12:00', NOON],
  ['2027-03-10T09:00:00+05:30', '2027-03-10T03:30:00.000Z'],
])('a tick at %s is held to %s', async (at, doneAt) => {
  const { first, tick, untick, sync } = await aPlanner({ tz: 'Asia/Kolkata' });
  await tick(first.tasks[0], { at });
  expect((await sync()).tasks[0]).toMatchObject({ doneAt, doneOn: '2027-03-10' });
  expect(await untick(first.tasks[0])).toEqual(['applied']);
});

test('S2: a tick made offline beats the missed mark', async () => {
  const { server, first, tick, wait, sync } = await aPlanner();
  wait(1);
  await runDailyJob(server.context);
  expect((await sync()).tasks[0].status).toBe('missed');
  await tick(first.tasks[0], { at: NOON });
  const after = await sync();
  expect([after.tasks[0].status, scores(after), after.streak]).toEqual(['done', [[10 + 2, 1]], 1]);
  expect(lines(after.tasks)).toEqual(lines(first.tasks));
  expect(after.plan.reason).not.toBe('missed_day');
});

test('days worked offline from an old plan leave nothing missed', async () => {
  const { server, first, tick, wait, sync } = await aPlanner();
  for (let day = 0; day < 3; day += 1) {
    wait(1);
    await runDailyJob(server.context);
  }
  for (const task of first.tasks.slice(0, 5)) await tick(task, { at: `${task.date}T20:00:00Z` });
  const after = await sync();
  expect([lines(after.tasks), after.streak, after.plan.reason]).toEqual([lines(first.tasks), 3, 'manual']);
});

test('a missed task done late scores 4 on that day and leaves the plan, until it is unticked', async () => {
  const { first, tick, untick, wait, sync } = await aPlanner();
  wait(2);
  await sync();
  await tick(first.tasks[0]);
  const late = await sync();
  expect([late.scoreDays, studyPlanned(late)]).toEqual([[{ date: '2027-03-12', points: 4 + 2, streak: 1 }], 240]);
  expect(late.plan.reason).toBe('missed_day');
  await untick(first.tasks[0]);
  const undone = await sync();
  expect([undone.tasks[0].status, undone.scoreDays, studyPlanned(undone)]).toEqual(['missed', [], 360]);
});

test('a task and its replacement count once, in points, hours and the plan', async () => {
  const { first, tick, untick, wait, logSession, sync } = await aPlanner();
  wait(1);
  const [original, replacement] = [first.tasks[0], tasksOn(await sync())[0]];
  await logSession(original, 50);
  await tick(replacement);
  await tick(original);
  const once = { scoreDays: [{ points: 12 }], studyDays: [{ minutes: 120 }], remainingMinutes: 240 };
  expect(await sync()).toMatchObject(once);
  await untick(replacement);
  expect(await sync()).toMatchObject({ ...once, scoreDays: [{ points: 4 + 2 }] });
  await untick(original);
  const undone = await sync();
  expect([lines(tasksOn(undone)), undone.remainingMinutes]).toEqual([['11 study A 120'], 360]);
});

test('regenerating cannot multiply the offered task', async () => {
  const { doToday, wait, regenerate, tick, sync } = await aPlanner(withChapters(1));
  await doToday();
  wait(1);
  await tick([...tasksOn(await regenerate()), ...tasksOn(await regenerate())]);
  expect(scores(await sync()).at(-1)).toEqual([10 + 4, 2]);
});

test('a session is stored once, and one for an unknown task still counts', async () => {
  const { server, first, logSession, sync } = await aPlanner();
  const other = await aPlanner({}, server);
  const id = randomUUID();
  await Promise.all([1, 2, 3].map(() => logSession(first.tasks[0], 50, { id })));
  await other.logSession(first.tasks[0], 25, { id, startedAt: '2099-01-01T00:00:00Z' });
  await other.logSession(null, 25, { startedAt: '0000-01-01T00:00:00+14:00' });
  expect(await sync()).toMatchObject({
    sessions: [{ id, taskId: first.tasks[0].id }],
    studyDays: [{ minutes: 50 }],
    streak: 0,
  });
  expect((await other.sync()).sessions).toEqual([{ id, taskId: null, work: null, startedAt: NOON, minutes: 25 }]);
});

const PRACTISABLE = { subjects: [{ title: 'Costing', chapters: [{ title: 'Marginal costing', estHours: 1 }] }] };
const doneLines = (snapshot) => lines(withStatus(snapshot, 'done'));

test("finishing a test ticks that day's practice task, also after a replan and when sent late", async () => {
  const { openTest, finish, regenerate, wait, sync } = await aPlanner(PRACTISABLE);
  const { id } = await openTest();
  await regenerate();
  wait(1);
  await sync();
  await finish(id, { at: NOON });
  const after = await sync();
  expect([doneLines(after), scores(after)]).toEqual([['10 practice Marginal costing 20'], [[12, 1]]]);
  expect(lines(tasksOn(after))).toEqual(['11 study Marginal costing 60']);
});

test('a test that runs past midnight ticks the task that is brought forward', async () => {
  const { openTest, finish, wait, sync } = await aPlanner(PRACTISABLE);
  const { id } = await openTest();
  wait(0.5);
  await finish(id);
  expect(doneLines(await sync())).toEqual(['11 practice Marginal costing 20']);
});

test('a test ticks nothing when its practice task had left the day before it began', async () => {
  const { server, openTest, finish, change, sync } = await aPlanner(PRACTISABLE);
  await change({ dailyHours: 0.5 });
  server.clock.advance(1000);
  await finish((await openTest()).id);
  expect(doneLines(await sync())).toEqual([]);
});

test('writes from two phones end the same in any order, repeated, and around the missed-day check', async () => {
  const server = await aServer();
  const instances = [server, await aSecondInstance(server)];
  const anyWrite = fc.record({ task: fc.nat(99), done: fc.constantFrom(true, true, false), hour: fc.nat(47) });
  const cases = fc.sample(fc.array(anyWrite, { minLength: 4, maxLength: 10 }), { seed: 4, numRuns: 12 });

  async function endState(writes, seed) {
    server.clock.set(NOON);
    const { first, change, on, sync } = await aPlanner({ dailyHours: 2.5 }, server);
    await change({ dailyHours: 2 });
    const tasks = [first, await sync()].flatMap((plan) => plan.tasks.slice(0, 5));
    server.clock.set('2027-03-12T12:00:00Z');
    const calls = writes.flatMap(({ task, done, hour }, index) => {
      const { id: taskId, date } = tasks[task % tasks.length];
      const at = new Date(
        Math.min(Date.parse(date) + hour * 3_600_000, Date.parse('2027-03-12T11:00Z')) + index,
      ).toISOString();
      const session = { id: randomUUID(), taskId, startedAt: at, minutes: 15 };
      return [
        ['POST', '/tasks/completions', { completions: [{ taskId, done, at }] }],
        ['POST', '/sessions', session],
      ];
    });
    const all = [...calls, ...calls, ['GET', '/sync']];
    const [shuffled] = fc.sample(fc.shuffledSubarray(all, { minLength: all.length }), { seed, numRuns: 1 });
    const send = (call, index) => on(instances[index % 2]).need(...call);
    if (seed === 0) await Promise.all(shuffled.map(send));
    else for (const [index, call] of shuffled.entries()) await send(call, index);

    const end = await sync();
    return {
      done: withStatus(end, 'done')
        .map(({ id, doneAt }) => [tasks.findIndex((task) => task.id === id), doneAt])
        .sort(),
      planned: studyPlanned(end),
      chapters: end.chapters.map(({ status, completedAt }) => [status, completedAt]),
      totals: [end.scoreDays, end.studyDays, end.remainingMinutes, end.streak],
    };
  }
  for (const writes of cases) {
    const expected = await endState(writes, 1);
    for (const seed of [0, 2]) expect(await endState(writes, seed)).toEqual(expected);
  }
});

test("a session that arrives late and overlaps another chapter's gives the same hours as one in time", async () => {
  async function hoursAfter(order) {
    const server = await aServer();
    const { first, need, sync } = await aPlanner({ dailyHours: 7 }, server);
    const [one, other] = first.tasks.filter(({ type }) => type === 'study');
    const session = ({ id: taskId }, startedAt) =>
      need('POST', '/sessions', { id: randomUUID(), taskId, startedAt, minutes: 30 });
    const steps = [
      () => session(one, '2027-03-10T10:00:00Z'),
      () => session(other, '2027-03-10T10:10:00Z'),
      () => need('POST', '/tasks/completions', { completions: [{ taskId: other.id, done: true, at: NOON }] }),
    ];
    for (const step of order) await steps[step]();
    return (await sync()).studyDays;
  }
  expect(await hoursAfter([1, 2, 0])).toEqual(await hoursAfter([0, 1, 2]));
});
