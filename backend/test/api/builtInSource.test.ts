import { describe, expect, test } from 'vitest';
import { updateChapter } from '../../src/database/repositories/chapters.ts';
import { bank } from '../../src/services/bank.ts';
import { titleMatcher } from '../../src/services/practice/titleMatcher.ts';
import { outcome } from '../support/http.ts';
import { aServer, aServerWithModel } from '../support/perTest.ts';
import { newProStudent, newStudent } from '../support/student.ts';

const stemsOf = (questions) => questions.map(({ stem }) => stem);

describe("finding a typed chapter's topic", () => {
  const match = titleMatcher([
    { id: 'divisions', title: 'Divisions', level: 'intermediate', aliases: ['Transfer Pricing'] },
    { id: 'tax', title: 'Transfer pricing', level: 'final', aliases: [] },
    { id: 'money', title: 'Money and Banking', level: 'foundation', aliases: ['R.B.I.', 'Basics'] },
    { id: 'law', title: 'Law', level: 'foundation', aliases: ['Basics'] },
  ]);

  test.each([
    ...['Chapter 4: Law', '4. Law', 'Ch 2 - Law', 'Module 3: Law', 'Unit IV Law', '(4) Law', '4.2 Law'].map((title) => [
      title,
      'foundation',
      'law',
    ]),
    ['MONEY & banking!', 'foundation', 'money'],
    ['rbi', 'final', 'money'],
    ['transfer-pricing', 'intermediate', 'divisions'],
    ['transfer-pricing', 'final', 'tax'],
    ['transfer-pricing', 'foundation', undefined],
    ['Basics', 'foundation', undefined],
    ['Money', 'foundation', undefined],
    ['???', 'foundation', undefined],
  ])('typed as %s at %s it is %s', (title, level, id) => {
    expect(match(title, level) ?? undefined).toBe(id);
  });
});

test("a typed chapter needs the student's choice of topic, which is remembered and can be changed", async () => {
  const student = await newStudent(await aServer());
  const { id: chapterId } = student.chapters[1];
  expect(outcome(await student.startTest({ chapterId }))).toBe('409 topic_needed');

  const { modelConnected, topics } = await student.need('GET', '/practice/sources');
  expect(modelConnected).toBe(false);
  const choose = (topicId) => student.ask('PUT', `/chapters/${chapterId}/topic`, { topicId });
  expect(outcome(await choose('no-such-topic'))).toBe('400 invalid_input');
  for (const { id } of topics.slice(0, 2)) {
    expect((await choose(id)).body.chapter.topicId).toBe(id);
    expect((await student.sync()).chapters[1].topicId).toBe(id);
  }
  expect(await student.openTest({ chapterId })).toMatchObject({ source: 'builtIn', chapterTitle: 'Class notes' });
});

test('a catalogue chapter keeps its topic when renamed, and with none it needs the model', async () => {
  const server = await aServer();
  await server.context.db
    .updateTable('catalogChapters')
    .set({ topicId: null })
    .where('title', '=', 'Responsibility Accounting')
    .execute();
  const student = await newStudent(server, { catalogSubjectIds: ['paper-12'], subjects: [] });
  const [marginal, bare] = ['Marginal Costing', 'Responsibility Accounting'].map((wanted) =>
    student.chapters.find(({ title }) => title === wanted),
  );
  const { topicId } = marginal;
  expect(outcome(await student.startTest({ chapterId: bare.id }))).toBe('409 model_needed');
  expect(outcome(await student.startTest({ chapterId: marginal.id, source: 'model' }))).toBe('409 model_needed');
  expect(outcome(await student.ask('PUT', `/chapters/${bare.id}/topic`, { topicId }))).toBe('400 invalid_input');

  await updateChapter(server.context.db, marginal.id, { title: 'CVP' });
  expect((await student.sync()).chapters[marginal.position]).toMatchObject({
    title: 'CVP',
    topicId: expect.any(String),
  });
  expect(outcome(await student.startTest({ chapterId: marginal.id }))).toBe('201');
});

test('built-in questions can be chosen beside a model, and do not repeat while there are unseen ones', async () => {
  const { server, model } = await aServerWithModel();
  const student = await newProStudent(server);
  await student.need('PUT', `/chapters/${student.chapters[0].id}/topic`, { topicId: 'foundation-contract-act' });
  const stems = [];
  for (let round = 0; round < 4; round += 1)
    stems.push(...stemsOf((await student.openTest({ source: 'builtIn' })).questions));
  expect(new Set(stems).size).toBe(20);
  expect(model.calls).toBe(0);
});

const GROUP_ONE = { catalogSubjectIds: [5, 6, 7, 8].map((paper) => `paper-${paper}`), subjects: [] };

test('a Group I student has notes and a 20-question test on every chapter, each question with its section', async () => {
  const student = await newProStudent(await aServer(), GROUP_ONE);
  expect(student.chapters).toHaveLength(34);
  for (const { id: chapterId, title } of student.chapters) {
    const { markdown } = await student.need('GET', `/chapters/${chapterId}/notes`);
    expect(markdown, title).toMatch(/^# .+\n\n## [^{]+\n/);
    const { questions } = await student.finish((await student.openTest({ chapterId, questionCount: 20 })).id);
    expect(new Set(stemsOf(questions)).size, title).toBe(20);
    const { topicId, section } = questions[0].notes;
    expect((await student.need('GET', `/topics/${topicId}/notes`)).sections.map(({ id }) => id)).toContain(section);
  }
});

test('a chapter with no topic has no notes', async () => {
  const student = await newStudent(await aServer());
  expect(outcome(await student.ask('GET', `/chapters/${student.chapters[1].id}/notes`))).toBe('404 not_found');
});

test('a test can be theory, calculations or one unit, and what it sets is counted as seen', async () => {
  const student = await newProStudent(await aServer(), GROUP_ONE);
  const {
    id: chapterId,
    topicId,
    weightPercent,
  } = student.chapters.find(({ title }) => title === 'Methods of Costing');
  const seen = new Set();
  async function itemsOf(choices) {
    const { questions } = await student.finish((await student.openTest({ chapterId, ...choices })).id);
    return questions.map(({ itemId }) => seen.add(itemId) && bank.item(itemId));
  }
  const { mixes, units } = await student.need('GET', `/topics/${topicId}/tests`);
  expect([weightPercent, mixes.map(({ mix }) => mix)]).toEqual([30, ['mixed', 'theory', 'calculations']]);
  expect(await itemsOf({ mix: 'theory' })).toMatchObject(Array(5).fill({ kind: 'concept' }));
  expect(await itemsOf({ mix: 'calculations' })).toMatchObject(Array(5).fill({ kind: 'family' }));
  expect(await itemsOf({ unit: units[1].id })).toMatchObject(Array(5).fill({ unit: units[1].id }));
  expect(outcome(await student.startTest({ chapterId, unit: 'constructor' }))).toBe('400 invalid_input');
  const { coverage } = await student.need('GET', '/practice/overview');
  expect(coverage).toContainEqual({ topicId, seen: seen.size, total: bank.items(bank.topic(topicId)).length });
});

test('an open test gives away no item, source or section, since each can tell the key', async () => {
  const student = await newStudent(await aServer(), GROUP_ONE);
  const open = await student.startTest({ chapterId: student.chapters[1].id });
  expect(open.text).not.toMatch(/itemId|citation|"notes"/);
  for (const { citation } of (await student.finish(open.body.id)).questions) expect(citation).toMatch(/checked/);
});
