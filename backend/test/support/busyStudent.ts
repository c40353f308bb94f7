import { randomUUID } from 'node:crypto';
import { purgeDeletedAccounts } from '../../src/services/deletion.ts';
import { answersScoring } from './answers.ts';
import { startTestServer, type TestServer } from './server.ts';
import { startMailServer, startProvider } from './services.ts';
import { clientFor, newStudent } from './student.ts';

/**
 * A student who has used every feature, and has put `word` in all that they typed. They are on Pro, having first
 * spent free uses. A new feature is added here: the sweeps fail while it leaves a table empty.
 */
export async function aBusyStudent(server: TestServer, word = 'Asha', email?: string) {
  const chapters = ['Marginal costing', `${word} notes`].map((title) => ({ title, estHours: 3 }));
  const profile = { displayName: word, subjects: [{ title: `${word} costing`, chapters }] };
  const student = await newStudent(server, profile, email);
  const { need } = student;
  const [chapter] = student.chapters;
  const at = server.clock.now().toISOString();
  const [addition, session, message] = [randomUUID(), randomUUID(), randomUUID()];

  await need('POST', '/subjects', { id: addition, subjects: [{ title: `${word} revision`, chapters }] });
  const [task] = (await need('PUT', '/subjects/order', { subjectIds: [chapter.subjectId] })).tasks;
  await need('POST', '/tasks/completions', { completions: [{ taskId: task.id, done: true, at }] });
  await need('POST', '/sessions', { id: session, taskId: task.id, startedAt: at, minutes: 25 });

  const { id } = await student.openTest();
  const result = await student.finish(id, { answers: await answersScoring(server, id, 3) });
  const questionId = result.questions[0].id;
  await need('PUT', `/practice/questions/${questionId}/report`, { reason: 'other', detail: `${word} doubts it` });
  const { thread } = await need('POST', '/assistant/messages', {
    id: message,
    subjectId: chapter.subjectId,
    questionId,
    mode: 'solve',
    text: `${word} asks why`,
  });

  await need('POST', '/billing/purchase', { planId: 'yearly' });
  await need('DELETE', `/practice/generations/${randomUUID()}`);
  const open = await student.openTest();
  return { ...student, word, chapter, addition, task, session, result, thread, message, open };
}
export type BusyStudent = Awaited<ReturnType<typeof aBusyStudent>>;

/** A busy student with a row in every table: they have also removed a paper, flown east, signed in through a provider, and asked for a code. */
export async function aStudentInEveryTable(server: TestServer, word = 'Asha') {
  const student = await aBusyStudent(server, word, `${word.toLowerCase()}@example.com`);
  const { subjects } = await student.need('POST', '/subjects', { id: randomUUID(), catalogSubjectIds: ['paper-1'] });
  await student.need('DELETE', `/subjects/${subjects.find(({ paper }) => paper === '1').id}`);
  await student.need('PATCH', '/me', { tz: 'Pacific/Kiritimati' });
  await student.sync();
  await (await newStudent(server)).need('DELETE', '/me');
  await purgeDeletedAccounts(server.context);
  const [mail, provider] = [await startMailServer(), await startProvider()];
  Object.assign(provider.claims, { sub: word, email: student.email });
  const env = { ...mail.env, ...provider.env, PUBLIC_URL: 'https://localhost', RATE_LIMITS: 'on' };
  const instance = await startTestServer({ env, database: server.database, clock: server.clock });
  try {
    const { need } = clientFor(instance);
    const { url, secret } = await need('POST', '/auth/social/start', { from: 'web' });
    const query = new URL((await fetch(url, { redirect: 'manual' })).headers.get('location')).search;
    const { token: otherToken } = await need('POST', '/auth/social/finish', { query, secret });
    await need('POST', '/auth/email', { email: student.email });
    await clientFor(instance, otherToken).need('GET', '/me');
    return { ...student, otherToken, code: mail.mails[0].code };
  } finally {
    await Promise.all([instance.close(), mail.close(), provider.close()]);
  }
}
