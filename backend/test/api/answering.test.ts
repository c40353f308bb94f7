import { expect, test } from 'vitest';
import { DAY_MS } from '../../src/services/time.ts';
import { answersScoring } from '../support/answers.ts';
import { outcome } from '../support/http.ts';
import { aServer, NOON } from '../support/perTest.ts';
import { runProgram } from '../support/process.ts';
import { newProStudent, newStudent } from '../support/student.ts';

const KEY_FIELDS = /correctIndex|explanation|optionNotes|arithmeticChecked/;

async function setUp(order = {}) {
  const server = await aServer();
  const student = await newProStudent(server);
  const attempt = await student.openTest(order);
  const { questions } = attempt;
  return {
    server,
    student,
    attempt,
    choose: (index, chosenIndex) =>
      student.ask('PUT', `/practice/attempts/${attempt.id}/answers/${questions[index].id}`, { chosenIndex }),
    report: (index, body = { reason: 'unclear' }) =>
      student.ask('PUT', `/practice/questions/${questions[index].id}/report`, body),
    score: async ({ id }, right) => student.finish(id, { answers: await answersScoring(server, id, right) }),
    accuracy: async () => (await student.sync()).chapters[0].practice,
  };
}

test('choices can be changed or cleared, no key shows before the finish, and a blank is wrong', async () => {
  const { server, student, attempt, choose } = await setUp();
  const keys = (await answersScoring(server, attempt.id, 5)).map(({ chosenIndex }) => chosenIndex);
  const replies = [await choose(0, (keys[0] + 1) % 4), await choose(0, keys[0]), await choose(1, keys[1])];
  replies.push(await choose(2, keys[2]), await choose(2, null), await student.startTest({ id: attempt.id }));
  for (const path of ['/sync', '/practice/attempts', `/practice/attempts/${attempt.id}`]) {
    replies.push(await student.ask('GET', path));
  }
  expect(replies.filter(({ ok, text }) => !ok || KEY_FIELDS.test(text))).toEqual([]);
  expect(replies.at(-1).body.questions.map(({ chosenIndex }) => chosenIndex)).toEqual([
    keys[0],
    keys[1],
    null,
    null,
    null,
  ]);

  const result = await student.finish(attempt.id);
  expect(result).toMatchObject({ correct: 2, points: 4, firstOfDay: true });
  expect([outcome(await choose(4, keys[4])), outcome(await choose(0, keys[0]))]).toEqual(['409 answer_final', '200']);
  expect(await student.need('GET', `/practice/attempts/${attempt.id}`)).toEqual(result);
});

test('with answers as I go, the first choice is final and shows only its own key', async () => {
  const { server, student, attempt, choose, score } = await setUp({ instantAnswers: true });
  const [{ chosenIndex: wrong }] = await answersScoring(server, attempt.id, 0);
  expect((await choose(0, null)).body).toEqual({ key: null });
  const { key } = (await choose(0, wrong)).body;
  expect(key.optionNotes[wrong]).not.toBe('');
  expect((await choose(0, wrong)).body).toEqual({ key });
  for (const change of [key.correctIndex, null]) expect(outcome(await choose(0, change))).toBe('409 answer_final');
  const { questions } = await student.need('GET', `/practice/attempts/${attempt.id}`);
  expect(questions.map((question) => question.key)).toEqual([key, null, null, null, null]);
  expect((await score(attempt, 5)).correct).toBe(4);
});

test('of four parallel choices on an instant question, one counts', async () => {
  const { choose } = await setUp({ instantAnswers: true });
  const replies = await Promise.all([0, 1, 2, 3].map((option) => choose(0, option)));
  expect(replies.map(outcome).sort()).toEqual(['200', ...Array(3).fill('409 answer_final')]);
});

test('finishing again, even in parallel, changes nothing', async () => {
  const { student, attempt, score, accuracy } = await setUp();
  const results = [...(await Promise.all([1, 2, 3].map(() => score(attempt, 3)))), await score(attempt, 5)];
  expect(results).toEqual(Array(4).fill(results[0]));
  expect((await student.sync()).scoreDays).toMatchObject([{ date: '2027-03-10', points: 6 }]);
  expect(await accuracy()).toEqual({ correct: 3, total: 5 });
});

test("another attempt's question is refused, and the finish that names it saves nothing", async () => {
  const { server, student, attempt } = await setUp();
  const [stray] = await answersScoring(server, (await student.openTest()).id, 1);
  const answers = [...(await answersScoring(server, attempt.id, 5)), stray];
  const path = `/practice/attempts/${attempt.id}`;
  expect(outcome(await student.ask('PUT', `${path}/answers/${stray.questionId}`, stray))).toBe('404 not_found');
  expect(outcome(await student.ask('POST', `${path}/finish`, { answers }))).toBe('404 not_found');
  expect(await student.need('GET', path)).toEqual(attempt);
});

