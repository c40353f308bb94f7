import { expect, onTestFinished, test } from 'vitest';
import { outcome } from '../support/http.ts';
import { aSecondInstance, aServer } from '../support/perTest.ts';
import { startPostingProvider, startProvider } from '../support/services.ts';
import { clientFor, newStudent } from '../support/student.ts';

const redirectOf = async (url) => new URL((await fetch(url, { redirect: 'manual' })).headers.get('location'));

async function setUp() {
  const provider = await startProvider();
  onTestFinished(provider.close);
  const env = { ...provider.env, PUBLIC_URL: 'https://localhost' };
  const server = await aServer({ env });
  async function visit(from = 'web') {
    const { url, secret } = await clientFor(server).need('POST', '/auth/social/start', { from });
    const back = await redirectOf(url);
    return { url: new URL(url), back, reply: { query: back.search, secret } };
  }
  const finish = (reply, on = server) => clientFor(on).ask('POST', '/auth/social/finish', reply);
  return { provider, server, env, visit, finish, signIn: async () => finish((await visit()).reply) };
}

test('uses the code flow with PKCE, joins the account of a verified email, and needs no one instance', async () => {
  const { server, env, visit, finish } = await setUp();
  const student = await newStudent(server, {}, 'asha@example.com');
  const { url, back, reply } = await visit();
  expect(Object.fromEntries(url.searchParams)).toMatchObject({ response_type: 'code', code_challenge_method: 'S256' });
  expect(back.origin + back.pathname).toBe('https://localhost/sign-in/callback');
  expect(url.href + back.href).not.toContain(reply.secret);
  expect((await finish(reply, await aSecondInstance(server, { env }))).body.accountId).toBe(student.id);
  expect(outcome(await finish(reply))).toBe('400 sign_in_failed');
});

test.each([false, undefined, 'false'])('an email whose verified claim is %s opens no account', async (claim) => {
  const { provider, server, signIn } = await setUp();
  await newStudent(server, {}, 'asha@example.com');
  provider.claims.email_verified = claim;
  expect(outcome(await signIn())).toBe('400 sign_in_failed');
});

test('a reply is useless without the secret of the app that began it', async () => {
  const { visit, finish } = await setUp();
  const [theirs, mine] = [await visit(), await visit()];
  expect(outcome(await finish({ query: theirs.reply.query, secret: mine.reply.secret }))).toBe('400 sign_in_failed');
  mine.back.searchParams.set('code', theirs.back.searchParams.get('code'));
  expect(outcome(await finish({ query: mine.back.search, secret: mine.reply.secret }))).toBe('400 sign_in_failed');
});

test('the account outlives a change of email at the provider, but not its deletion', async () => {
  const { provider, server, signIn } = await setUp();
  const first = (await signIn()).body;
  provider.claims.email = 'asha.new@example.com';
  expect((await signIn()).body.accountId).toBe(first.accountId);
  await clientFor(server, first.token).need('DELETE', '/me');
  const { accountId } = (await signIn()).body;
  expect(accountId).toMatch(/^[0-9a-f-]{36}$/);
  expect(accountId).not.toBe(first.accountId);
});

test('a sign-in begun on a phone is handed back to the app', async () => {
  const { server, visit, finish } = await setUp();
  const { back, reply } = await visit('app');
  const handed = await redirectOf(server.url + back.pathname + back.search);
  expect(handed.href).toBe(`cmaplanner://sign-in${back.search}`);
  expect(outcome(await finish({ ...reply, query: handed.search }))).toBe('200');
});

test('with no provider set, the server says so', async () => {
  const { ask, need } = clientFor(await aServer());
  expect(await need('GET', '/server')).toEqual({ socialProvider: null, mailsCodes: false, sentryDsn: null });
  expect(outcome(await ask('POST', '/auth/social/start', { from: 'web' }))).toBe('400 sign_in_failed');
});

test.each([
  [true, '200'],
  [false, '400 sign_in_failed'],
])('H8: an email with no verified claim and an xms_edov of %s, as Entra sends it, gives %s', async (edov, expected) => {
  const { provider, signIn } = await setUp();
  Object.assign(provider.claims, { email_verified: undefined, xms_edov: edov });
  expect(outcome(await signIn())).toBe(expected);
});

test('H8: a reply that is posted, as Apple sends it, reaches the phone app and signs in', async () => {
  const provider = await startPostingProvider();
  onTestFinished(provider.close);
  const server = await aServer({ env: { ...provider.env, PUBLIC_URL: 'https://study.example' } });
  const { url, secret } = await clientFor(server).need('POST', '/auth/social/start', { from: 'app' });
  const body = new URLSearchParams(await (await fetch(url)).json());
  const posted = await fetch(`${server.url}/sign-in/callback`, { method: 'POST', body, redirect: 'manual' });
  const back = await redirectOf(server.url + posted.headers.get('location'));
  expect([posted.status, back.protocol, back.href.includes('Asha')]).toEqual([303, 'cmaplanner:', false]);
  expect(outcome(await clientFor(server).ask('POST', '/auth/social/finish', { query: back.search, secret }))).toBe(
    '200',
  );
});
