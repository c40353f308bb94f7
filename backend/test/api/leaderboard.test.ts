import { expect, test } from 'vitest';
import { refreshBoard, refreshBoardEntry } from '../../src/services/leaderboard.ts';
import { withStudent } from '../../src/services/student.ts';
import { DAY_MS } from '../../src/services/time.ts';
import { answersScoring } from '../support/answers.ts';
import { outcome } from '../support/http.ts';
import { aSecondInstance, aServer } from '../support/perTest.ts';
import { addRivals } from '../support/rivals.ts';
import { newStudent } from '../support/student.ts';

const boardOf = (student, scope = 'global') => student.need('GET', `/leaderboard?scope=${scope}`);
const lineOf = ({ rank, displayName, points, streak }) => `${rank} ${displayName} ${points} ${streak}`;
const linesOf = async (student, scope?) => (await boardOf(student, scope)).rows.map(lineOf);

/** Earns 10 points for the task, and 2 for the first day of a streak. */
async function tickFirstTask(server, student) {
  const { tasks } = await student.sync();
  const completions = [{ taskId: tasks[0].id, done: true, at: server.clock.now().toISOString() }];
  await student.need('POST', '/tasks/completions', { completions });
  return completions[0];
}

test('ties share a rank, and My level ranks within the level', async () => {
  const server = await aServer();
  const asha = await newStudent(server);
  await addRivals(server, [
    { displayName: 'Dev', level: 'final', points: 90 },
    { displayName: 'Mira', scores: [[0, 40, 3]] },
    { displayName: 'Ravi', points: 40 },
    { displayName: 'Zoya', points: 39 },
  ]);
  expect(await linesOf(asha)).toEqual(['1 Dev 90 1', '2 Mira 40 3', '2 Ravi 40 1', '4 Zoya 39 1', '5 Asha 0 0']);
  expect(await linesOf(asha, 'level')).toEqual(['1 Mira 40 3', '1 Ravi 40 1', '3 Zoya 39 1', '4 Asha 0 0']);
  expect(await asha.need('GET', '/leaderboard')).toEqual(await boardOf(asha));
  expect(outcome(await asha.ask('GET', '/leaderboard?scope=friends'))).toBe('400 invalid_input');
});

test('the board stops at 100 rows, and gives the own rank beyond them', async () => {
  const server = await aServer();
  const asha = await newStudent(server);
  await tickFirstTask(server, asha);
  const rivals = Array.from({ length: 250 }, (_, index) => ({
    points: index,
    level: index % 2 ? 'final' : 'intermediate',
  }));
  await addRivals(server, rivals);

  const { rows, me } = await boardOf(asha);
  expect(rows.map(({ rank, points }) => [rank, points])).toEqual(
    Array.from({ length: 100 }, (_, at) => [at + 1, 249 - at]),
  );
  // 13 to 249 are ahead, and 118 of those are even.
  expect(me).toEqual({ rank: 238, displayName: 'Asha', points: 12, streak: 1, isMe: true });
  expect((await boardOf(asha, 'level')).me.rank).toBe(119);
});

test('others see a tick, an untick, a test, a new name and a new level at once', async () => {
  const server = await aServer();
  const [asha, ravi] = [await newStudent(server), await newStudent(server, { displayName: 'Ravi' })];
  const seen = async (scope?) => (await linesOf(ravi, scope)).filter((line) => !line.includes('Ravi'));
  expect(await seen()).toEqual(['1 Asha 0 0']);

  const tick = await tickFirstTask(server, asha);
  expect(await seen()).toEqual(['1 Asha 12 1']);
  server.clock.advance(1000);
  const untick = { ...tick, done: false, at: server.clock.now().toISOString() };
  await asha.need('POST', '/tasks/completions', { completions: [untick] });
  expect(await seen()).toEqual(['1 Asha 0 0']);

  const { id } = await asha.openTest();
  await asha.finish(id, { answers: await answersScoring(server, id, 4) });
  await asha.need('PATCH', '/me', { displayName: 'आशा', level: 'final' });
  expect([await seen(), await seen('level')]).toEqual([['1 आशा 8 0'], []]);
});

