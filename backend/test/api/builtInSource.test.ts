import { describe, expect, test } from 'vitest';
import { seeded } from '../../../core/test/support/seeded.ts';
import { updateChapter } from '../../src/database/repositories/chapters.ts';
import { ALL_TOPICS } from '../../src/services/practice/builtIn/allTopics.ts';
import { assembleTest, lengthsOf } from '../../src/services/practice/builtIn/assemble.ts';
import { indexTopics } from '../../src/services/practice/topics.ts';
import { outcome } from '../support/http.ts';
import { aServer, aServerWithModel } from '../support/perTest.ts';
import { newProStudent, newStudent } from '../support/student.ts';

const stemsOf = (questions) => questions.map(({ stem }) => stem);

describe('assembling a test', () => {
  const KINDS = ['definition', 'rule', 'exception', 'application'];
  const concepts = KINDS.flatMap((kind) =>
    ['first', 'second', 'third'].map((place) => ({
      kind,
      stem: `${kind} ${place}`,
      answer: 'Right',
      explanation: 'Because it is.',
      wrong: ['Rent', 'Wages', 'Power'].map((option) => ({ option, note: 'Not so.' })),
    })),
  );
  const topic = { id: 'sample', title: 'Sample', level: 'foundation', chapters: [], concepts };
  const seeds = Array.from({ length: 25 }, (_, seed) => seed);

  test('only the lengths that a topic can fill are offered', () => {
    expect(lengthsOf(topic)).toEqual([5, 10]);
    expect(() => assembleTest(topic, 20, [], seeded(1))).toThrow('cannot fill');
  });

  test('a test takes from every kind before any kind twice', () => {
    for (const seed of seeds) {
      const stems = stemsOf(assembleTest(topic, 5, [], seeded(seed)));
      expect(KINDS.map((kind) => stems.filter((stem) => stem.startsWith(kind)).length).sort()).toEqual([1, 1, 1, 2]);
    }
  });

  test('unseen questions come first, and then those seen longest ago', () => {
    const [first, second, third] = ['first', 'second', 'third'].map((place) => KINDS.map((kind) => `${kind} ${place}`));
    for (const seed of seeds) {
      const stems = stemsOf(assembleTest(topic, 8, [...first, ...second], seeded(seed)));
      expect(stems.sort()).toEqual([...second, ...third].sort());
    }
  });
});

describe("finding a chapter's topic", () => {
  const { forChapter } = indexTopics([
    {
      id: 'divisions',
      title: 'Divisions',
      level: 'intermediate',
      chapters: [{ paper: '12', title: 'Transfer Pricing' }],
    },
    { id: 'tax', title: 'Tax', level: 'final', chapters: [{ paper: '15', title: 'Transfer Pricing' }] },
    { id: 'money', title: 'Money and Banking', level: 'foundation', chapters: [], aliases: ['R.B.I.', 'Basics'] },
    { id: 'law', title: 'Law', level: 'foundation', chapters: [], aliases: ['Basics'] },
  ]);
  const typed = (title) => ({ title, catalogPaper: null, catalogTitle: null, chosenTopicId: null });

  test.each([
    ['MONEY & banking!', 'foundation', 'money'],
    ['rbi', 'final', 'money'],
    ['transfer-pricing', 'intermediate', 'divisions'],
    ['transfer-pricing', 'final', 'tax'],
    ['transfer-pricing', 'foundation', undefined],
    ['Basics', 'foundation', undefined],
    ['Money', 'foundation', undefined],
    ['???', 'foundation', undefined],
  ])('typed as %s at %s it is %s', (title, level, id) => {
    expect(forChapter(typed(title), level)?.id).toBe(id);
  });

  test('a catalogue chapter goes by its paper, never by its title alone', () => {
    const copy = (catalogPaper) => ({ ...typed('Law'), catalogPaper, catalogTitle: 'Transfer Pricing' });
    expect(['12', '15', '16'].map((paper) => forChapter(copy(paper), 'final')?.id)).toEqual([
      'divisions',
      'tax',
      undefined,
    ]);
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
  const topic = ALL_TOPICS.find(({ families = [], concepts = [] }) => !families.length && concepts.length >= 20);
  await student.need('PUT', `/chapters/${student.chapters[0].id}/topic`, { topicId: topic.id });
  const stems = [];
  for (let round = 0; round < 4; round += 1)
    stems.push(...stemsOf((await student.openTest({ source: 'builtIn' })).questions));
  expect(new Set(stems).size).toBe(20);
  expect(model.calls).toBe(0);
});
