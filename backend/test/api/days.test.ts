import { addDays } from '@cma/core/calendar/day.ts';
import { expect, test } from 'vitest';
import { dayIn, later, startOfDay } from '../../src/services/time.ts';
import { testClock } from '../support/clock.ts';
import { aServer } from '../support/perTest.ts';
import { aPlanner, tasksOn, withChapters, withStatus } from '../support/planning.ts';

async function startingAt(instant, tz, server?) {
  server?.clock.set(instant);
  return aPlanner({ ...withChapters(40), tz }, server ?? (await aServer({ clock: testClock(instant) })));
}

test('D1: the 25 hours of a clock change are one day', async () => {
  const { server, first, doToday, sync } = await startingAt('2027-11-07T04:30:00Z', 'America/New_York');
  await doToday();
  server.clock.set('2027-11-08T04:30:00Z');
  await doToday();
  expect(await sync()).toMatchObject({ today: '2027-11-07', streak: 1, plan: first.plan, scoreDays: [{ points: 12 }] });
});

test('D2: travelling west rewrites nothing', async () => {
  const { doToday, wait, change, sync } = await startingAt('2027-03-08T19:00:00Z', 'Asia/Kolkata');
  for (const days of [1, 1, 0]) {
    await doToday();
    wait(days);
  }
  const before = await sync();
  await change({ tz: 'Europe/London' });
  expect(before).toMatchObject({ today: '2027-03-11', streak: 3 });
  expect(await sync()).toEqual({
    ...before,
    revision: expect.any(String),
    user: { ...before.user, tz: 'Europe/London' },
  });
});

test('D3: a tick at 19:00Z in Kolkata counts for the next date', async () => {
  const { server, first, tick, sync } = await startingAt('2027-03-10T12:00:00Z', 'Asia/Kolkata');
  server.clock.set('2027-03-10T19:00:00Z');
  await tick(first.tasks.slice(0, 2));
  expect((await sync()).scoreDays).toEqual([{ date: '2027-03-11', points: 4 + 10 + 2, streak: 1 }]);
});

test('a tick that arrives after a flight east counts for the day on which it was made', async () => {
  const { first, now, tick, wait, change, sync } = await startingAt('2027-03-10T20:00:00Z', 'Europe/London');
  const at = now();
  wait(0.5);
  await change({ tz: 'Asia/Kolkata' });
  await tick(first.tasks[0], { at });
  expect(await sync()).toMatchObject({ today: '2027-03-11', scoreDays: [{ date: '2027-03-10', points: 12 }] });
});

test('after a flight west, a tick counts for the day that was already reached', async () => {
  const { server, first, now, tick, change, sync } = await startingAt('2027-03-10T12:00:00Z', 'Asia/Kolkata');
  server.clock.set('2027-03-10T19:00:00Z');
  await change({ tz: 'Europe/London' });
  server.clock.advance(3_600_000);
  await tick([first.tasks[0], ...tasksOn(await sync())], { at: later(now(), -1000) });
  expect((await sync()).scoreDays).toEqual([{ date: '2027-03-11', points: 10 + 2, streak: 1 }]);
});

/** Each starts the day before its zone's clocks change, if they do. */
const ZONES = [
  ['Asia/Kolkata', '2027-12-30'],
  ['Asia/Kathmandu', '2028-02-28'],
  ['Pacific/Kiritimati', '2027-03-10'],
  ['Pacific/Pago_Pago', '2027-03-10'],
  ['America/New_York', '2027-03-13'],
  ['Europe/London', '2027-10-30'],
  ['Australia/Lord_Howe', '2027-04-03'],
  ['America/Santiago', '2027-09-04'],
  ['America/Havana', '2027-11-06'],
];

test('in every zone, ticks at the first or last moment of each day keep a streak and miss nothing', async () => {
  const server = await aServer();
  for (const [tz, start] of ZONES) {
    const firstMoment = (index) => startOfDay(tz, addDays(start, index));
    const lastMoment = (index) => later(firstMoment(index + 1), -1);
    for (const moment of [firstMoment, lastMoment]) {
      const { first, doToday, sync } = await startingAt(moment(0), tz, server);
      for (const index of [0, 1, 2]) {
        // Checked against Intl, since the server uses Temporal.
        const local = new Date(moment(index)).toLocaleDateString('en-CA', { timeZone: tz });
        expect([local, dayIn(tz, moment(index))]).toEqual([addDays(start, index), local]);
        server.clock.set(moment(index));
        await doToday();
      }
      server.clock.set(lastMoment(3));
      expect(await sync(), tz).toMatchObject({ streak: 3, plan: first.plan });
      server.clock.advance(1);
      const lapsed = await sync();
      expect([lapsed.streak, withStatus(lapsed, 'missed').length], tz).toEqual([0, 1]);
    }
  }
});
