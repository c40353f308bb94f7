import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { DAY_MS } from '../../../mobile/test/stores/support/study.ts';
import { answersScoring } from '../support/answers.ts';
import { outcome } from '../support/http.ts';
import { aServer, aServerWithModel } from '../support/perTest.ts';
import { newStudent } from '../support/student.ts';

async function afterMistakes({ wrong = 2, choices = { mix: 'theory' }, profile = {}, given } = {}) {
  const server = given ?? (await aServer());
  const student = await newStudent(server, { examDate: '2027-09-01', ...profile });
  const sit = async ({ id }, right) => student.finish(id, { answers: await answersScoring(server, id, right) });
  const result = await sit(await student.openTest(choices), 5 - wrong);
  return {
    ...student,
    server,
    sit,
    missed: result.questions.slice(5 - wrong),
    startReview: () => student.ask('POST', '/practice/attempts', { id: randomUUID(), kind: 'review' }),
    async dueIn(days) {
      server.clock.advance(days * DAY_MS);
      return (await student.sync()).reviewsDue;
    },
  };
}
const sorted = (questions, field) => questions.map((question) => question[field]).sort();

test('a mistake is due the next day, again the day after it is missed, and ever later once it is learnt', async () => {
  const { missed, dueIn, startReview, sit, sync, need } = await afterMistakes();
  expect([await dueIn(0), outcome(await startReview()), await dueIn(1)]).toEqual([0, '409 nothing_due', 2]);
  const before = await sync();
  const review = await sit((await startReview()).body, 0);
  expect([sorted(review.questions, 'itemId'), review.instantAnswers]).toEqual([sorted(missed, 'itemId'), true]);
  expect([await dueIn(0), await dueIn(1)]).toEqual([0, 2]);

  const waits = [];
  while (waits.length < 3) {
    expect((await sit((await startReview()).body, 2)).points).toBe(0);
    expect((await need('GET', '/practice/overview')).freeTestUsedOn).toBeNull();
    let days = 1;
    while ((await dueIn(1)) === 0) days += 1;
    waits.push(days);
  }
  expect(waits[0] < waits[1] && waits[1] < waits[2], String(waits)).toBe(true);
  const after = await sync();
  expect([after.chapters[0].practice, after.scoreDays.filter(({ points }) => points)]).toEqual([
    { correct: 3, total: 5 },
    before.scoreDays,
  ]);
});

test('a calculation comes back with new figures', async () => {
  const { missed, dueIn, startReview, sit } = await afterMistakes({ wrong: 1, choices: { mix: 'calculations' } });
  await dueIn(1);
  const [again] = (await sit((await startReview()).body, 1)).questions;
  expect([again.itemId, again.stem === missed[0].stem]).toEqual([missed[0].itemId, false]);
});

test("a model's question comes back as it was, with no call to the model", async () => {
  const { server, model } = await aServerWithModel();
  const { missed, dueIn, startReview, sit } = await afterMistakes({ choices: {}, given: server });
  await dueIn(1);
  const keys = (questions) => questions.map(({ stem, options, correctIndex }) => [stem, options[correctIndex]]).sort();
  expect(keys((await sit((await startReview()).body, 1)).questions)).toEqual(keys(missed));
  expect([await dueIn(1), model.calls]).toEqual([1, 1]);
});

test('a reported question does not come back, nor do those of a deleted chapter', async () => {
  const { missed, dueIn, need, chapters, startReview } = await afterMistakes();
  await need('PUT', `/practice/questions/${missed[0].id}/report`, { reason: 'wrong_key' });
  expect(await dueIn(1)).toBe(1);
  await need('DELETE', `/chapters/${chapters[0].id}`);
  expect([await dueIn(0), outcome(await startReview())]).toEqual([0, '409 nothing_due']);
});

test('a review is the 20 that have been due longest, and blanks are mistakes', async () => {
  const profile = { level: 'foundation', catalogSubjectIds: ['paper-1'], subjects: [] };
  const { missed, dueIn, openTest, finish, startReview } = await afterMistakes({ profile });
  await dueIn(1);
  await finish((await openTest({ questionCount: 20 })).id);
  expect(await dueIn(1)).toBe(22);
  const { questions } = (await startReview()).body;
  expect([questions.length, sorted(questions.slice(0, 2), 'stem')]).toEqual([20, sorted(missed, 'stem')]);
});
