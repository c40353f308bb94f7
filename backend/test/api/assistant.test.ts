import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test } from 'vitest';
import faultCases from '../../../core/test/fixtures/fault-cases.json' with { type: 'json' };
import { answersScoring } from '../support/answers.ts';
import { outcome } from '../support/http.ts';
import { aSecondInstance, aServer, aServerWithModel, eventually } from '../support/perTest.ts';
import { startServerProcess } from '../support/process.ts';
import { newProStudent, newStudent } from '../support/student.ts';

const send = (student, changes = {}, signal?) =>
  student.ask(
    'POST',
    '/assistant/messages',
    { id: randomUUID(), mode: 'explain', text: 'What is cost?', ...changes },
    signal,
  );
const threadsOf = async (student) => (await student.need('GET', '/assistant/threads')).threads;
const messagesOf = async (student, id) => (await student.need('GET', `/assistant/threads/${id}`)).messages;
const spent = async ({ context }) =>
  (await context.db.selectFrom('freeUses').select('used').where('kind', '=', 'assistant').executeTakeFirst())?.used ??
  0;
const factsSeen = (model) => JSON.parse(model.lastRequest.messages[0].content.split('\n').at(-1));
const unhurried = { reply: 'A sacrifice of resources.', overMs: 600 };

test('with no model the answer comes from the notes, and the list says so', async () => {
  const student = await newStudent(await aServer());
  const { status, body } = await send(student);
  expect([status, body.answer.text]).toEqual([201, expect.stringMatching(/^From the built-in notes on /)]);
  expect(await student.need('GET', '/assistant/threads')).toEqual({ modelConnected: false, threads: [body.thread] });
  expect(await messagesOf(student, body.thread.id)).toEqual([body.message, body.answer]);
});

test('C3: the model gets the text unchanged, with the topic rule, mode, level and subject', async () => {
  const { server, model } = await aServerWithModel();
  const student = await newStudent(server);
  const text = ' Why reject a project when NPV < 0?\n"R&D" <b>₹</b> ';
  const { body } = await send(student, { text, mode: 'summary', subjectId: student.chapters[0].subjectId });
  expect([body.message.text, model.lastRequest.messages.at(-1).content]).toEqual([text, text]);
  expect(model.lastRequest.messages[0].content).toMatch(/Stay within accounting-exam study topics.*key focus areas/s);
  await send(student, { threadId: body.thread.id });
  expect(factsSeen(model)).toEqual({ level: 'intermediate', subject: 'Costing' });
  await send(student, { threadId: body.thread.id, subjectId: null });
  expect(factsSeen(model)).toEqual({ level: 'intermediate' });
});

test.each([
  ['<think>a</think>Answer', 'Answer'],
  ['a</think>\nAnswer', 'Answer'],
  ['One <THINKING>a</THINKING>two<think>b', 'One two'],
  ...faultCases.chat.filter(({ kind }) => kind === 'reasoning-shown').map(({ reply, right }) => [reply, right]),
  ['An\u0000swer\ud800', 'Answer'],
])('C2: the reply %j is stored as %j', async (reply, text) => {
  const { server, model } = await aServerWithModel();
  model.play({ reply });
  expect((await send(await newStudent(server))).body.answer.text).toBe(text);
});

test.each([
  'failing',
  'dropping',
  'endless',
  { reply: 'The answer is 1,2', finishReason: 'length' },
  { reply: '<think>only this</think>' },
])('after %j the message is failed, free, unlogged and can be retried', async (turn) => {
  let log = '';
  const logTo = { write: (line) => (log += line) };
  const { server, model } = await aServerWithModel({ env: { LOG_LEVEL: 'debug' }, logTo });
  const student = await newStudent(server);
  const message = { id: randomUUID(), text: 'Private words' };
  model.play(turn);
  expect(outcome(await send(student, message))).toBe('502 assistant_failed');
  const [thread] = await threadsOf(student);
  expect(await messagesOf(student, thread.id)).toMatchObject([{ ...message, status: 'failed' }]);
  expect([await spent(server), model.calls]).toEqual([0, 1]);

  expect(outcome(await send(student, message))).toBe('201');
  expect(await messagesOf(student, thread.id)).toMatchObject([{ ...message, status: 'sent' }, { role: 'assistant' }]);
  expect(await spent(server)).toBe(1);
  expect(log).toContain('The model gave no answer');
  expect(log).not.toMatch(/Private|only this|1,2/);
});

test('one id is answered once: after a dropped connection, in parallel and on another instance', async () => {
  const { server, model, env } = await aServerWithModel();
  const student = await newStudent(server);
  const elsewhere = student.on(await aSecondInstance(server, { env }));
  const message = { id: randomUUID() };
  model.play(unhurried);
  const connection = new AbortController();
  const dropped = send(student, message, connection.signal).catch(() => null);
  await eventually(() => model.calls).toBe(1);
  connection.abort();
  await dropped;
  const replies = await Promise.all([student, elsewhere, student, elsewhere].map((client) => send(client, message)));
  replies.push(await send(elsewhere, message));
  expect(replies.map(({ body }) => body)).toEqual(replies.map(() => replies[0].body));
  expect([replies[0].body.answer.text, model.calls, await spent(server)]).toEqual([unhurried.reply, 1, 1]);
});

test('another instance takes over the answer of one that was killed', async () => {
  const { server, model, env } = await aServerWithModel({ clock: undefined });
  const student = await newStudent(server);
  const doomed = await startServerProcess({ ...server.database.env, ...env });
  onTestFinished(() => void doomed.stop());
  const message = { id: randomUUID() };
  model.play('stalling', { reply: 'Second run' });
  const lost = send(student.on(doomed), message).catch(() => null);
  await eventually(() => model.calls).toBe(1);
  await Promise.all([doomed.stop(), lost]);
  server.clock.advance(10_000);
  expect([(await send(student, message)).body.answer.text, await spent(server)]).toEqual(['Second run', 1]);
}, 90_000);

