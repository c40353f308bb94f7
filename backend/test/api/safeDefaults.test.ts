import { chmodSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'kysely';
import { describe, expect, test, vi } from 'vitest';
import { readSettings } from '../../src/config/settings.ts';
import { lockStudent } from '../../src/database/repositories/students.ts';
import { runDailyJob } from '../../src/jobs/daily.ts';
import { deliverCode } from '../../src/services/signIn/mail.ts';
import { aBusyStudent } from '../support/busyStudent.ts';
import { outcome } from '../support/http.ts';
import { aSecondInstance, aServer } from '../support/perTest.ts';
import { clientFor, newStudent } from '../support/student.ts';

const { createTransport } = vi.hoisted(() => ({ createTransport: vi.fn(() => ({ sendMail() {} })) }));
vi.mock('nodemailer', () => ({ createTransport }));

test("O2: one student's flood of replans is queued or refused, and another is served before it ends", async () => {
  const server = await aServer();
  const [flooder, other] = [
    await newStudent(server, { catalogSubjectIds: ['paper-5', 'paper-6', 'paper-9'] }),
    await newStudent(server),
  ];
  const outcomes = [];
  const flood = Array.from({ length: 100 }, async () =>
    outcomes.push(outcome(await flooder.ask('POST', '/plan/regenerate'))),
  );
  await Promise.race(flood);
  outcomes.push(`other ${outcome(await other.ask('GET', '/sync'))}`);
  await Promise.all(flood);
  expect(new Set(outcomes.filter((each) => each !== '429 rate_limited'))).toEqual(new Set(['200', 'other 200']));
  expect(outcomes.at(-1)).toBe('200');
});

test.runIf(process.env.TEST_DATABASE_URL)(
  "O2: syncs that wait on one student's locked row take one connection",
  async () => {
    const server = await aServer();
    const [locked, other] = [await newStudent(server), await newStudent(server)];
    const waiting = await server.context.db.transaction().execute(async (db) => {
      await lockStudent(db, locked.id);
      const syncs = Array.from({ length: 20 }, () => locked.ask('GET', '/sync'));
      for (let round = 0; round < 5; round += 1) expect(outcome(await other.ask('GET', '/sync'))).toBe('200');
      return syncs;
    });
    expect(new Set((await Promise.all(waiting)).map(outcome))).toEqual(new Set(['200']));
  },
);

test.each([
  [{ PUBLIC_URL: 'https://study.example' }, 'off'],
  [{ HOST: '0.0.0.0' }, 'off'],
  [{ TRUST_PROXY: '1' }, 'off'],
  [{ HOST: '192.168.1.5' }, 'local'],
  [{ PUBLIC_URL: 'http://localhost:3000' }, 'local'],
])('O6: with %j billing is %s', (env, billing) => {
  expect(readSettings(env)).toMatchObject({ billing, production: billing === 'off' });
});

test('O7: mail that leaves the computer needs a real sender, and TLS', async () => {
  const env = { SMTP_URL: 'smtp://user:password@mail.example' };
  expect(() => readSettings(env)).toThrow('MAIL_FROM must be set');
  await deliverCode({ settings: readSettings({ ...env, MAIL_FROM: 'codes@example.com' }) }, 'a@example.com', '1', 1);
  expect(createTransport).toHaveBeenLastCalledWith(expect.objectContaining({ requireTLS: true }));
});

test('O7: behind a proxy on the same computer, each address has its own limit', async () => {
  const { url } = await aServer({ env: { RATE_LIMITS: 'on' } });
  const left = async (address) =>
    (await fetch(`${url}/api/server`, { headers: { 'x-forwarded-for': address } })).headers.get('ratelimit-remaining');
  expect([await left('192.0.2.1'), await left('192.0.2.1'), await left('192.0.2.2')]).toEqual(['599', '598', '599']);
});

describe.skipIf(process.env.TEST_DATABASE_URL)('on SQLite', () => {
  const filesOf = ({ context: { settings } }) =>
    readdirSync(settings.dataDir).map((name) => join(settings.dataDir, name));

  test('O3: a full disk gives 503, and health says so until there is room', async () => {
    const server = await aServer({ env: { LOG_LEVEL: 'silent' } });
    const student = await newStudent(server);
    const health = () => clientFor(server).ask('GET', '/health');
    const add = () =>
      student.ask('POST', '/subjects', { id: student.id, catalogSubjectIds: ['paper-5', 'paper-19', 'paper-14'] });
    await sql`pragma max_page_count = 1`.execute(server.context.db);
    expect(outcome(await add())).toBe('503 unavailable');
    expect(await health()).toMatchObject({
      status: 503,
      body: { error: { message: expect.stringContaining('disk') } },
    });
    await sql`pragma max_page_count = 1000000`.execute(server.context.db);
    server.clock.advance(30_000);
    expect([(await add()).ok, (await health()).ok]).toEqual([true, true]);
  });

  test('O7: only its owner can read the database, also one that was made readable before', async () => {
    const server = await aServer();
    const modes = () => new Set(filesOf(server).map((file) => statSync(file).mode & 0o777));
    expect(modes()).toEqual(new Set([0o600]));
    for (const file of filesOf(server)) chmodSync(file, 0o644);
    await aSecondInstance(server);
    expect(modes()).toEqual(new Set([0o600]));
  });

  test("O8: after the purge, nothing that a deleted student typed is left in the database's files", async () => {
    const server = await aServer();
    await (await aBusyStudent(server, 'Zarathustra')).need('DELETE', '/me');
    const holding = () => filesOf(server).filter((file) => readFileSync(file).includes('Zarathustra'));
    expect(holding()).not.toEqual([]);
    await runDailyJob(server.context);
    expect(holding()).toEqual([]);
  });
});
