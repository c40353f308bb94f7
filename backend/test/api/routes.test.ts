import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { expect, test } from 'vitest';
import { ALL_ROUTES } from '../../src/routes/allRoutes.ts';
import { outcome } from '../support/http.ts';
import { aSecondInstance, aServer } from '../support/perTest.ts';
import { clientFor, newProStudent, newStudent, signIn } from '../support/student.ts';

const ENDPOINTS = ALL_ROUTES.map(({ endpoint }) => endpoint);
const nameOf = ({ method, path }) => `${method} ${path}`;
const withIds = (path, id = randomUUID()) => path.replace(/:\w+/g, id);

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

test("another student's practice ids give 404", async () => {
  const server = await aServer();
  const [owner, other] = [await newStudent(server), await newProStudent(server)];
  const attempt = await owner.openTest();
  const [{ id: chapterId, topicId }] = owner.chapters;
  const questionId = attempt.questions[0].id;
  const own = await other.openTest();
  const replies = await Promise.all([
    other.startTest({ id: attempt.id }),
    other.startTest({ chapterId }),
    other.ask('PUT', `/chapters/${chapterId}/topic`, { topicId }),
    other.ask('GET', `/practice/generations/${attempt.id}`),
    other.ask('DELETE', `/practice/generations/${attempt.id}`),
    other.ask('GET', `/practice/attempts?before=${attempt.id}`),
    other.ask('GET', `/practice/attempts/${attempt.id}`),
    other.ask('PUT', `/practice/attempts/${attempt.id}/answers/${questionId}`, { chosenIndex: 0 }),
    other.ask('PUT', `/practice/attempts/${own.id}/answers/${questionId}`, { chosenIndex: 0 }),
    other.ask('POST', `/practice/attempts/${attempt.id}/finish`),
    other.ask('POST', `/practice/attempts/${own.id}/finish`, { answers: [{ questionId, chosenIndex: 0 }] }),
    other.ask('PUT', `/practice/questions/${questionId}/report`, { reason: 'other' }),
  ]);
  expect(replies.map(outcome)).toEqual(replies.map(() => '404 not_found'));
  expect(await owner.need('GET', `/practice/attempts/${attempt.id}`)).toEqual(attempt);
});

test('malformed and oversized input gets a clear refusal on every route', async () => {
  const student = await newStudent(await aServer());
  const oversized = JSON.stringify({ text: 'x'.repeat(1 << 20) });
  for (const { method, path, body, params } of ENDPOINTS) {
    for (const bad of body ? ['{"id":', '[]', 'null', '"text"'] : []) {
      expect(outcome(await student.ask(method, withIds(path), bad)), `${path} ${bad}`).toBe('400 invalid_input');
    }
    if (body) expect(outcome(await student.ask(method, withIds(path), oversized)), path).toBe('413 too_large');
    for (const id of params ? ['1', '%00', '%E0%A4'] : []) {
      expect(outcome(await student.ask(method, withIds(path, id))), `${path} ${id}`).toBe('400 invalid_input');
    }
  }
  expect((await student.startTest({ questionCount: 7 })).body.error).toEqual({
    code: 'invalid_input',
    field: 'questionCount',
    message: 'Choose 5, 10 or 20 questions',
  });
  expect(outcome(await student.ask('GET', '/catalog?level=final&level=final'))).toBe('400 invalid_input');
  expect(outcome(await student.ask('GET', '/nothing'))).toBe('404 not_found');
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