test('a hidden student has no row and takes no rank, and comes back with their points', async () => {
  const server = await aServer();
  const [asha, ravi] = [await newStudent(server), await newStudent(server, { displayName: 'Ravi' })];
  await asha.need('PATCH', '/me', { showOnBoard: false });
  await tickFirstTask(server, asha);
  await refreshBoard(server.context);
  for (const scope of ['global', 'level']) {
    expect(await linesOf(ravi, scope)).toEqual(['1 Ravi 0 0']);
    expect(await boardOf(asha, scope)).toMatchObject({ rows: [{ displayName: 'Ravi' }], me: null });
  }
  await asha.need('PATCH', '/me', { showOnBoard: true });
  expect(await linesOf(ravi)).toEqual(['1 Asha 12 1', '2 Ravi 0 0']);
});

test('no email or id leaves the server, and a namesake is not taken for the caller', async () => {
  const server = await aServer();
  const [asha, namesake] = [await newStudent(server), await newStudent(server)];
  await tickFirstTask(server, namesake);
  const { text, body } = await asha.ask('GET', '/leaderboard');
  expect(text).not.toMatch(/@|[0-9a-f]{8}-/);
  expect(body.rows.map(({ isMe }) => isMe)).toEqual([false, true]);
  expect(body.me).toEqual(body.rows[1]);
});

test("the daily job ages an absent student's total and streak by their own date", async () => {
  const server = await aServer();
  const asha = await newStudent(server);
  const scores = [
    [30, 1000, 0],
    [29, 100, 0],
    [1, 10, 1],
    [0, 1, 2],
  ];
  await addRivals(server, [
    { displayName: 'East', tz: 'Asia/Kolkata', scores },
    { displayName: 'West', tz: 'America/Los_Angeles', scores },
  ]);
  async function standingAt(instant) {
    server.clock.set(instant);
    await refreshBoard(server.context);
    const { rows } = await boardOf(asha);
    return Object.fromEntries(rows.map(({ displayName, points, streak }) => [displayName, [points, streak]]));
  }
  expect(await standingAt('2027-03-10T18:29:00Z')).toMatchObject({ East: [111, 2], West: [111, 2] });
  expect(await standingAt('2027-03-10T18:30:00Z')).toMatchObject({ East: [11, 2], West: [111, 2] });
  expect(await standingAt('2027-03-11T18:30:00Z')).toMatchObject({ East: [11, 0], West: [11, 2] });
  expect(await standingAt('2027-04-08T18:30:00Z')).toMatchObject({ East: [0, 0], West: [1, 0] });
});

test("a student's own row is up to date before the job has run", async () => {
  const server = await aServer();
  const asha = await newStudent(server);
  await tickFirstTask(server, asha);
  server.clock.advance(2 * DAY_MS);
  expect(await linesOf(asha)).toEqual(['1 Asha 12 0']);
});

test('the job reaches every batch, also when two instances run it at once', async () => {
  const server = await aServer();
  const second = await aSecondInstance(server);
  await addRivals(
    server,
    Array(320).fill({
      scores: [
        [29, 50, 1],
        [0, 7, 1],
      ],
    }),
  );
  server.clock.advance(DAY_MS);
  // On SQLite, two connections in one process would wait on each other.
  const other = server.database.env.DATABASE_URL ? second : server;
  await Promise.all([refreshBoard(server.context), refreshBoard(other.context)]);
  await refreshBoard(second.context);
  const entries = await server.context.db.selectFrom('boardEntries').select(['day', 'points']).execute();
  expect(entries).toEqual(Array(320).fill({ day: '2027-03-11', points: 7 }));
});

test('a deleted account leaves the board at once and never comes back', async () => {
  const server = await aServer();
  const [asha, ravi] = [await newStudent(server), await newStudent(server, { displayName: 'Ravi' })];
  await tickFirstTask(server, asha);
  await Promise.all([asha.ask('GET', '/leaderboard'), asha.need('DELETE', '/me'), asha.ask('GET', '/leaderboard')]);
  expect(await linesOf(ravi)).toEqual(['1 Ravi 0 0']);

  // As a request that was let in just before the deletion would.
  await withStudent(server.context, asha.id, refreshBoardEntry).catch(({ code }) => expect(code).toBe('unauthorized'));
  server.clock.advance(DAY_MS);
  await refreshBoard(server.context);
  expect(await linesOf(ravi)).toEqual(['1 Ravi 0 0']);
});
