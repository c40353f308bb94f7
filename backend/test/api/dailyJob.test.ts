import { expect, test } from 'vitest';
import { findPlan } from '../../src/database/repositories/plans.ts';
import { putCustomOrder } from '../../src/database/repositories/syllabusEdits.ts';
import { runDailyJob } from '../../src/jobs/daily.ts';
import { aSecondInstance, aServer, eventually } from '../support/perTest.ts';
import { aPlanner, studyPlanned, withChapters, withStatus } from '../support/planning.ts';
import { allRows } from '../support/tables.ts';

/** Read without a sync, which would run the check itself. */
const storedPlan = ({ server, id }) => findPlan(server.context.db, id);
const count = async ({ context }, table, where = {}) =>
  (
    await context.db
      .selectFrom(table)
      .selectAll()
      .where((eb) => eb.and(where))
      .execute()
  ).length;

test("the job goes by each student's date, and is safe twice and from two instances", async () => {
  const server = await aServer();
  // Two SQLite connections in one process would block each other, which two processes do not.
  const second = server.database.env.DATABASE_URL ? await aSecondInstance(server) : server;
  const [east, west] = [await aPlanner({ tz: 'Asia/Kolkata' }, server), await aPlanner({}, server)];
  server.clock.set('2027-03-10T19:00:00Z');
  await Promise.all([server, second, server].map(({ context }) => runDailyJob(context)));
  const plan = await storedPlan(east);
  expect([plan.reason, (await storedPlan(west)).reason]).toEqual(['missed_day', 'initial']);
  expect(await count(server, 'tasks', { status: 'missed' })).toBe(1);
  const rows = await allRows(server);
  await runDailyJob(second.context);
  expect(await allRows(server)).toEqual(rows);
  expect((await east.sync()).plan.id).toBe(plan.id);
});

test('it runs at start-up', async () => {
  const student = await aPlanner();
  student.wait(1);
  await aSecondInstance(student.server, { dailyJob: true });
  await eventually(async () => (await storedPlan(student)).reason).toBe('missed_day');
});

test('a student absent over 14 days is left until they return', async () => {
  const student = await aPlanner({ ...withChapters(10), examDate: '2027-12-01' });
  for (const days of [13, 1, 1, 1]) {
    student.wait(days);
    await runDailyJob(student.server.context);
  }
  expect((await storedPlan(student)).generatedOn).toBe('2027-03-24');
  const back = await student.sync();
  expect([back.plan.generatedOn, studyPlanned(back)]).toEqual(['2027-03-26', 600]);
});

test("one student's failure does not stop the rest", async () => {
  const logged = [];
  const server = await aServer({ logTo: { write: (line) => logged.push(JSON.parse(line).msg) } });
  const students = [await aPlanner({ orderMode: 'custom' }, server), await aPlanner({ orderMode: 'custom' }, server)];
  const [damaged, sound] = students.sort((one, other) => (one.id < other.id ? -1 : 1));
  await putCustomOrder(server.context.db, damaged.id, [1]);
  sound.wait(1);
  await runDailyJob(server.context);
  expect([(await storedPlan(damaged)).reason, (await storedPlan(sound)).reason]).toEqual(['initial', 'missed_day']);
  expect(logged).toEqual(['The missed-day check failed for a student']);
});

test('it ages the leaderboard, prunes superseded tasks and expired rows, and purges deleted accounts', async () => {
  const subjects = [{ title: 'Costing', chapters: [{ title: 'Marginal costing', estHours: 6 }] }];
  const { server, first, change, tick, wait, sync, openTest } = await aPlanner({
    subjects,
    examDate: '2027-12-01',
  });
  const leaver = await aPlanner({}, server);
  await leaver.need('DELETE', '/me');
  await openTest();
  await change({ dailyHours: 3 });
  await tick(first.tasks[0]);
  const superseded = await count(server, 'tasks', { status: 'superseded' });

  wait(60);
  await runDailyJob(server.context);
  expect(await count(server, 'tasks', { status: 'superseded' })).toBe(superseded);
  expect([await count(server, 'accounts'), await count(server, 'freeUses')]).toEqual([1, 0]);
  expect(await count(server, 'boardEntries', { points: 0 })).toBe(1);
  wait(1);
  await runDailyJob(server.context);
  expect([superseded > 0, await count(server, 'tasks', { status: 'superseded' })]).toEqual([true, 0]);
  const after = await sync();
  expect([after.remainingMinutes, withStatus(after, 'done')]).toEqual([240, []]);
  wait(91);
  await runDailyJob(server.context);
  expect(await count(server, 'tokens')).toBe(0);
});
