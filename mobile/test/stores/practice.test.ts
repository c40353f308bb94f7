import { expect, test } from 'vitest';
import { answersScoring } from '../../../backend/test/support/answers.ts';
import { aServer, aServerWithModel, eventually } from '../../../backend/test/support/perTest.ts';
import { newProStudent, newStudent } from '../../../backend/test/support/student.ts';
import { aPhone } from './support/phone.ts';
import { cutOff, networkWhere } from './support/study.ts';

const DAY_MS = 86_400_000;
const wish = (student, changes = {}) => ({
  chapterId: student.chapters[0].id,
  questionCount: 5,
  instantAnswers: false,
  ...changes,
});

async function startOnPhone(server, student, changes) {
  const phone = aPhone(server);
  const app = await phone.launch(student);
  await app.generation.start(wish(student, changes));
  const { id } = app.generation.state.getState().order;
  return { phone, app, id };
}

test('a test finished offline survives a restart, and counts for the day it was done', async () => {
  const server = await aServer();
  const student = await newStudent(server);
  const { phone, app, id } = await startOnPhone(server, student);
  phone.online = false;
  for (const { questionId, chosenIndex } of await answersScoring(server, id, 4))
    await app.answering.choose(id, questionId, chosenIndex);
  await app.answering.finish(id);
  const finishedAt = server.clock.now().toISOString();

  server.clock.advance(2 * DAY_MS);
  phone.online = true;
  const reopened = await phone.launch(student);
  await reopened.study.sync();
  expect(reopened.results.state.getState()[id]).toMatchObject({ correct: 4, points: 8, finishedAt });
  expect(reopened.sheets.get(id)).toBeUndefined();
  expect(reopened.outbox.state.getState().entries).toEqual([]);
  expect((await student.sync()).scoreDays).toMatchObject([{ date: finishedAt.slice(0, 10), points: 8 }]);
});

test('an answer made final on another phone stands, and this phone shows that one', async () => {
  const server = await aServer();
  const student = await newStudent(server);
  const { app, id } = await startOnPhone(server, student, { instantAnswers: true, mix: 'calculations' });
  const questionId = app.sheets.get(id).attempt.questions[0].id;
  await student.need('PUT', `/practice/attempts/${id}/answers/${questionId}`, { chosenIndex: 3 });

  await app.answering.choose(id, questionId, 0);
  await app.outbox.flush();
  expect(app.sheets.get(id).attempt.questions[0]).toMatchObject({ chosenIndex: 3, key: { arithmeticChecked: true } });
  expect(app.outbox.state.getState().entries).toEqual([]);
});

test('finishing on one phone keeps what was answered on another', async () => {
  const server = await aServer();
  const student = await newStudent(server);
  const { app, id } = await startOnPhone(server, student);
  const [here, there] = await answersScoring(server, id, 5);
  await student.need('PUT', `/practice/attempts/${id}/answers/${there.questionId}`, there);
  await app.answering.choose(id, here.questionId, here.chosenIndex);
  await app.answering.finish(id);
  await app.outbox.flush();
  expect(app.results.state.getState()[id].correct).toBe(2);
});

test("a proxy's error page is not taken for a refusal, so the answer stays queued", async () => {
  const server = await aServer();
  const student = await newStudent(server);
  const { phone, app, id } = await startOnPhone(server, student);
  phone.network = async () => new Response('<h1>Sign in to the Wi-Fi</h1>', { status: 403 });
  await app.answering.choose(id, app.sheets.get(id).attempt.questions[0].id, 2);
  await app.outbox.flush();
  expect(app.outbox.state.getState()).toMatchObject({ stalled: true, entries: [{ refusal: null }] });
});

test('a test being created when the app closes is delivered after it opens, from one model call', async () => {
  const { server, model } = await aServerWithModel();
  const student = await newStudent(server);
  const phone = aPhone(server);
  model.play('slow');
  void (await phone.launch(student)).generation.start(wish(student));
  await eventually(() => model.calls).toBe(1);

  const reopened = await phone.launch(student);
  await eventually(() => reopened.generation.state.getState().status).toBe('delivered');
  expect(Object.keys(reopened.sheets.state.getState().sheets)).toHaveLength(1);
  expect(model.calls).toBe(1);
});

