import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { runDailyJob } from '../../src/jobs/daily.ts';
import { DAY_MS } from '../../src/services/time.ts';
import { aBusyStudent, aStudentInEveryTable } from '../support/busyStudent.ts';
import { outcome } from '../support/http.ts';
import { aSecondInstance, aServer, aServerWithModel, eventually } from '../support/perTest.ts';
import { ENDPOINTS, send, validRequest } from '../support/requests.ts';
import { startSentryMock } from '../support/services.ts';
import { clientFor, signIn } from '../support/student.ts';
import { allRows, growth } from '../support/tables.ts';

const namesOnBoard = async (student, scope) =>
  (await student.need('GET', `/leaderboard?scope=${scope}`)).rows.map(({ displayName }) => displayName).sort();

test('deletion at once revokes every token, hides the student and frees the email', async () => {
  const server = await aServer();
  const [stayer, leaver] = [await aBusyStudent(server), await aStudentInEveryTable(server, 'Leaver')];
  expect(await namesOnBoard(stayer, 'global')).toEqual(['Asha', 'Leaver']);
  await leaver.need('DELETE', '/me');

  for (const token of [leaver.token, leaver.otherToken]) {
    expect(outcome(await clientFor(server, token).ask('GET', '/me'))).toBe('401 unauthorized');
  }
  for (const scope of ['global', 'level']) expect(await namesOnBoard(stayer, scope)).toEqual(['Asha']);
  const returned = await signIn(server, leaver.email);
  expect(returned.id).not.toBe(leaver.id);
  await runDailyJob(server.context);
  expect(await returned.need('GET', '/me')).toEqual({ user: null });
});

test("the purge leaves no row of the student in any table, and all of another's", async () => {
  const server = await aServer();
  await aStudentInEveryTable(server);
  const before = await allRows(server);
  const leaver = await aStudentInEveryTable(server, 'Leaver');
  const filled = growth(before, await allRows(server));
  expect(Object.keys(before).filter((table) => !(filled[table] > 0))).toEqual(['catalog_chapters', 'catalog_subjects']);

  await leaver.need('DELETE', '/me');
  await runDailyJob(server.context);
  // These go by their own expiry, or deleting an account would reset the limit on guesses at a code.
  // Closed tokens name no account, and tell its other devices why they are signed out.
  const expiring = (rows) => ({ rate_counts: rows, sign_in_codes: rows, closed_tokens: rows });
  expect(await allRows(server)).toEqual({ ...before, ...expiring(expect.any(Array)) });
  server.clock.advance(90 * DAY_MS);
  await runDailyJob(server.context);
  expect(await allRows(server)).toMatchObject(expiring([]));
});

/** Makes every insert fail with an error that quotes the row, as a database's own errors can. */
async function failInserts({ context: { db, settings } }) {
  const run = (statement) => sql.raw(statement).execute(db);
  if (settings.databaseUrl) {
    await run(`create function quote_row() returns trigger language plpgsql
      as $$ begin raise exception '%', new using detail = new::text; end $$`);
  }
  for (const { name, columns } of await db.introspection.getTables()) {
    const row = `concat_ws(' ', ${columns.map((column) => `new."${column.name}"`)})`;
    const action = settings.databaseUrl ? 'execute function quote_row()' : `begin select raise(abort, ${row}); end`;
    await run(`create trigger fail_${name} before insert on ${name} for each row ${action}`);
  }
}

async function aWatchedServer() {
  const sentry = await startSentryMock();
  onTestFinished(sentry.close);
  const lines = [];
  const logTo = { write: (line) => lines.push(line) };
  const { server } = await aServerWithModel({ env: { ...sentry.env, LOG_LEVEL: 'debug' }, logTo });
  return { server, sentry, lines, logTo };
}

test.each(['works', 'fails'])('while the database %s, no text or token reaches the log or Sentry', async (state) => {
  const { server, sentry, lines } = await aWatchedServer();
  const calls = [];
  for (const endpoint of ENDPOINTS) {
    const student = await aBusyStudent(server, 'Secret', `secret${calls.length}@example.com`);
    calls.push({ endpoint, request: await validRequest(server, endpoint, student) });
  }
  await clientFor(server).ask('POST', '/auth/email?Secret', '{"email": Secret}');
  if (state === 'fails') await failInserts(server);

  const failures = {};
  for (const { endpoint, request } of calls) {
    const { status, text } = await send(server, endpoint, request);
    if (status === 500) failures[endpoint.name] = text;
  }
  const failed = Object.keys(failures);
  const writers = ['POST /assistant/messages', 'POST /chapters', 'POST /onboarding', 'POST /auth/email'];
  expect(failed).toEqual(state === 'fails' ? expect.arrayContaining(writers) : []);
  await eventually(() => sentry.envelopes.length).toBe(failed.length);
  for (const envelope of sentry.envelopes) expect(envelope).toMatch(/A request failed.*"frames":\[\{/);
  expect(lines.filter((line) => line.includes('A request failed'))).toHaveLength(failed.length);
  expect(lines.join()).toContain('"path":"/api/assistant/messages"');

  const told = [...lines, ...sentry.envelopes, ...Object.values(failures)];
  const secrets = new RegExp(['secret', ...calls.map(({ request }) => request.token)].join('|'), 'i');
  expect(told.filter((text) => secrets.test(text))).toEqual([]);
});

test('without a DSN a failure is logged, and sent nowhere', async () => {
  const { server, sentry, lines, logTo } = await aWatchedServer();
  const unwatched = await aSecondInstance(server, { logTo });
  await failInserts(server);
  for (const instance of [unwatched, server]) {
    expect(outcome(await clientFor(instance).ask('POST', '/auth/email', { email: 'a@example.com' }))).toBe(
      '500 internal',
    );
  }
  await eventually(() => sentry.envelopes.length).toBeGreaterThan(0);
  expect([lines.filter((line) => line.includes('A request failed')).length, sentry.envelopes.length]).toEqual([2, 1]);
});
