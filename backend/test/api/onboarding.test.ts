import { expect, test } from 'vitest';
import { outcome } from '../support/http.ts';
import { aServer, NOON } from '../support/perTest.ts';
import { newStudent, onboarding, signIn } from '../support/student.ts';

const subject = (chapters: number) => ({
  title: 'Costing',
  chapters: Array.from({ length: chapters }, (_, index) => ({ title: `Part ${index}`, estHours: 1 })),
});

test('papers are copied in their order, and typed subjects follow as they were typed', async () => {
  const server = await aServer();
  const chapters = [
    { title: ' लागत   लेखांकन ', estHours: '2,5' },
    { title: "'; drop table chapters; --", estHours: 1.33, difficulty: 5 },
  ];
  const student = await newStudent(server, {
    tz: 'Asia/Kolkata',
    dailyHours: 2.5,
    catalogSubjectIds: ['paper-12', 'paper-8', 'paper-12'],
    subjects: [{ title: 'Notes', chapters }],
  });
  const synced = await student.sync();
  expect(synced.user).toMatchObject({ id: student.id, dailyHours: 2.5, tz: 'Asia/Kolkata', createdAt: NOON });
  expect(await student.need('GET', '/me')).toEqual({ user: synced.user });
  expect(synced.subjects.map(({ title, position, sourceCatalogId }) => [position, title, sourceCatalogId])).toEqual([
    [0, 'Cost Accounting', 'paper-8'],
    [1, 'Management Accounting', 'paper-12'],
    [2, 'Notes', null],
  ]);
  expect(synced.chapters).toHaveLength(6 + 10 + 2);
  expect(synced.chapters[0]).toMatchObject({
    title: 'Introduction to Cost Accounting',
    estHours: 4.5,
    fromCatalog: true,
  });
  expect(synced.chapters.slice(-2)).toMatchObject([
    { title: 'लागत लेखांकन', estHours: 2.5, difficulty: 3, fromCatalog: false, topicId: null, status: 'not_started' },
    { title: chapters[1].title, estHours: 1.33, difficulty: 5 },
  ]);
  const unrated = server.context.db.selectFrom('chapters').select('title').where('difficulty', 'is', null);
  expect(await unrated.execute()).toEqual([{ title: 'लागत लेखांकन' }]);
});

const numbered = (subjects) => subjects.map((each, index) => ({ ...each, title: `Paper ${index}` }));

test('a bad answer names its field and saves nothing', async () => {
  const server = await aServer();
  const account = await signIn(server);
  for (const [change, field, message] of [
    [{ examDate: '2027-03-16' }, 'examDate', 'at least 7 days'],
    [{ examDate: '2027-03-17', tz: 'Pacific/Kiritimati' }, 'examDate', 'at least 7 days'],
    [{ examDate: '2030-04-01' }, 'examDate', 'within 3 years'],
    [{ displayName: 'A' }, 'displayName', 'at least 2'],
    [{ displayName: 'As\0ha' }, 'displayName', 'cannot be shown'],
    [{ dailyHours: 2.2 }, 'dailyHours', 'half hours'],
    [{ tz: 'Mars/Olympus' }, 'tz', 'time zone'],
    [{ weekHours: [2, 2] }, 'weekHours', 'for each day'],
    [{ weekHours: Array(7).fill(0) }, 'weekHours', 'at least one day'],
    [{ subjectsPerDay: 4 }, 'subjectsPerDay', '1, 2 or 3'],
    [{ subjects: [subject(1), subject(2)] }, 'subjects.1.title', 'already have a subject'],
    [{ tz: 'IST' }, 'tz', 'time zone'],
    [{ subjects: [] }, 'subjects', 'at least one subject'],
    [{ subjects: [subject(0)] }, 'subjects.0.chapters', 'at least one chapter'],
    [{ subjects: numbered([subject(500), subject(501)]) }, 'subjects', 'at most 1000 chapters'],
    [
      { subjects: numbered(Array(50).fill(subject(1))), catalogSubjectIds: ['paper-8'] },
      'subjects',
      'at most 50 subjects',
    ],
    [{ catalogSubjectIds: ['paper-1'] }, 'catalogSubjectIds', 'your exam level'],
    [{ catalogSubjectIds: ['none'] }, 'catalogSubjectIds', 'your exam level'],
    [{ level: 'final', catalogSubjectIds: ['paper-20A', 'paper-20B'] }, 'catalogSubjectIds', 'one elective'],
  ]) {
    const { status, body } = await account.ask('POST', '/onboarding', onboarding(server, change));
    expect([status, body.error]).toEqual([
      400,
      { code: 'invalid_input', field, message: expect.stringContaining(message) },
    ]);
  }
  expect(await account.need('GET', '/me')).toEqual({ user: null });
});

test('the limits themselves are allowed', async () => {
  const student = await newStudent(await aServer(), {
    examDate: '2027-03-17',
    subjects: numbered(Array(50).fill(subject(20))),
  });
  expect(student.chapters).toHaveLength(1000);
});

test('onboarding again, even in parallel, adds nothing', async () => {
  const server = await aServer();
  const account = await signIn(server);
  const replies = await Promise.all([1, 2, 3].map(() => account.ask('POST', '/onboarding', onboarding(server))));
  expect(replies.map(outcome).sort()).toEqual(['201', '409 already_onboarded', '409 already_onboarded']);
  expect((await account.need('GET', '/sync')).chapters).toHaveLength(2);
});
