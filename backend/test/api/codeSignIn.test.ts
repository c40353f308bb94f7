import { expect, onTestFinished, test, vi } from 'vitest';
import { outcome } from '../support/http.ts';
import { aSecondInstance, aServer } from '../support/perTest.ts';
import { startMailServer } from '../support/services.ts';
import { clientFor } from '../support/student.ts';

const EMAIL = 'asha@example.com';
const other = (code) => String((Number(code) + 1) % 1_000_000).padStart(6, '0');

async function setUp(more = {}) {
  const post = await startMailServer();
  onTestFinished(post.close);
  const env = { ...post.env, ...more };
  const server = await aServer({ env });
  const ask = (email = EMAIL, on = server) => clientFor(on).ask('POST', '/auth/email', { email });
  const enter = (code, email = EMAIL, on = server) => clientFor(on).ask('POST', '/auth/code', { email, code });
  const newCode = async (email) => (await ask(email)) && post.mails.at(-1).code;
  return { server, env, mails: post.mails, ask, enter, newCode };
}

test('a mailed code signs in once, on any instance, and is stored only as a hash', async () => {
  const { server, env, mails, ask, enter } = await setUp();
  expect(await ask(' Asha@Example.com ')).toMatchObject({ status: 202, body: {} });
  const [{ to, code }] = mails;
  expect(to).toEqual([EMAIL]);
  const [stored] = await server.context.db.selectFrom('signInCodes').selectAll().execute();
  expect([stored.emailHash, stored.codeHash].join()).toMatch(/^[0-9a-f]{64},[0-9a-f]{64}$/);

  const second = await aSecondInstance(server, { env });
  const replies = await Promise.all(
    [server, second, server].map((on) => enter(`${code.slice(0, 3)} ${code.slice(3)}`, EMAIL, on)),
  );
  expect(replies.map(outcome).sort()).toEqual(['200', '400 wrong_code', '400 wrong_code']);
  expect(await clientFor(second, replies.find(({ ok }) => ok).body.token).need('GET', '/me')).toEqual({ user: null });
});

test("a code lasts ten minutes, is replaced by the next, and opens no one else's account", async () => {
  const { server, enter, newCode } = await setUp();
  const stale = await newCode();
  server.clock.advance(600_000);
  expect(outcome(await enter(stale))).toBe('400 wrong_code');

  const replaced = await newCode();
  const latest = await newCode();
  server.clock.advance(599_000);
  if (replaced !== latest) expect(outcome(await enter(replaced))).toBe('400 wrong_code');
  expect(outcome(await enter(latest, 'ravi@example.com'))).toBe('400 wrong_code');
  expect(outcome(await enter(latest))).toBe('200');
});

test.each([
  [4, '200'],
  [5, '400 wrong_code'],
  [30, '400 wrong_code'],
])('after %i wrong tries in parallel, the right code gives %s', async (tries, expected) => {
  const { enter, newCode } = await setUp();
  const code = await newCode();
  const wrong = await Promise.all(Array.from({ length: tries }, () => enter(other(code))));
  expect(wrong.filter(({ body }) => body.error.message.includes('not right'))).toHaveLength(Math.min(tries, 5));
  expect(outcome(await enter(code))).toBe(expected);
});

test('O4: a stranger who asks and guesses cannot lock the owner out, nor flood them, on any instance', async () => {
  const { server, env, mails, ask, enter } = await setUp({ RATE_LIMITS: 'on' });
  const second = await aSecondInstance(server, { env });
  for (let round = 0; round < 8; round += 1) {
    expect(outcome(await ask(EMAIL, round % 2 ? second : server))).toBe('202');
    for (const guess of [...Array(6).fill(other(mails.at(-1).code)), '0'.repeat(12)]) await enter(guess);
  }
  expect(mails.map(({ code }) => code.length)).toEqual([6, 6, 6, 6, 6, 12]);
  expect(outcome(await enter(mails.at(-1).code))).toBe('200');
  await ask();
  expect([mails.length, outcome(await enter(mails.at(-1).code))]).toEqual([7, '200']);
});

test('O5: a code that cannot be mailed spends no limit, and leaves the one in hand', async () => {
  const { server, env, newCode, ask, enter } = await setUp({ RATE_LIMITS: 'on' });
  const down = await startMailServer();
  await down.close();
  const failing = await aSecondInstance(server, { env: { ...env, ...down.env, LOG_LEVEL: 'silent' } });
  const code = await newCode();
  for (let tries = 0; tries < 6; tries += 1) expect(outcome(await ask(EMAIL, failing))).toBe('503 unavailable');
  expect(outcome(await enter(code))).toBe('200');
  expect(await newCode()).toHaveLength(6);
});

test('one address gets fifty codes a minute, which is enough for a class', async () => {
  const { ask } = await setUp({ RATE_LIMITS: 'on' });

  const classmates = await Promise.all(Array.from({ length: 51 }, (_, seat) => ask(`seat${seat}@example.com`)));
  expect(classmates.filter(({ status }) => status === 202)).toHaveLength(50);
});

test('two addresses in one field, or a header after one, are refused and nothing is mailed', async () => {
  const { mails, ask } = await setUp();
  for (const email of ['a@example.com, b@example.com', 'a@example.com\r\nBcc: b@example.com']) {
    expect(outcome(await ask(email))).toBe('400 invalid_input');
  }
  expect(mails).toEqual([]);
});

test('with no mail server the code is printed in the terminal', async () => {
  const printed = vi.spyOn(console, 'log').mockImplementation(() => {});
  onTestFinished(() => printed.mockRestore());
  const { ask } = clientFor(await aServer({ env: { AUTH: 'code' } }));
  await ask('POST', '/auth/email', { email: EMAIL });
  expect(outcome(await ask('POST', '/auth/code', { email: EMAIL, code: printed.mock.lastCall[0].slice(-6) }))).toBe(
    '200',
  );
});
