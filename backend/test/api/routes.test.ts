import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { aBusyStudent, aStudentInEveryTable } from '../support/busyStudent.ts';
import { outcome } from '../support/http.ts';
import { aSecondInstance, aServer } from '../support/perTest.ts';
import { ENDPOINTS, fieldsOf, send, validRequest, withField } from '../support/requests.ts';
import { clientFor, signIn } from '../support/student.ts';
import { allRows } from '../support/tables.ts';

const nameOf = ({ method, path }) => `${method} ${path}`;
const withIds = (path) => path.replace(/:\w+/g, randomUUID());

test('every endpoint of the contract is served once', async () => {
  const files = readdirSync(new URL('../../../core/src/api', import.meta.url));
  const modules = await Promise.all(files.map((file) => import(`../../../core/src/api/${file.slice(0, -3)}.ts`)));
  const groups = modules.flatMap(Object.entries).filter(([name]) => name.endsWith('Api'));
  const declared = groups.flatMap(([, group]) => Object.values(group));
  expect(ENDPOINTS.map(nameOf).sort()).toEqual(declared.map(nameOf).sort());
});

test('every route asks for the access that it declares', async () => {
  const server = await aServer();
  const newcomer = await signIn(server);
  for (const { method, path, access } of ENDPOINTS.filter((endpoint) => endpoint.access !== 'public')) {
    for (const token of [undefined, 'made-up']) {
      expect(outcome(await clientFor(server, token).ask(method, withIds(path))), path).toBe('401 unauthorized');
    }
    if (access === 'student')
      expect(outcome(await newcomer.ask(method, withIds(path))), path).toBe('409 onboarding_needed');
  }
});

/** The paths of all the fields that a JSON Schema declares, with `0` for the items of a list. Of a union, the first kind's. */
function declaredIn({ properties = {}, items, anyOf, oneOf = anyOf }, above) {
  if (oneOf) return declaredIn(oneOf[0], above);
  return Object.entries(items ? { 0: items } : properties).flatMap(([key, field]) => [
    `${above}.${key}`,
    ...declaredIn(field, `${above}.${key}`),
  ]);
}

/** These need a mailed code or a provider, and have tests of their own. */
const REAL_SIGN_IN = ['POST /auth/code', 'POST /auth/social/start', 'POST /auth/social/finish'];

test('the sweeps have a request for every route, which gives every field and succeeds', async () => {
  const server = await aServer();
  for (const endpoint of ENDPOINTS) {
    const request = await validRequest(server, endpoint, await aBusyStudent(server));
    const declared = ['params', 'query', 'body']
      .filter((part) => endpoint[part])
      .flatMap((part) => [part, ...declaredIn(z.toJSONSchema(endpoint[part], { io: 'input' }), part)]);
    const given = fieldsOf(request.parts).map(({ path }) => path);
    expect(given.filter((path) => !/\.[1-9]$/.test(path)).sort(), endpoint.name).toEqual(declared.sort());
    const status = REAL_SIGN_IN.includes(endpoint.name) ? 400 : (endpoint.status ?? 200);
    expect((await send(server, endpoint, request)).status, endpoint.name).toBe(status);
  }
});

/** Where a stranger's id is treated as any unknown id is, and so is not refused. */
const HARMLESS = {
  'POST /tasks/completions body.completions.0.taskId': '200',
  'POST /sessions body.taskId': '201',
  'POST /tasks/completions body.completions.0.task.chapterId': '200',
  'POST /sessions body.task.chapterId': '201',
  'PUT /subjects/order body.subjectIds.0': '200',
  'PUT /subjects/:id/order body.chapterIds.0': '200',
  // These ids are unique only among a student's own.
  'POST /sessions body.id': '201',
  'POST /subjects body.id': '201',
  'POST /billing/purchase body.id': '200',
};

test("another student's id, in any path, query or body, shows nothing of theirs and changes nothing", async () => {
  const server = await aServer();
  const owner = await aStudentInEveryTable(server, 'Secret');
  const ownersRows = Object.values(await allRows(server)).flat();
  const other = await aBusyStudent(server);
  const outcomes = {};
  let shown = '';

  for (const endpoint of ENDPOINTS) {
    const theirs = await validRequest(server, endpoint, owner, { repeat: true });
    const ids = fieldsOf(theirs.parts).filter(({ value }) => z.uuid().safeParse(value).success);
    let withAllIds;
    for (const { path, value } of ids) {
      const own = await validRequest(server, endpoint, other);
      const reply = await send(server, endpoint, withField(own, path, value));
      outcomes[`${endpoint.name} ${path}`] = outcome(reply);
      shown += reply.text;
      withAllIds = withField(withAllIds ?? own, path, value);
    }
    if (withAllIds) shown += (await send(server, endpoint, withAllIds)).text;
  }

  const mock = { id: randomUUID(), kind: 'mock', subjectId: owner.chapter.subjectId };
  outcomes['a mock body.subjectId'] = outcome(await other.ask('POST', '/practice/attempts', mock));

  const refused = Object.fromEntries(Object.keys(outcomes).map((field) => [field, '404 not_found']));
  expect(outcomes).toEqual({ ...refused, ...HARMLESS });
  shown += JSON.stringify(await other.sync());
  expect(shown).not.toMatch(new RegExp(`Secret|${owner.id}|${owner.chapter.id}`));
  const rowsNow = new Set(Object.values(await allRows(server)).flat());
  expect(ownersRows.filter((row) => !rowsNow.has(row))).toEqual([]);
});

test('an account has 600 requests a minute over all instances, and others at its address are not held up', async () => {
  const env = { RATE_LIMITS: 'on' };
  const server = await aServer({ env });
  const [busy, neighbour] = [await signIn(server), await signIn(server)];
  const clients = [busy, clientFor(await aSecondInstance(server, { env }), busy.token)];
  const outcomes = [];
  for (let batch = 0; batch < 16; batch += 1) {
    const replies = await Promise.all(Array.from({ length: 40 }, (_, index) => clients[index % 2].ask('GET', '/me')));
    outcomes.push(...replies.map(outcome));
  }
  expect(outcomes).toEqual([...Array(600).fill('200'), ...Array(40).fill('429 rate_limited')]);
  expect([outcome(await neighbour.ask('GET', '/me')), outcome(await busy.ask('GET', '/health'))]).toEqual([
    '200',
    '200',
  ]);

  server.clock.advance(60_000);
  expect(outcome(await busy.ask('GET', '/me'))).toBe('200');
  expect(await server.context.db.selectFrom('rateCounts').select('key').execute()).toHaveLength(1);
});
