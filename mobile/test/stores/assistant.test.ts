import { expect, test } from 'vitest';
import { aServer, aServerWithModel, eventually } from '../../../backend/test/support/perTest.ts';
import { newProStudent, newStudent } from '../../../backend/test/support/student.ts';
import { aPhone } from './support/phone.ts';

const draft = { mode: 'explain', text: 'What is cost?' };
const textsIn = (assistant, threadId) =>
  assistant
    .messagesOf(threadId)
    .getState()
    .data?.map(({ text }) => text);

async function setUp() {
  const { server, model } = await aServerWithModel();
  const student = await newStudent(server);
  const phone = aPhone(server);
  const { assistant, subscription } = await phone.launch(student);
  return { server, model, student, phone, assistant, subscription, threadId: assistant.begin() };
}

test('a lost reply is fetched by Retry after a relaunch, with no second model call', async () => {
  const { model, student, phone, assistant, threadId } = await setUp();
  model.play({ reply: 'A sacrifice.' });
  phone.network = (url, init) => fetch(url, init).then(() => Promise.reject(new TypeError('Lost')));
  await assistant.send(threadId, draft);
  phone.network = fetch;
  const { assistant: reopened } = await phone.launch(student);
  const [failed] = reopened.state.getState().outgoing;
  expect(failed).toMatchObject({ ...draft, error: expect.stringContaining('cannot be reached') });
  await reopened.resend(failed);
  expect([textsIn(reopened, threadId), model.calls]).toEqual([[draft.text, 'A sacrifice.'], 1]);
  expect(reopened.state.getState().outgoing).toEqual([]);
});

test('an answer awaited when the app closed arrives after it opens, and is then readable offline', async () => {
  const { model, student, phone, assistant, threadId } = await setUp();
  model.play({ reply: 'A sacrifice.', overMs: 600 });
  void assistant.send(threadId, draft);
  await eventually(() => model.calls).toBe(1);
  const { assistant: reopened } = await phone.launch(student);
  await eventually(() => reopened.state.getState().outgoing).toEqual([]);
  phone.online = false;
  const { assistant: offline } = await phone.launch(student);
  await offline.open(threadId);
  expect([textsIn(offline, threadId), model.calls]).toEqual([[draft.text, 'A sacrifice.'], 1]);
});

test('a refused message returns to the field, ahead of what was typed since', async () => {
  const { assistant, subscription, threadId } = await setUp();
  for (let sent = 0; sent < 10; sent += 1) await assistant.send(threadId, draft);
  const refused = assistant.send(threadId, { ...draft, text: 'Eleventh' });
  assistant.setDraft(threadId, { ...draft, text: 'And more' });
  await refused;
  expect(assistant.state.getState()).toMatchObject({
    outgoing: [],
    drafts: { [threadId]: { text: 'Eleventh\n\nAnd more' } },
  });
  expect([subscription.state.getState().reason, textsIn(assistant, threadId).length]).toEqual(['assistant', 20]);
});

test('a deleted thread leaves none of its text on the device', async () => {
  const { phone, assistant, threadId } = await setUp();
  await assistant.send(threadId, draft);
  assistant.setDraft(threadId, draft);
  await assistant.remove(threadId);
  expect([...phone.device.values.values()].join()).not.toContain(draft.text);
});

test('the device keeps the 50 conversations seen last, and fetches an older one again', async () => {
  const server = await aServer();
  const student = await newProStudent(server);
  const phone = aPhone(server);
  const { assistant } = await phone.launch(student);
  const ids = Array.from({ length: 51 }, () => assistant.begin());
  for (const id of ids) await assistant.send(id, draft);

  phone.online = false;
  const { assistant: reopened } = await phone.launch(student);
  for (const id of [ids[1], ids[0]]) await reopened.open(id);
  expect([textsIn(reopened, ids[0]), textsIn(reopened, ids[1])?.length]).toEqual([undefined, 2]);
  phone.online = true;
  await reopened.open(ids[0]);
  expect(textsIn(reopened, ids[0])).toHaveLength(2);
});
