import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { answersScoring } from '../support/answers.ts';
import { aServer } from '../support/perTest.ts';
import { newProStudent } from '../support/student.ts';

async function anAsker(profile = { catalogSubjectIds: ['paper-8', 'paper-12'], subjects: [] }) {
  const server = await aServer();
  const student = await newProStudent(server, profile);
  const ask = async (text, changes = {}) =>
    (await student.need('POST', '/assistant/messages', { id: randomUUID(), mode: 'explain', text, ...changes })).answer;
  return { server, student, ask };
}

test.each([
  ['an abbreviation', 'eoq formula', /√/],
  ['a misspelling', 'allocation vs aportionment of overheads', /apportion/i],
  ['everyday words', 'money already spent, does it matter for a decision', /sunk/i],
  ['Hinglish', 'cheque bounce ho gaya to notice kitne din me bhejna hai', /30 days/],
  ['a provision', '80c max limit', /1,50,000/],
])('Explain copes with %s', async (_, doubt, fact) => {
  const answer = await (await anAsker()).ask(doubt);
  expect(answer).toMatchObject({ source: 'builtIn', text: expect.stringMatching(fact), topicId: expect.any(String) });
  expect(answer.text).toMatch(/^From the built-in notes on \*\*.+\*\*/);
});

test("Explain prefers the student's level", async () => {
  const [foundation, intermediate] = [
    await anAsker({ level: 'foundation', catalogSubjectIds: ['paper-1'], subjects: [] }),
    await anAsker({ catalogSubjectIds: ['paper-5'], subjects: [] }),
  ];
  expect((await foundation.ask('stoppage in transit')).topicId).toBe('foundation-sale-of-goods-act');
  expect((await intermediate.ask('stoppage in transit')).topicId).toMatch(/^intermediate-/);
});

test('a message about something else gets no notes, in any mode that searches', async () => {
  const { ask } = await anAsker();
  for (const mode of ['explain', 'solve', 'summary']) {
    for (const text of [
      'hello',
      'chicken stock for 4 people',
      'capital of australia',
      'who won ipl',
      'r u a real person or robot',
      '???',
      '\u0301'.repeat(20),
    ]) {
      expect(await ask(text, { mode }), text).toMatchObject({
        text: expect.stringContaining('have nothing on that'),
        topicId: null,
      });
    }
  }
});

test("Summary gives a chapter's key points, or a paper's focus areas and the student's weak spots", async () => {
  const { server, student, ask } = await anAsker();
  expect(await ask('marginal costing', { mode: 'summary' })).toMatchObject({
    text: expect.stringMatching(/Key points\n\n\* \*\*.*contribution/is),
    topicId: 'marginal-costing',
  });
  const chapter = student.chapters.find(({ topicId }) => topicId === 'marginal-costing');
  const { id } = await student.openTest({ chapterId: chapter.id });
  await student.finish(id, { answers: await answersScoring(server, id, 1) });
  expect((await ask('paper 12', { mode: 'summary' })).text).toMatch(
    /% of the marks.*weak spots\n\n\* \*\*Marginal Costing\*\*: 1 of 5 right/s,
  );
  expect((await ask('What next?', { mode: 'tips' })).text).toMatch(
    /\*\*Marginal Costing\*\* is weak, with 1 of 5 right.*Memory aids/s,
  );
});

test("Solve gives a practice question's slip, working and section", async () => {
  const { server, student, ask } = await anAsker();
  const { id } = await student.openTest();
  const [question] = (await student.finish(id, { answers: await answersScoring(server, id, 0) })).questions;
  const { text } = await ask('Why?', { mode: 'solve', questionId: question.id });
  const plain = text.replace(/&#(\d+);/g, (_, code) => String.fromCharCode(code));
  for (const part of [question.optionNotes[question.chosenIndex], question.explanation, 'From the built-in notes on']) {
    expect(plain).toContain(part);
  }
});

test.each([
  ['Fixed cost is 80000, selling price 25 and variable cost 15 per unit. Find break even units', /break.even output/i],
  [
    'annual demand 12000 units, ordering cost rs 150 per order, carrying cost rs 10 per unit. find economic order quantity',
    /order/i,
  ],
])('Solve gives a worked example like a typed problem, with other figures: %s', async (problem, kind) => {
  const { text } = await (await anAsker()).ask(problem, { mode: 'solve' });
  expect(text).toContain('These are not your figures');
  expect(text.split('### A worked example')[1]).toMatch(kind);
});
