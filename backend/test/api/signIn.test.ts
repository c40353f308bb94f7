import { once } from 'node:events';
import { request } from 'node:http';
import { text } from 'node:stream/consumers';
import { expect, test } from 'vitest';
import { readSettings } from '../../src/config/settings.ts';
import { standInIsOn } from '../../src/services/signIn/standIn.ts';
import { DAY_MS } from '../../src/services/time.ts';
import { outcome } from '../support/http.ts';
import { aServer } from '../support/perTest.ts';
import { clientFor, signIn } from '../support/student.ts';

/** `fetch` will not send a Host of our choosing. */
async function signInWith({ url }, headers) {
  const sent = request(`${url}/api/auth/email`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...headers },
  });
  const [response] = await once(sent.end('{"email":"asha@example.com"}'), 'response');
  return [response.statusCode, Object.keys(JSON.parse(await text(response)))];
}

test('one email is one account, whatever its case or spacing, and in parallel', async () => {
  const server = await aServer();
  const emails = ['asha@example.com', ' Asha@Example.COM ', 'asha@example.com', 'ravi@example.com'];
  const ids = (await Promise.all(emails.map((email) => signIn(server, email)))).map(({ id }) => id);
  expect(ids.map((id) => id === ids[0])).toEqual([true, true, true, false]);
});

test('a token is stored only as a hash, and sign-out revokes that token alone', async () => {
  const server = await aServer();
  const phone = await signIn(server);
  const tablet = await signIn(server, phone.email);
  const stored = await server.context.db.selectFrom('tokens').selectAll().execute();
  expect(JSON.stringify(stored)).not.toContain(phone.token);
  expect(outcome(await clientFor(server, stored[0].hash).ask('GET', '/me'))).toBe('401 unauthorized');

  await phone.need('POST', '/auth/sign-out');
  expect(outcome(await phone.ask('GET', '/me'))).toBe('401 unauthorized');
  expect(await tablet.need('GET', '/me')).toEqual({ user: null });
});

test('a token expires after 90 days without use', async () => {
  const server = await aServer();
  const [used, idle] = [await signIn(server), await signIn(server)];
  server.clock.advance(89 * DAY_MS);
  await used.need('GET', '/me');
  server.clock.advance(DAY_MS);
  expect(outcome(await used.ask('GET', '/me'))).toBe('200');
  expect(outcome(await idle.ask('GET', '/me'))).toBe('401 unauthorized');
});

test('the stand-in gives no token to a forwarded request, or under another host name', async () => {
  const server = await aServer();
  for (const host of ['localhost:3000', '127.0.0.1', '[::1]:3000']) {
    expect(await signInWith(server, { host })).toEqual([200, ['token', 'accountId']]);
  }
  const hosts = ['study.example', 'localhost.study.example', '127.0.0.1.study.example'].map((host) => ({ host }));
  const forwarded = ['forwarded', 'via', 'x-forwarded-for', 'x-forwarded-host', 'x-real-ip', 'cf-connecting-ip'];
  for (const headers of [...hosts, ...forwarded.map((name) => ({ [name]: '127.0.0.1' }))]) {
    expect(await signInWith(server, headers), JSON.stringify(headers)).toEqual([202, []]);
  }
});

test('the stand-in needs every one of its settings', async () => {
  const on = readSettings({ AUTH: 'stand-in' });
  expect(standInIsOn(on)).toBe(true);
  for (const change of [{ auth: 'code' }, { host: '0.0.0.0' }, { smtpUrl: 'smtp://127.0.0.1' }, { production: true }]) {
    expect(standInIsOn({ ...on, ...change }), JSON.stringify(change)).toBe(false);
  }
  expect(await signInWith(await aServer({ env: { AUTH: 'code' } }), {})).toEqual([202, []]);
});

test('only a page on this computer may read replies across origins', async () => {
  const { url } = await aServer();
  const allowed = async (origin) =>
    (await fetch(`${url}/api/health`, { headers: { origin } })).headers.get('access-control-allow-origin');
  expect(await allowed('http://localhost:8081')).toBe('http://localhost:8081');
  expect(await allowed('http://localhost.study.example')).toBeNull();
});
