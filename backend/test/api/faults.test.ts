import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { copyFileSync, existsSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { aBusyStudent } from '../support/busyStudent.ts';
import { testClock } from '../support/clock.ts';
import { outcome } from '../support/http.ts';
import {
  aDatabase,
  aSecondInstance,
  aServer,
  aServerProcess,
  aServerWithModel,
  eventually,
} from '../support/perTest.ts';
import { throwawayPostgres } from '../support/postgres.ts';
import { runProgram } from '../support/process.ts';
import { newStudent } from '../support/student.ts';
import { allRows } from '../support/tables.ts';
import { aWriter } from '../support/writer.ts';

const ON_POSTGRES = !!process.env.TEST_DATABASE_URL;
const KILLS = 20;
const LEASES_OVER_MS = 60_000;

/** Their server is closed again, so that only the process under test has the database open. */
async function writersOn(database, count) {
  const server = await aServer({ database, clock: testClock() });
  const writers = [];
  while (writers.length < count) writers.push(await aWriter(server));
  await server.close();
  return writers;
}

async function aServerAfterwards(database) {
  const server = await aServer({ database, clock: testClock() });
  server.clock.advance(LEASES_OVER_MS);
  return server;
}

test(
  `${KILLS} kills in mid-write lose nothing acknowledged and leave nothing half done`,
  { timeout: 900_000 },
  async () => {
    const database = await aDatabase();
    const writers = await writersOn(database, KILLS);
    const failures = [];
    for (const [round, writer] of writers.entries()) {
      const doomed = await aServerProcess(database.env);
      failures.push(...(await writer.write(doomed, (count) => count === (round % 10) + 1 && doomed.stop('SIGKILL'))));
      await doomed.stop('SIGKILL');
    }
    expect(new Set(failures)).toEqual(new Set(['no reply']));
    expect(failures.length).toBeGreaterThanOrEqual(KILLS);
    const server = await aServerAfterwards(database);
    for (const writer of writers) await writer.expectNothingLost(server);
  },
);

test('on SIGTERM in mid-write the server answers what it has begun, and exits cleanly', async () => {
  const database = await aDatabase();
  const [writer] = await writersOn(database, 1);
  const stopping = await aServerProcess(database.env);
  let ended;
  const failures = await writer.write(stopping, (count) => count === 3 && (ended = stopping.stop('SIGTERM')));
  expect(failures.filter((failure) => !['no reply', '503 unavailable'].includes(failure))).toEqual([]);
  const { code, output } = await ended;
  expect([code, output]).toEqual([0, expect.not.stringContaining('"level"')]);
  const server = await aServerAfterwards(database);
  expect(await writer.stored(server)).toEqual(writer.acknowledged.toSorted());
});

test.runIf(ON_POSTGRES)('a crash of PostgreSQL gives 503 until it is back, and loses nothing', async () => {
  const database = await aDatabase(throwawayPostgres);
  const server = await aServer({ database, clock: testClock(), env: { LOG_LEVEL: 'silent' } });
  const writers = [];
  while (writers.length < 8) writers.push(await aWriter(server));
  const late = await aWriter(server);

  let crashed;
  const crash = (count) => count === 2 && (crashed ??= database.order('crash'));
  const failures = (await Promise.all(writers.map((writer) => writer.write(server, crash)))).flat();
  await crashed;
  failures.push(...(await late.write(server)));
  expect(new Set(failures)).toEqual(new Set(['503 unavailable']));
  expect((await fetch(`${server.url}/api/health`)).status).toBe(503);

  await database.order('start');
  server.clock.advance(LEASES_OVER_MS);
  for (const writer of [...writers, late]) await writer.expectNothingLost(server);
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

test('while the model hangs other requests are served, and a stop then costs nothing', async () => {
  const { server, model, env } = await aServerWithModel();
  const stopping = await aSecondInstance(server, { env, graceMs: 0 });
  const student = await newStudent(server);
  const sent = { id: randomUUID(), mode: 'explain', text: 'Why?' };
  model.play('stalling');
  const asking = student.on(stopping).ask('POST', '/assistant/messages', sent);
  await eventually(() => model.calls).toBe(1);
  expect(outcome(await student.on(stopping).ask('POST', '/plan/regenerate'))).toBe('200');
  await stopping.close();
  expect(outcome(await asking)).toBe('503 unavailable');
  expect((await allRows(server)).free_uses).toEqual([]);
  expect(outcome(await student.ask('POST', '/assistant/messages', sent))).toBe('201');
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

test.skipIf(ON_POSTGRES)('a backup that fails leaves no file', async () => {
  const { env } = await aDatabase();
  const file = join(env.DATA_DIR, 'backup');
  writeFileSync(join(env.DATA_DIR, 'study.sqlite'), 'Not a database. '.repeat(100));
  const { code, output } = await runProgram('commands/backup.ts', env, [file]).ended;
  expect([code, output, existsSync(file)]).toEqual([1, expect.stringContaining('not a database'), false]);
});