test('points go to the first attempt started on a chapter in a day, and to that day', async () => {
  const { server, student, attempt: first, score, accuracy } = await setUp();
  expect(await score(await student.openTest(), 5)).toMatchObject({ correct: 5, points: 0, firstOfDay: false });
  const [{ topicId }, other] = student.chapters;
  await student.need('PUT', `/chapters/${other.id}/topic`, { topicId });
  expect((await score(await student.openTest({ chapterId: other.id, questionCount: 20 }), 15)).points).toBe(8);

  server.clock.advance(DAY_MS);
  expect((await score(await student.openTest(), 5)).points).toBe(10);
  expect((await score(first, 1)).points).toBe(2);
  expect((await student.sync()).scoreDays).toMatchObject([
    { date: '2027-03-10', points: 10 },
    // With 10 for the day's practice task, which the test ticked, and 2 for the streak.
    { date: '2027-03-11', points: 22 },
  ]);
  expect(await accuracy()).toEqual({ correct: 11, total: 15 });
});

test.each([
  [{ at: '2027-03-10T17:35:00+05:30' }, '2027-03-10T12:05:00.000Z', 300],
  [{ at: '2020-01-01T00:00:00Z' }, NOON, 0],
  [{ at: '9999-12-31T23:59:59-12:00' }, '2027-03-10T12:10:00.000Z', 600],
  [{ seconds: 75 }, '2027-03-10T12:10:00.000Z', 75],
])('a finish with %o, ten minutes in, ends at %s', async (body, finishedAt, seconds) => {
  const { server, student, attempt } = await setUp();
  server.clock.advance(600_000);
  expect(await student.finish(attempt.id, body)).toMatchObject({ finishedAt, seconds });
});

test('a reported question leaves the accuracy, and the points stay', async () => {
  const { student, attempt, report, score, accuracy } = await setUp();
  expect(outcome(await report(4))).toBe('409 answer_not_final');
  await score(attempt, 3);
  for (const index of [4, 4, 0]) await report(index);
  expect(await accuracy()).toEqual({ correct: 2, total: 3 });
  const result = await student.finish(attempt.id);
  expect(result.questions.map(({ reported }) => reported)).toEqual([true, false, false, false, true]);
  expect([result.correct, result.points]).toEqual([3, 6]);
});

test("the curator's list shows reports, with nothing that could drive a terminal or name the student", async () => {
  const { server, student, attempt, report, score } = await setUp();
  await score(attempt, 0);
  await report(1);
  server.clock.advance(1000);
  await report(0, { reason: 'wrong_key', detail: 'See page 4\r\nWorking: forged \u202Etxet' });
  const { code, output } = await runProgram('commands/questionReports.ts', server.database.env, ['--limit', '1']).ended;
  expect(code).toBe(0);
  expect(output).toMatch(/wrong_key, from built-in marginal-costing\/[^]*\[key\][^]*older reports/);
  expect(output).toContain('\n  Student: See page 4 Working: forged \uFFFDtxet\n');
  expect(output).not.toMatch(new RegExp(`unclear|${student.id}|${student.email}`));
});

test('an attempt keeps its title and points when its chapter is deleted', async () => {
  const { server, student, attempt, score } = await setUp();
  await server.context.db.deleteFrom('subjects').execute();
  expect(await score(attempt, 5)).toMatchObject({ chapterTitle: 'Marginal costing', points: 10 });
  expect(await student.sync()).toMatchObject({ chapters: [], scoreDays: [{ points: 10 }] });
});

test('attempts are listed newest first, 20 at a time', async () => {
  const { student, attempt } = await setUp();
  const ids = [attempt.id];
  while (ids.length < 40) ids.unshift((await student.openTest()).id);
  const first = await student.need('GET', '/practice/attempts');
  const second = await student.need('GET', `/practice/attempts?before=${first.next}`);
  expect([...first.attempts, ...second.attempts].map(({ id }) => id)).toEqual(ids);
  expect([first.attempts.length, second.next]).toEqual([20, null]);
});

test('Q4: of two choices for a question the later stands, whichever arrives first', async () => {
  const server = await aServer();
  const student = await newStudent(server);
  const { id, questions } = await student.openTest();
  server.clock.advance(600_000);
  await student.need('PUT', `/practice/attempts/${id}/answers/${questions[0].id}`, {
    chosenIndex: 2,
    at: '2027-03-10T12:05:00Z',
  });
  const result = await student.finish(id, {
    answers: [{ questionId: questions[0].id, chosenIndex: 1, at: '2027-03-10T12:01:00Z' }],
  });
  expect(result.questions[0].chosenIndex).toBe(2);
});

test('Q8: a discarded test leaves the lists and accuracy, and gives no second claim to points', async () => {
  const server = await aServer();
  const student = await newProStudent(server);
  const first = await student.openTest();
  for (const path of Array(2).fill(`/practice/attempts/${first.id}`)) await student.need('DELETE', path);
  expect(outcome(await student.ask('POST', `/practice/attempts/${first.id}/finish`))).toBe('404 not_found');
  expect([
    (await student.need('GET', '/practice/attempts')).attempts,
    (await student.need('GET', '/practice/overview')).open,
  ]).toEqual([[], []]);
  const { id } = await student.openTest();
  expect((await student.finish(id, { answers: await answersScoring(server, id, 5) })).points).toBe(0);
  expect((await student.sync()).chapters[0].practice).toEqual({ correct: 5, total: 5 });
});
