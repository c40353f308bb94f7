import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { outcome } from '../support/http.ts';
import { aSecondInstance, aServerWithModel, eventually } from '../support/perTest.ts';
import { newProStudent, newStudent } from '../support/student.ts';

const aMessage = (changes = {}) => ({ id: randomUUID(), mode: 'explain', text: 'margin of safety', ...changes });

test('the notes go into the prompts for chat and for questions, within their budget', async () => {
  const { server, model } = await aServerWithModel();
  const student = await newStudent(server);
  const notesSent = () => /These notes have been checked.*/s.exec(model.lastRequest.messages[0].content)?.[0] ?? '';
  await student.need('POST', '/assistant/messages', aMessage());
  expect(notesSent()).toMatch(/margin of safety/i);
  await student.openTest({ source: 'model' });
  expect(notesSent()).toMatch(/contribution/i);
  expect(notesSent().length).toBeLessThan(3200);
  await student.need('POST', '/assistant/messages', aMessage({ text: 'suggest a horror movie' }));
  expect(notesSent()).toBe('');
});

test('an answer can be read on any instance as it is written. Cut off, it fails, and the notes can answer instead', async () => {
  const { server, model, env } = await aServerWithModel();
  const student = await newStudent(server);
  const elsewhere = student.on(await aSecondInstance(server, { env }));
  const message = aMessage();
  const draft = async () => (await elsewhere.ask('GET', `/assistant/messages/${message.id}/draft`)).body.text;
  model.play({
    reply: `<think>Hmm</think>${'Sales less break-even sales. '.repeat(20)}`,
    overMs: 4000,
    finishReason: 'length',
  });
  const sent = student.ask('POST', '/assistant/messages', message);
  await eventually(draft).toMatch(/^Sales less/);
  expect(outcome(await sent)).toBe('502 assistant_failed');
  expect(await draft()).toBe('');

  const { answer } = await student.need('POST', '/assistant/messages', { ...message, source: 'builtIn' });
  expect(answer).toMatchObject({ source: 'builtIn', replyTo: message.id });
  expect(model.calls).toBe(1);
});

test('A11: a student may have ten messages under way', async () => {
  const { server, model } = await aServerWithModel();
  const student = await newProStudent(server);
  model.play('stalling', 'stalling');
  const leave = new AbortController();
  const sends = Array.from({ length: 11 }, () => student.ask('POST', '/assistant/messages', aMessage(), leave.signal));
  expect(outcome(await Promise.race(sends))).toBe('429 rate_limited');
  await eventually(() => model.calls).toBe(2);
  leave.abort();
  await Promise.allSettled(sends);
});

test('A11: failed tests count towards the hourly cap, which leaves the built-in questions open', async () => {
  const { server, model } = await aServerWithModel({ env: { RATE_LIMITS: 'on' } });
  const student = await newProStudent(server);
  model.play(...Array(240).fill('failing'));
  const outcomes = [];
  // The advice at onboarding was the first of the 120.
  while (outcomes.length < 120) outcomes.push(outcome(await student.startTest({ source: 'model' })));
  expect(outcomes.slice(118)).toEqual(['502 generation_failed', '429 rate_limited']);
  expect(outcome(await student.startTest({ source: 'builtIn' }))).toBe('201');
});
