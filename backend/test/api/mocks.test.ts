import { randomUUID } from 'node:crypto';
import { LEVELS } from '@cma/core/api/fields.ts';
import { expect, test } from 'vitest';
import { answersScoring } from '../support/answers.ts';
import { testClock } from '../support/clock.ts';
import { outcome } from '../support/http.ts';
import { aServer, NOON } from '../support/perTest.ts';
import { withChapters } from '../support/planning.ts';
import { newProStudent, newStudent, signIn } from '../support/student.ts';

const MINUTE_MS = 60_000;

async function aMock({ level = 'foundation', paper = 1, at = NOON, make = newProStudent } = {}) {
  const server = await aServer({ clock: testClock(at) });
  const student = await make(server, { level, catalogSubjectIds: [`paper-${paper}`], subjects: [] });
  const start = () =>
    student.ask('POST', '/practice/attempts', {
      id: randomUUID(),
      kind: 'mock',
      subjectId: student.chapters[0].subjectId,
    });
  const mock = (await start()).body;
  const answer = ({ questionId, ...choice }) =>
    student.ask('PUT', `/practice/attempts/${mock.id}/answers/${questionId}`, choice);
  return { server, student, start, mock, answer, right: await answersScoring(server, mock.id, 50) };
}

test("a Foundation mock is 50 questions by the chapters' marks in an hour, each counting towards its own chapter", async () => {
  const { server, student, mock } = await aMock();
  expect(mock).toMatchObject({ kind: 'mock', questionCount: 50, endsAt: '2027-03-10T13:00:00.000Z' });
  const result = await student.finish(mock.id, { answers: await answersScoring(server, mock.id, 30) });
  expect([result.correct, result.points, new Set(result.questions.map(({ itemId }) => itemId)).size]).toEqual([
    30, 6, 50,
  ]);
  const { chapters } = await student.sync();
  expect(chapters.map(({ practice }) => practice.total)).toEqual([5, 15, 10, 10, 10]);
  for (const { id, practice } of chapters)
    expect(practice.correct).toBe(result.questions.slice(0, 30).filter(({ chapterId }) => chapterId === id).length);
  expect((await student.need('GET', '/practice/readiness')).mocks).toMatchObject([
    { day: '2027-03-10', correct: 30, total: 50 },
  ]);
});

test('every paper of the catalogue has a mock, and every chapter a topic', async () => {
  const server = await aServer();
  for (const level of LEVELS) {
    for (const { id } of (await (await signIn(server)).need('GET', `/catalog?level=${level}`)).subjects) {
      const { need, chapters } = await newStudent(server, { level, catalogSubjectIds: [id], subjects: [] });
      expect(
        chapters.filter(({ topicId }) => !topicId),
        id,
      ).toEqual([]);
      const { questions, endsAt } = await need('POST', '/practice/attempts', {
        id: randomUUID(),
        kind: 'mock',
        subjectId: chapters[0].subjectId,
      });
      expect([questions.length, endsAt.slice(11, 16)], id).toEqual(
        level === 'foundation' ? [50, '13:00'] : [15, '12:30'],
      );
    }
  }
});

test('only the first mock started on a paper in a day scores, and a mock is the free test', async () => {
  const { server, student, start } = await aMock();
  const { id } = (await start()).body;
  expect(await student.finish(id, { answers: await answersScoring(server, id, 50) })).toMatchObject({
    correct: 50,
    points: 0,
  });
  const free = await aMock({ make: newStudent });
  expect([outcome(await free.start()), outcome(await free.student.startTest())]).toEqual([
    '402 free_limit',
    '402 free_limit',
  ]);
});

test('when time runs out the answers given by then count, however late they arrive, and later ones do not', async () => {
  const { server, student, mock, answer, right } = await aMock();
  await answer(right[0]);
  server.clock.advance(90 * MINUTE_MS);
  expect((await student.need('GET', '/practice/attempts')).attempts).toMatchObject([
    { correct: 1, finishedAt: mock.endsAt, seconds: 3600 },
  ]);
  expect(outcome(await answer(right[1]))).toBe('409 answer_final');
  expect((await answer({ ...right[2], at: '2027-03-10T12:59:00Z' })).body).toEqual({ key: null });
  expect((await student.need('GET', `/practice/attempts/${mock.id}`)).correct).toBe(2);
  // The keys have now been seen.
  expect(outcome(await answer({ ...right[3], at: '2027-03-10T12:59:00Z' }))).toBe('409 answer_final');
});

test('a mock over midnight scores for the day on which it began', async () => {
  const { server, student, mock, right } = await aMock({ at: '2027-03-10T23:40:00Z' });
  server.clock.advance(40 * MINUTE_MS);
  await student.finish(mock.id, { answers: right });
  expect((await student.sync()).scoreDays).toEqual([{ date: '2027-03-10', points: 10, streak: 0 }]);
});

test('a paper with too few questions is refused at no cost, and a chapter deleted during a mock spoils nothing', async () => {
  const { server, student, mock, right } = await aMock();
  const typed = await newStudent(server, withChapters(3, 3));
  const refused = await typed.ask('POST', '/practice/attempts', {
    id: randomUUID(),
    kind: 'mock',
    subjectId: typed.chapters[0].subjectId,
  });
  expect([outcome(refused), (await typed.need('GET', '/practice/overview')).freeTestUsedOn]).toEqual([
    '409 too_few_questions',
    null,
  ]);

  await student.need('DELETE', `/chapters/${student.chapters[1].id}`);
  expect((await student.finish(mock.id, { answers: right })).correct).toBe(50);
});