test('the device keeps the 60 results seen last, and fetches an older one again', async () => {
  const server = await aServer();
  const student = await newProStudent(server);
  const phone = aPhone(server);
  const app = await phone.launch(student);
  const ids = [];
  for (let taken = 0; taken < 61; taken += 1) {
    ids.push((await student.finish((await student.openTest()).id)).id);
    await app.answering.open(ids.at(-1));
  }

  const reopened = await phone.launch(student);
  expect(await reopened.results.recall(ids[0])).toBe(false);
  expect(await reopened.results.recall(ids[1])).toBe(true);
  await reopened.answering.open(ids[0]);
  expect(reopened.results.state.getState()[ids[0]].questions).toHaveLength(5);
});

test('Q4: an answer corrected on another phone shows here, and stands when this one finishes', async () => {
  const server = await aServer();
  const student = await newStudent(server);
  const { app, id } = await startOnPhone(server, student);
  const [first, second] = await answersScoring(server, id, 5);
  for (const { questionId, chosenIndex } of [first, second])
    await app.answering.choose(id, questionId, (chosenIndex + 1) % 4);
  await app.outbox.flush();
  const correct = ({ questionId, chosenIndex }) =>
    student.need('PUT', `/practice/attempts/${id}/answers/${questionId}`, { chosenIndex });
  server.clock.advance(1000);
  await correct(first);
  await app.answering.refresh(id);
  expect(app.sheets.get(id).attempt.questions[0].chosenIndex).toBe(first.chosenIndex);
  await correct(second);
  server.clock.advance(1000);
  await app.answering.finish(id);
  await app.outbox.flush();
  expect(app.results.state.getState()[id].correct).toBe(2);
});

test('Q6: an answer cleared while that call fails does not score', async () => {
  const server = await aServer();
  const { phone, app, id } = await startOnPhone(server, await newStudent(server));
  const [{ questionId, chosenIndex }] = await answersScoring(server, id, 5);
  await app.answering.choose(id, questionId, chosenIndex);
  await app.outbox.flush();
  phone.network = networkWhere(questionId, async () =>
    Response.json({ error: { code: 'internal', message: 'No' } }, { status: 500 }),
  );
  await app.answering.choose(id, questionId, null);
  await app.answering.finish(id);
  await app.outbox.flush();
  expect(app.results.state.getState()[id].correct).toBe(0);
});

test('Q3: a test whose reply was lost is offered after going back, and before Pro on another phone', async () => {
  const server = await aServer();
  const student = await newStudent(server);
  const phone = aPhone(server);
  const app = await phone.launch(student);
  phone.network = networkWhere('/practice/attempts', (send) => send().then(cutOff));
  await app.generation.start(wish(student));
  const { id } = app.generation.state.getState().order;
  app.generation.clearOutcome(student.chapters[0].id);
  phone.network = fetch;
  await app.generation.start(wish(student));
  expect(app.generation.state.getState()).toMatchObject({ status: 'delivered', order: { id } });

  const other = await aPhone(server).launch(student);
  await other.generation.start(wish(student));
  expect(other.generation.state.getState()).toMatchObject({ status: 'limited', unfinished: { id } });
  expect(other.subscription.state.getState().reason).toBeNull();
});

test('Q10: a refresh keeps the older results that were opened', async () => {
  const server = await aServer();
  const student = await newProStudent(server);
  for (let made = 0; made < 41; made += 1) await student.openTest();
  const { history } = await aPhone(server).launch(student);
  await history.refresh();
  await history.showOlder();
  await student.openTest();
  await history.refresh();
  expect(new Set(history.state.getState().data.attempts.map(({ id }) => id)).size).toBe(41);
});

test('a mock counts down truly on a phone whose clock is a day fast', async () => {
  const server = await aServer();
  const student = await newStudent(server, { level: 'foundation', catalogSubjectIds: ['paper-1'], subjects: [] });
  const app = await aPhone({ ...server, clock: { now: () => new Date(server.clock.now().getTime() + DAY_MS) } }).launch(
    student,
  );
  await app.generation.start({ kind: 'mock', subjectId: student.chapters[0].subjectId });
  const { id } = app.generation.state.getState().order;
  const [inTime, tooLate] = await answersScoring(server, id, 2);
  server.clock.advance(59 * 60_000);
  expect(app.sheets.secondsLeft(app.sheets.get(id))).toBe(60);
  await app.answering.choose(id, inTime.questionId, inTime.chosenIndex);
  server.clock.advance(60_000);
  await app.answering.choose(id, tooLate.questionId, tooLate.chosenIndex);
  await app.answering.closeOverdue();
  await app.outbox.flush();
  expect(app.results.state.getState()[id]).toMatchObject({ correct: 1, seconds: 3600 });
});
