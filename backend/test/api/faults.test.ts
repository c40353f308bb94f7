import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { copyFileSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { aBusyStudent } from '../support/busyStudent.ts';
import { outcome } from '../support/http.ts';
import { aDatabase, aServer, aServerProcess, aServerWithModel, eventually } from '../support/perTest.ts';
import { throwawayPostgres } from '../support/postgres.ts';
import { runProgram } from '../support/process.ts';
import { newProStudent, newStudent } from '../support/student.ts';
import { allRows } from '../support/tables.ts';

const ON_POSTGRES = !!process.env.TEST_DATABASE_URL;
const WRITERS = 4;

/** Writes from several callers at once, and calls `strike` after `enough` are acknowledged, with others under way. */
async function writeUntilStruck(client, acknowledged, enough, strike) {
  let struck;
  let count = 0;
  async function write() {
    const id = randomUUID();
    if (count % 3) {
      await client.need('POST', '/sessions', { id, taskId: null, startedAt: new Date().toISOString(), minutes: 1 });
      return acknowledged.sessions.push(id);
    }
    await client.openTest({ id });
    await client.finish(id);
    return acknowledged.tests.push(id);
  }
  async function writer() {
    while (!struck) {
      // Only the strike may fail a write, apart from two tests being started at once.
      await write().catch((error) =>
        expect(!!struck || /generation_running/.test(error.message), error.message).toBe(true),
      );
      if ((count += 1) === enough) struck = strike();
    }
  }
  await Promise.all(Array.from({ length: WRITERS }, writer));
  await struck;
}

async function expectAllKept(client, acknowledged) {
  expect(Math.min(acknowledged.sessions.length, acknowledged.tests.length)).toBeGreaterThan(0);
  const { sessions, chapters } = await client.sync();
  expect(sessions.map(({ id }) => id)).toEqual(expect.arrayContaining(acknowledged.sessions));

  const attempts = [];
  for (let query = ''; query !== null;) {
    const page = await client.need('GET', `/practice/attempts${query}`);
    attempts.push(...page.attempts);
    query = page.next && `?before=${page.next}`;
  }
  // A write that was cut off is there whole or not at all.
  const finished = attempts.filter(({ finishedAt }) => finishedAt).map(({ id }) => id);
  expect(finished).toEqual(expect.arrayContaining(acknowledged.tests));
  expect(chapters[0].practice.total).toBe(5 * finished.length);
  for (const { id } of attempts)
    expect((await client.need('GET', `/practice/attempts/${id}`)).questions).toHaveLength(5);
}

test('killing the server mid-write 20 times loses nothing that was acknowledged', { timeout: 600_000 }, async () => {
  const { env } = await aDatabase();
  let server = await aServerProcess(env);
  const student = await newProStudent(server);
  const acknowledged = { sessions: [], tests: [] };
  for (let kills = 0; kills < 20; kills += 1) {
    await writeUntilStruck(student.on(server), acknowledged, 6 + kills, () => server.stop('SIGKILL'));
    server = await aServerProcess(env);
  }
  await expectAllKept(student.on(server), acknowledged);
});

test.runIf(ON_POSTGRES)('a crash of PostgreSQL gives 503s, loses nothing and spends no free use', async () => {
  const database = await aDatabase(throwawayPostgres);
  const server = await aServerProcess({ ...database.env, LOG_LEVEL: 'silent' });
  const [student, free] = [await newProStudent(server), await newStudent(server)];
  const acknowledged = { sessions: [], tests: [] };
  await writeUntilStruck(student, acknowledged, 30, () => database.order('crash'));
  expect(outcome(await free.startTest())).toBe('503 unavailable');
  expect(outcome(await free.ask('GET', '/health'))).toBe('503 unavailable');

  await database.order('start');
  await eventually(async () => outcome(await free.ask('GET', '/health'))).toBe('200');
  await expectAllKept(student, acknowledged);
  expect(outcome(await free.startTest())).toBe('201');
});

test.each(['stalling', 'failing'])('a %s model spends no free test or message', async (mode) => {
  const { server, model, env } = await aServerWithModel();
  const impatient = await aServer({
    database: server.database,
    clock: server.clock,
    env: { ...env, AI_TIMEOUT_S: '0.2' },
  });
  const student = await newStudent(server);
  const send = (on) =>
    student.on(on).ask('POST', '/assistant/messages', { id: randomUUID(), mode: 'explain', text: 'Why?' });

  model.play(...Array(3).fill(mode));
  expect(outcome(await send(impatient))).toBe('502 assistant_failed');
  expect(outcome(await student.on(impatient).startTest({ questionCount: 20 }))).toBe('502 generation_failed');
  model.play();
  expect(outcome(await student.startTest())).toBe('201');
  for (let sent = 0; sent < 10; sent += 1) expect(outcome(await send(server))).toBe('201');
});

test('a backup taken while the server runs restores every row, by the documented commands', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'cma-backup-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const file = join(folder, 'backup');
  const [server, empty] = [await aServer(), await aDatabase()];
  const student = await aBusyStudent(server);
  const snapshot = await student.sync();

  if (ON_POSTGRES) {
    execFileSync('pg_dump', ['--format=custom', `--file=${file}`, server.database.env.DATABASE_URL]);
    execFileSync('pg_restore', ['--no-owner', `--dbname=${empty.env.DATABASE_URL}`, file]);
  } else {
    const backUp = () => runProgram('commands/backup.ts', server.database.env, [file]).ended;
    expect((await backUp()).code).toBe(0);
    expect(await backUp()).toMatchObject({ code: 1, output: expect.stringContaining('already exists') });
    copyFileSync(file, join(empty.env.DATA_DIR, 'study.sqlite'));
  }

  const restored = await aServer({ database: empty });
  expect(await allRows(restored)).toEqual(await allRows(server));
  expect(await student.on(restored).sync()).toEqual(snapshot);
});