test('of 14 parallel messages 10 are answered, and the rest are neither stored nor sent to the model', async () => {
  const { server, model, env } = await aServerWithModel();
  const student = await newStudent(server, { tz: 'Asia/Kolkata' });
  const clients = [student, student.on(await aSecondInstance(server, { env }))];
  model.play(...Array(14).fill(unhurried));
  const replies = await Promise.all(Array.from({ length: 14 }, (_, index) => send(clients[index % 2])));
  expect(replies.map(outcome).sort()).toEqual([...Array(10).fill('201'), ...Array(4).fill('402 free_limit')]);
  const threads = await threadsOf(student);
  expect([model.calls, threads.length]).toEqual([10, 10]);

  await student.need('DELETE', `/assistant/threads/${threads[0].id}`);
  expect(outcome(await send(student))).toBe('402 free_limit');
  server.clock.set('2027-03-10T19:00:00Z');
  expect(outcome(await send(student))).toBe('201');
});

test('deleting a thread stops its answer, at no cost', async () => {
  const { server, model } = await aServerWithModel();
  const student = await newStudent(server);
  const threadId = randomUUID();
  model.play('stalling');
  const reply = send(student, { threadId, startThread: true });
  await eventually(() => model.calls).toBe(1);
  await student.need('DELETE', `/assistant/threads/${threadId}`);
  expect([outcome(await reply), await spent(server), await threadsOf(student)]).toEqual(['404 not_found', 0, []]);
  await eventually(() => model.openReplies).toBe(0);
});

test('a question goes to the model only once final, and outlasts the bounded history', async () => {
  const { server, model } = await aServerWithModel();
  const student = await newProStudent(server);
  const attempt = await student.openTest();
  const questionId = attempt.questions[0].id;
  model.play();
  expect(outcome(await send(student, { questionId }))).toBe('409 answer_not_final');
  expect([model.calls, await threadsOf(student)]).toEqual([0, []]);

  const result = await student.finish(attempt.id, { answers: await answersScoring(server, attempt.id, 0) });
  const { stem, options, chosenIndex, correctIndex, explanation } = result.questions[0];
  const threadId = (await send(student, { questionId })).body.thread.id;
  for (let turn = 1; turn <= 9; turn += 1) await send(student, { threadId, text: `${turn}` });
  expect(factsSeen(model).practiceQuestion).toEqual({
    stem,
    options,
    explanation,
    studentChose: options[chosenIndex],
    markedAnswer: options[correctIndex],
  });
});

test('the history is the last six exchanges, or fewer when they are long', async () => {
  const { server, model } = await aServerWithModel();
  const student = await newProStudent(server);
  const thread = { threadId: randomUUID(), startThread: true };
  const asked = () => model.lastRequest.messages.filter(({ role }) => role === 'user').map(({ content }) => content);
  model.play(...Array(9).fill({ reply: 'Short' }), ...Array(3).fill({ reply: 'Long'.repeat(2000) }));
  for (let turn = 1; turn <= 9; turn += 1) await send(student, { ...thread, text: `${turn}` });
  expect(asked()).toEqual(['3', '4', '5', '6', '7', '8', '9']);
  for (let turn = 10; turn <= 13; turn += 1) await send(student, { ...thread, text: `${turn}` });
  expect(asked()).toEqual(['11', '12', '13']);
});

test("tips are drawn from the student's accuracy and hours, and ask for memory aids", async () => {
  const { server, model } = await aServerWithModel();
  const student = await newStudent(server);
  const attempt = await student.openTest();
  await student.finish(attempt.id, { answers: await answersScoring(server, attempt.id, 2) });
  const [task] = (await student.sync()).tasks;
  await student.need('POST', '/tasks/completions', {
    completions: [{ taskId: task.id, done: true, at: server.clock.now() }],
  });
  await send(student, { mode: 'tips' });
  const { performance } = factsSeen(model);
  expect(performance.weakChapters).toEqual([
    { chapter: 'Marginal costing', subject: 'Costing', accuracyPercent: 40, questionsAnswered: 5 },
  ]);
  expect(performance.hoursStudied.at(-1)).toEqual({ weekFrom: '2027-03-08', hours: 2 });
  expect(model.lastRequest.messages[0].content).toContain('memory aids');
});

test("another student's ids give 404, and bad messages 400", async () => {
  const server = await aServer();
  const [owner, other] = [await newStudent(server), await newStudent(server)];
  const { thread, message } = (await send(owner)).body;
  const result = await owner.finish((await owner.openTest()).id);
  const foreign = await Promise.all([
    send(other, { id: message.id }),
    send(other, { threadId: thread.id }),
    send(other, { threadId: thread.id, startThread: true }),
    send(other, { threadId: randomUUID() }),
    send(other, { subjectId: owner.chapters[0].subjectId }),
    send(other, { questionId: result.questions[0].id }),
    other.ask('GET', `/assistant/threads/${thread.id}`),
    other.ask('DELETE', `/assistant/threads/${thread.id}`),
  ]);
  expect(foreign.map(outcome)).toEqual(foreign.map(() => '404 not_found'));
  for (const bad of [{ text: ' \n' }, { text: 'x'.repeat(2001) }, { text: 'a\u0000' }, { mode: 'chat' }]) {
    expect(outcome(await send(other, bad))).toBe('400 invalid_input');
  }
  expect([await threadsOf(other), await threadsOf(owner)]).toEqual([[], [thread]]);
  expect(outcome(await send(other, { text: '📘'.repeat(2000) }))).toBe('201');
});
