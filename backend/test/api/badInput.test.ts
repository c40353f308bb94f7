import { gzipSync } from 'node:zlib';
import { expect, onTestFinished, test } from 'vitest';
import { runDailyJob } from '../../src/jobs/daily.ts';
import { DAY_MS } from '../../src/services/time.ts';
import { aBusyStudent } from '../support/busyStudent.ts';
import { outcome } from '../support/http.ts';
import { aServer } from '../support/perTest.ts';
import { ENDPOINTS, fieldsOf, send, validRequest, withField } from '../support/requests.ts';
import { startProvider } from '../support/services.ts';
import { clientFor, newStudent } from '../support/student.ts';

const WRONG_TYPES = [undefined, null, true, 7, 'text', [], [null], {}];
const BAD_NUMBERS = [-1, 0, 0.001, 2 ** 31, 2 ** 53, 1e308, -1e308, '1e999'];
const BAD_MOMENTS = [
  '0000-01-01',
  '9999-12-31',
  '2027-02-30',
  '0000-01-01T00:00:00+23:59',
  '9999-12-31T23:59:59.999999999999-23:59',
  '2027-03-10T23:59:60Z',
];
const BAD_ZONES = ['IST', '+05:30', 'Etc/Unknown', 'Factory', 'asia/kolkata', '2027-03-10T00:00Z'];

/** What to try in place of a good value. An address can hold less than a body, and cannot have a part left out. */
function spoilt({ path, value }) {
  const inBody = path.startsWith('body');
  const length = inBody ? 900_000 : 8000;
  const values = inBody ? [...WRONG_TYPES] : ['7', [value, value]];
  if (typeof value === 'number') values.push(...BAD_NUMBERS);
  if (Array.isArray(value)) values.push([...value, ...value], Array(1001).fill(value[0]), Array(300_000).fill({}));
  if (typeof value === 'string') {
    values.push(' ', `${value}\0`, `${value}\ud800`, 'x'.repeat(length), `${'1'.repeat(length)}@`, '__proto__');
    if (/^\d{4}-/.test(value)) values.push(...BAD_MOMENTS);
    if (path.endsWith('.tz')) values.push(...BAD_ZONES);
  }
  return values;
}

const WITH_INPUT = ENDPOINTS.filter(({ params, query, body }) => params ?? query ?? body);

test.each(WITH_INPUT)('$name takes or clearly refuses each field, however it is spoilt', async (endpoint) => {
  const provider = endpoint.path.includes('social') ? await startProvider() : null;
  if (provider) onTestFinished(provider.close);
  const logged = [];
  const server = await aServer({
    env: { ...provider?.env, PUBLIC_URL: 'https://localhost' },
    logTo: { write: (line) => logged.push(line) },
  });
  const fresh = async () => validRequest(server, endpoint, await aBusyStudent(server));
  let request = await fresh();

  for (const field of fieldsOf(request.parts).filter(({ path }) => path.includes('.'))) {
    for (const value of spoilt(field)) {
      const { ok, status, body } = await send(server, endpoint, withField(request, field.path, value));
      const tried = `${field.path} = ${JSON.stringify(value)?.slice(0, 60)}`;
      expect.soft(status, tried).toBeLessThan(500);
      if (!ok) expect.soft(body.error.message, tried).toMatch(/^[A-Z].{5,150}$/);
      if (!ok || endpoint.access === 'public') continue;
      // What was taken must be readable again. It may also have used the request up, as onboarding does.
      expect.soft(outcome(await clientFor(server, request.token).ask('GET', '/sync')), tried).toBe('200');
      request = await fresh();
    }
  }
  server.clock.advance(DAY_MS);
  await runDailyJob(server.context);
  expect(logged).toEqual([]);
});

test('a body that cannot be read, or is over 1 MB, is refused on every route', async () => {
  const server = await aServer();
  const student = await aBusyStudent(server);
  const deep = '['.repeat(200_000) + ']'.repeat(200_000);
  const oversized = JSON.stringify({ text: 'x'.repeat(1 << 20) });
  for (const endpoint of ENDPOINTS.filter(({ method }) => method !== 'GET')) {
    const request = await validRequest(server, endpoint, student);
    const outcomeOf = async (body) => outcome(await send(server, endpoint, withField(request, 'body', body)));
    for (const bad of ['{"id":', 'null', '"text"', ...(endpoint.body ? ['[]', deep] : [])]) {
      expect(await outcomeOf(bad), `${endpoint.name} ${bad.slice(0, 9)}`).toBe('400 invalid_input');
    }
    expect(await outcomeOf(oversized), endpoint.name).toBe('413 too_large');
  }
});

test.each([
  ['a form', { 'content-type': 'application/x-www-form-urlencoded' }, 'email=a@example.com', 400],
  ['an unknown charset', { 'content-type': 'application/json; charset=klingon' }, '{}', 400],
  ['an unknown encoding', { 'content-encoding': 'zip' }, '{}', 400],
  ['broken gzip', { 'content-encoding': 'gzip' }, '{}', 400],
  ['gzip of over 1 MB', { 'content-encoding': 'gzip' }, gzipSync(' '.repeat(1 << 22)), 413],
])('%s is refused', async (_name, headers, body, status) => {
  const { url } = await aServer();
  const init = { method: 'POST', body, headers: { 'content-type': 'application/json', ...headers } };
  const response = await fetch(`${url}/api/auth/email`, init);
  expect([response.status, await response.json()]).toMatchObject([status, { error: { message: expect.any(String) } }]);
});

test('a refusal names the field, and an unknown address gives 404', async () => {
  const student = await newStudent(await aServer());
  expect((await student.startTest({ questionCount: 7 })).body.error).toEqual({
    code: 'invalid_input',
    field: 'questionCount',
    message: 'Choose 5, 10 or 20 questions',
  });
  expect(outcome(await student.ask('GET', '/nothing'))).toBe('404 not_found');
});
