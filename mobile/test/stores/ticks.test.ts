import { planApi } from '@cma/core/api/plan.ts';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { eventually } from '../../../backend/test/support/perTest.ts';
import { aPhone } from './support/phone.ts';
import { aStudyingPhone, cutOff, DAY_MS, networkWhere, queued, statusIn, streakShown } from './support/study.ts';

const TICKS = planApi.complete.path;

/** Every status that the task is shown with from now on. */
function watch(app, task) {
  const seen = new Set();
  app.tasks.subscribe(() => seen.add(statusIn(app.tasks.current(), task)));
  return seen;
}

/** Keeps the next sync's reply on its way until the returned function is called. */
async function holdASync(phone, app) {
  let release;
  phone.network = networkWhere('/sync', async (send) => {
    const reply = await send();
    if (!release) await new Promise((resolve) => (release = resolve));
    return reply;
  });
  void app.study.sync();
  await eventually(() => release).toBeDefined();
  return release;
}

test('S1: a queued tick stays when a sync that says pending arrives first', async () => {
  const { phone, app, task } = await aStudyingPhone();
  phone.network = networkWhere(TICKS, cutOff);
  const seen = watch(app, task);
  await app.tasks.setDone(task, true);
  await app.study.sync();
  expect(statusIn(app.study.current().tasks, task)).toBe('pending');

  phone.network = fetch;
  await app.study.sync();
  expect(statusIn(app.study.current().tasks, task)).toBe('done');
  expect([...seen]).toEqual(['done']);
});

test('a sync that set out before a tick was confirmed cannot take it back', async () => {
  const { phone, app, task } = await aStudyingPhone();
  const release = await holdASync(phone, app);
  const seen = watch(app, task);
  await app.tasks.setDone(task, true);
  await app.outbox.flush();
  release();
  await app.study.sync();
  expect([...seen]).toEqual(['done']);
});

test('a slow sync cannot replace the snapshot of a later change', async () => {
  const { student, phone, app } = await aStudyingPhone();
  const release = await holdASync(phone, app);
  const changing = app.study.change(() => student.need('POST', '/plan/regenerate'));
  release();
  await changing;
  await eventually(() => app.study.state.getState().refreshing).toBe(false);
  expect(app.study.current().plan.reason).toBe('manual');
});

test('a confirmed tick and its streak survive a restart that comes before the next snapshot', async () => {
  const { student, phone, app, task } = await aStudyingPhone();
  phone.network = networkWhere('/sync', cutOff);
  await app.tasks.setDone(task, true);
  await app.outbox.flush();
  const again = await phone.launch(student);
  expect(queued(again)).toEqual([]);
  expect(statusIn(again.tasks.current(), task)).toBe('done');
  expect(streakShown(again, task.date)).toBe(1);
});

test('S2: ticked offline on one day, marked missed by the server, and synced the next', async () => {
  const { server, student, phone, app, task } = await aStudyingPhone();
  phone.online = false;
  await app.tasks.setDone(task, true);
  server.clock.advance(DAY_MS);
  expect(statusIn((await student.sync()).tasks, task)).toBe('missed');

  phone.online = true;
  const again = await phone.launch(student);
  await again.study.sync();
  const { tasks, scoreDays, streak } = again.study.current();
  expect(statusIn(tasks, task)).toBe('done');
  // 10 for the task on its own date, and a streak bonus of 2.
  expect(scoreDays).toContainEqual({ date: task.date, points: 12, streak: 1 });
  expect(streak).toBe(1);
  const toCome = tasks.filter(
    (each) => each.chapterId === task.chapterId && each.type === 'study' && each.status === 'pending',
  );
  expect(toCome.map(({ minutes }) => minutes)).toEqual([60]);
});

test('offline, the streak grows day by day and falls with an untick, as the server later agrees', async () => {
  const { server, student, phone, app, task } = await aStudyingPhone();
  await app.tasks.setDone(task, true);
  await app.study.sync();
  phone.online = false;
  let last;
  for (const streak of [2, 3]) {
    server.clock.advance(DAY_MS);
    last = app.tasks.current().find(({ date }) => date > (last ?? task).date);
    await app.tasks.setDone(last, true);
    expect(streakShown(app, last.date)).toBe(streak);
  }
  await app.tasks.setDone(last, false);
  expect(streakShown(app, last.date)).toBe(2);

  phone.online = true;
  await app.study.sync();
  expect((await student.sync()).streak).toBe(2);
});

test('a tick stays on show, and counts, when another device replans before it is sent', async () => {
  const { student, phone, app, task } = await aStudyingPhone();
  phone.network = networkWhere(TICKS, cutOff);
  await app.tasks.setDone(task, true);
  await student.need('PATCH', '/me', { dailyHours: 3 });
  await app.study.sync();
  expect(statusIn(app.tasks.current(), task)).toBe('done');
  phone.network = fetch;
  await app.study.sync();
  expect(statusIn((await student.sync()).tasks, task)).toBe('done');
});

test('an untick wins over the tick it answers on a device whose clock is behind', async () => {
  const { server, student, app, task } = await aStudyingPhone();
  await app.tasks.setDone(task, true);
  await app.study.sync();
  server.clock.advance(1000);
  const slowClock = { now: () => new Date(server.clock.now() - 600_000) };
  const other = await aPhone({ ...server, clock: slowClock }).launch(student);
  await other.study.sync();
  await other.tasks.setDone(task, false);
  await other.study.sync();
  expect(statusIn((await student.sync()).tasks, task)).toBe('pending');
});

test('ticks that the server cannot take are named, and stay until dismissed', async () => {
  const { student, phone, app, task } = await aStudyingPhone();
  const tomorrows = app.tasks.current().find(({ date }) => date > task.date);
  await app.tasks.setDone(tomorrows, true);
  await app.tasks.setDone({ ...task, id: randomUUID() }, true);
  await app.study.sync();

  const again = await phone.launch(student);
  expect(queued(again).map(({ refusal }) => refusal)).toEqual([
    expect.stringMatching(/Marginal costing.*11 Mar.*not come yet/),
    expect.stringMatching(/Marginal costing.*no longer in your plan/),
  ]);
  expect(again.tasks.current().filter(({ status }) => status === 'done')).toEqual([]);
  await again.outbox.dismissRefused();
  expect(queued(await phone.launch(student))).toEqual([]);
});

test('a damaged cache is rebuilt and spares the queue', async () => {
  const { student, phone, app, task } = await aStudyingPhone();
  phone.online = false;
  await app.tasks.setDone(task, true);
  phone.device.values.set(
    [...phone.device.values.keys()].find((key) => key.includes('/studyParts/')),
    '{"snapshot":{"tas',
  );

  const again = await phone.launch(student);
  expect(again.study.current()).toBeNull();
  phone.online = true;
  await again.study.sync();
  expect(statusIn(again.study.current().tasks, task)).toBe('done');
});

test('a change that the server keeps failing on is kept, and does not hold back ticks', async () => {
  const { student, phone, app, task } = await aStudyingPhone();
  const failure = { error: { code: 'internal', message: 'Something went wrong' } };
  phone.network = networkWhere('/me', async () => Response.json(failure, { status: 500 }));
  await app.study.followZone('Europe/London');
  await app.tasks.setDone(task, true);
  await app.study.sync();
  expect(statusIn((await student.sync()).tasks, task)).toBe('done');
  expect(app.outbox.state.getState()).toMatchObject({ stalled: true, entries: [{ kind: 'zone', refusal: null }] });

  phone.network = fetch;
  await app.study.sync();
  expect((await student.sync()).user.tz).toBe('Europe/London');
});
