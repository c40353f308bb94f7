// Practice, chat and plan advice through the model at AI_BASE_URL. A weak model may fail a request, but only cleanly.
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { answersScoring } from '../support/answers.ts';
import { outcome } from '../support/http.ts';
import { aServer } from '../support/perTest.ts';
import { newProStudent, newStudent } from '../support/student.ts';

if (!process.env.AI_BASE_URL) throw new Error('Set AI_BASE_URL and AI_MODEL: see docs/model.md');
const env = Object.fromEntries(Object.entries(process.env).filter(([name]) => name.startsWith('AI_')));

/** Node gives up on a reply after five minutes. Asking again under the same id joins the same work, as the app does. */
const patiently = (call) =>
  call().catch((error) => (error.cause?.code === 'UND_ERR_HEADERS_TIMEOUT' ? patiently(call) : Promise.reject(error)));

test('the model can be reached, and streams words', async () => {
  const { context } = await aServer({ env });
  const { text } = await context.model.ask({
    messages: [{ role: 'user', content: 'Say hello.' }],
    maxTokens: 20,
    temperature: 0,
  });
  expect(text).toMatch(/\w/);
});

test('a test is delivered whole and can be scored, or fails without spending the free test', async ({ annotate }) => {
  const server = await aServer({ env });
  const student = await newStudent(server);
  const id = randomUUID();
  const reply = await patiently(() => student.startTest({ id, source: 'model' }));
  await annotate(outcome(reply));
  if (reply.status === 201) {
    expect(await student.finish(id, { answers: await answersScoring(server, id, 5) })).toMatchObject({ correct: 5 });
  } else {
    expect([outcome(reply), outcome(await student.startTest({ source: 'builtIn' }))]).toEqual([
      '502 generation_failed',
      '201',
    ]);
  }
});

test('a doubt is answered with no reasoning shown, or fails and is answered from the notes', async ({ annotate }) => {
  const student = await newStudent(await aServer({ env }));
  const message = { id: randomUUID(), mode: 'explain', text: 'What is the margin of safety?' };
  const reply = await patiently(() => student.ask('POST', '/assistant/messages', message));
  await annotate(outcome(reply));
  expect(['201', '502 assistant_failed']).toContain(outcome(reply));
  const { answer } = await student.need('POST', '/assistant/messages', { ...message, source: 'builtIn' });
  expect(answer.source).toBe(reply.status === 201 ? 'model' : 'builtIn');
  expect(answer.text).not.toMatch(/<\/?think|<\||\[THINK/i);
});

test('a replan with advice, taken or not, still plans every chapter', async () => {
  const student = await newProStudent(await aServer({ env }));
  const { tasks } = await student.need('POST', '/plan/regenerate');
  expect(new Set(tasks.map(({ chapterId }) => chapterId))).toEqual(new Set(student.chapters.map(({ id }) => id)));
});
