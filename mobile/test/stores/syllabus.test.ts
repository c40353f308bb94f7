import { expect, test } from 'vitest';
import { aServer } from '../../../backend/test/support/perTest.ts';
import { newStudent } from '../../../backend/test/support/student.ts';
import { aPhone } from './support/phone.ts';

async function setUp() {
  const server = await aServer();
  const student = await newStudent(server);
  const phone = aPhone(server);
  const app = await phone.launch(student);
  await app.study.sync();
  return { student, phone, app, snapshot: () => app.study.state.getState().data.snapshot };
}

function loseNextReply(phone) {
  const { network } = phone;
  phone.network = async (url, init) => {
    phone.network = network;
    await network(url, init);
    throw new TypeError('Network request failed');
  };
}

test('a chapter whose reply is lost is added once by a second try, and again only on purpose', async () => {
  const { student, phone, app, snapshot } = await setUp();
  const chapter = { subjectId: student.chapters[0].subjectId, title: 'Budgets', estHours: 2 };
  const copies = () => snapshot().chapters.filter(({ title }) => title === 'Budgets');
  loseNextReply(phone);
  await expect(app.syllabus.addChapter(chapter)).rejects.toThrow();
  await app.syllabus.addChapter(chapter);
  expect(copies()).toHaveLength(1);
  await app.syllabus.addChapter(chapter);
  expect(copies()).toHaveLength(2);
});

test('a subject whose reply is lost is added once by a second try', async () => {
  const { phone, app, snapshot } = await setUp();
  const choice = { subjects: [{ title: 'Law', chapters: [{ title: 'Contracts', estHours: 2 }] }] };
  loseNextReply(phone);
  await expect(app.syllabus.addSubjects(choice)).rejects.toThrow();
  await app.syllabus.addSubjects(choice);
  expect(snapshot().subjects.map(({ title }) => title)).toEqual(['Costing', 'Law']);
});

test('new hours replan around a tick that was still on the device', async () => {
  const { phone, app, snapshot } = await setUp();
  phone.online = false;
  await app.tasks.setDone(app.tasks.current()[0], true);
  await app.outbox.flush();
  phone.online = true;
  await app.settings.change({ dailyHours: 2.5 });
  const todays = snapshot().tasks.filter(({ date }) => date === snapshot().today);
  expect(todays).toMatchObject([
    { status: 'done', minutes: 120 },
    { status: 'pending', minutes: 30 },
  ]);
});
