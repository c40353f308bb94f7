// Raw replies of HuggingFaceTB/SmolLM2-135M-Instruct through llama.cpp, played back by the stand-in.
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { adviceRequest, readAdvice } from '../../src/services/ai/advicePrompt.ts';
import { generateQuestions } from '../../src/services/practice/generation.ts';
import { aServerWithModel } from '../support/perTest.ts';
import { newStudent } from '../support/student.ts';
import replies from './smollm2-135m-replies.json' with { type: 'json' };
import { standInWithClient } from './support.ts';

test("neither broken questions nor copies of the prompt's example give a question", async () => {
  const { standIn, model } = await standInWithClient();
  standIn.play(replies.brokenQuestions, replies.copiedExample);
  const request = { level: 'intermediate', subject: 'Costing', chapter: 'Marginal costing', count: 1, recentStems: [] };
  expect(await generateQuestions(model, request)).toMatchObject({ questions: null, calls: 2 });
});

test('advice is asked for as a list of fixed length, since an open one never ended', () => {
  expect(readAdvice(replies.endlessAdvice.reply)).toBeNull();
  const { jsonSchema } = adviceRequest({ level: 'final', dailyHours: 2, chapters: [{ title: 'A' }, { title: 'B' }] });
  expect(jsonSchema.schema.properties.difficulties).toMatchObject({ minItems: 2, maxItems: 2 });
  expect(readAdvice(replies.advice.reply).ratings).toHaveLength(2);
});

test('its chat answer is kept as written', async () => {
  const { server, model } = await aServerWithModel();
  const student = await newStudent(server);
  model.play(replies.chat);
  const { answer } = await student.need('POST', '/assistant/messages', {
    id: randomUUID(),
    mode: 'explain',
    text: 'Margin of safety',
  });
  expect(answer.text).toBe(replies.chat.reply);
});
