import { readTimer } from '@cma/core/timer/timer.ts';
import { expect, test } from 'vitest';
import { aPhone, memoryStore } from './support/phone.ts';
import { aStudyingPhone, cutOff, MINUTE_MS, networkWhere, queued, statusIn } from './support/study.ts';

async function aRunningTimer(minutes) {
  const setting = await aStudyingPhone();
  const { server, student, app, task, plan } = setting;
  await app.timer.start({ ...task, minutes: minutes ?? task.minutes }, plan);
  return {
    ...setting,
    pass: (count) => server.clock.advance(count * MINUTE_MS),
    reading: (on) => readTimer(on.timer.state.getState().active.timer, server.clock.now().getTime()),
    async logged(on) {
      await on.timer.settle();
      await on.study.sync();
      return (await student.sync()).sessions.map((session) => session.minutes);
    },
  };
}

test('T2: killed at minute 30 and reopened at 35, it shows 15:00 and logs one session', async () => {
  const { student, phone, pass, reading, logged } = await aRunningTimer(50);
  pass(35);
  const again = await phone.launch(student);
  expect(reading(again).secondsLeft).toBe(15 * 60);
  pass(15);
  expect(await logged(again)).toEqual([50]);
  await again.timer.stop();
  expect(await logged(await phone.launch(student))).toEqual([50]);
});

test('T3: left for 9 hours it logs one block, and never a pause or a break', async () => {
  const { app, pass, reading, logged } = await aRunningTimer();
  pass(9 * 60);
  expect(await logged(app)).toEqual([50]);
  expect(reading(app).phase).toBe('breakDue');
  for (const step of ['takeBreak', 'resume', 'pause', 'resume']) {
    await app.timer[step]();
    pass(12);
  }
  await app.timer.stop();
  expect(await logged(app)).toEqual([50, 24]);
});

test('S3: a session whose reply is lost is sent on relaunch and on reconnecting, and stored once', async () => {
  const { student, phone, app, task, pass, logged } = await aRunningTimer();
  phone.network = networkWhere('/sessions', (send) => send().then(cutOff));
  pass(25);
  await app.timer.stop();
  await app.study.sync();
  expect(queued(app)).toHaveLength(1);
  expect(app.timer.loggedMinutes(task)).toBe(25);

  phone.network = fetch;
  const again = await phone.launch(student);
  await Promise.all([again.study.sync(), again.outbox.flush()]);
  expect(await logged(again)).toEqual([25]);
  expect(queued(again)).toEqual([]);
});

test('a crash between logging a block and moving on logs it once', async () => {
  const { server, student, phone, app, pass, logged } = await aRunningTimer();
  const before = memoryStore(new Map(phone.device.values));
  pass(50);
  expect(await logged(app)).toEqual([50]);
  expect(await logged(await aPhone(server, before).launch(student))).toEqual([50]);
});

test('starting another timer logs the first, which later goes on from where it was', async () => {
  const { app, task, plan, pass, logged } = await aRunningTimer();
  pass(20);
  const other = app.tasks.current()[1];
  await app.timer.start(other, plan);
  expect(app.timer.state.getState().active.task.id).toBe(other.id);
  expect(await logged(app)).toEqual([20]);
  expect(app.timer.minutesToTime(task)).toBe(100);
});

test('a replan stops neither the timer nor its "Mark done"', async () => {
  const { student, app, task, pass, reading } = await aRunningTimer();
  pass(10);
  await app.study.change(() => student.need('PATCH', '/me', { dailyHours: 3 }).then(student.sync));
  expect(statusIn(app.tasks.current(), task)).toBeUndefined();
  expect(reading(app)).toMatchObject({ phase: 'running', secondsLeft: 110 * 60 });

  await app.tasks.setDone(app.timer.state.getState().active.task, true);
  await app.study.sync();
  expect(statusIn((await student.sync()).tasks, task)).toBe('done');
});
