import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import express from 'express';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { serveWebApp } from '../../src/middlewares/webApp.ts';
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
import { runProgram } from '../support/process.ts';
import { newStudent, signIn } from '../support/student.ts';

test('instances started at once on an empty database all come up, and stop cleanly on a signal', async () => {
  const database = await aDatabase();
  const instances = await Promise.all([1, 2, 3].map(() => aServerProcess(database.env)));
  for (const instance of instances) {
    const account = await signIn(instance);
    expect((await account.need('GET', '/catalog?level=final')).subjects).toHaveLength(10);
    expect((await instance.stop('SIGTERM')).code).toBe(0);
  }
});

test.skipIf(process.env.TEST_DATABASE_URL)(
  'a new SQLite file is waited for while locked, then made durable',
  async () => {
    const database = await aDatabase();
    const rival = new Sqlite(join(database.env.DATA_DIR, 'study.sqlite')).exec('begin immediate');
    const starting = aServer({ database });
    rival.exec('commit').close();
    const { db } = (await starting).context;
    const { rows } = await sql`select * from pragma_journal_mode, pragma_synchronous, pragma_foreign_keys`.execute(db);
    expect(rows).toEqual([{ journalMode: 'wal', synchronous: 2, foreignKeys: 1 }]);
  },
);

test('a bad setting stops the start by name', async () => {
  const { code, output } = await runProgram('main.ts', { PORT: 'eighty' }).ended;
  expect([code, output]).toEqual([1, 'The server could not start.\nPORT must be a whole number from 0 to 65535\n']);
});

test('a database from a newer release is refused', async () => {
  const server = await aServer();
  await sql`insert into kysely_migration values ('999-later', '2099-01-01T00:00:00.000Z')`.execute(server.context.db);
  await expect(aSecondInstance(server)).rejects.toThrow('newer release');
});

test('when a server is killed while generating, another takes the same start over and charges once', async () => {
  const { server, model, env } = await aServerWithModel({ clock: testClock() });
  const doomed = await aServerProcess({ ...env, ...server.database.env });
  const student = await newStudent(server);
  const id = randomUUID();
  model.play('stalling');
  const lost = student
    .on(doomed)
    .startTest({ id })
    .catch(() => 'no reply');
  await eventually(() => model.calls).toBe(1);
  await doomed.stop('SIGKILL');
  expect(await lost).toBe('no reply');
  expect(await student.openTest({ id })).toMatchObject({ id });
  expect(outcome(await student.startTest())).toBe('402 free_limit');
});

test('a stopping server lets a short generation finish, and ends a long one at no cost', async () => {
  const { server, model, env } = await aServerWithModel();
  async function stopDuring(student, graceMs, ...turns) {
    const stopping = await aSecondInstance(server, { env, graceMs });
    model.play(...turns);
    const starting = student.on(stopping).startTest();
    await eventually(() => model.calls).toBeGreaterThan(0);
    await stopping.close();
    return outcome(await starting);
  }
  const student = await newStudent(server);
  expect(await stopDuring(student, 0, 'stalling')).toBe('503 unavailable');
  expect(await stopDuring(student, 30_000, { reply: 'Let me think.', overMs: 1000 }, 'sound')).toBe('201');
});

test('the web build caches hashed files for long, and gives the app for its own paths', async () => {
  const root = mkdtempSync(join(tmpdir(), '.cma-web-'));
  const bundle = `index-${'ab'.repeat(16)}.js`;
  writeFileSync(join(root, 'index.html'), 'the app');
  writeFileSync(join(root, bundle), 'the bundle');
  const web = express().use(serveWebApp(root)).listen(0, '127.0.0.1');
  onTestFinished(() => {
    web.close().closeAllConnections();
    rmSync(root, { recursive: true });
  });
  await once(web, 'listening');
  async function get(path) {
    const response = await fetch(`http://127.0.0.1:${web.address().port}${path}`);
    return response.ok ? [await response.text(), response.headers.get('cache-control')] : response.status;
  }
  expect(await get(`/${bundle}`)).toEqual(['the bundle', 'public, max-age=31536000, immutable']);
  for (const path of ['/', '/practice/result']) expect(await get(path)).toEqual(['the app', 'no-cache']);
  expect(await get('/missing.js')).toBe(404);
});

test('the content policy allows inline styles and plain HTTP, but no inline script', async () => {
  const { url } = await aServer();
  const policy = (await fetch(`${url}/api/health`)).headers.get('content-security-policy');
  expect(policy).toMatch(/script-src 'self';.*style-src [^;]*'unsafe-inline'/);
  expect(policy).not.toContain('upgrade-insecure-requests');
});
