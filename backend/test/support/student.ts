import { randomUUID } from 'node:crypto';
import { addDays } from '@cma/core/calendar/day.ts';
import type { TestClock } from './clock.ts';
import { callApi } from './http.ts';

interface Reachable {
  url: string;
  clock?: TestClock;
}

/** Calls as the holder of a token. `ask` gives any reply; `need` gives the body of a success, or throws. */
export function clientFor({ url }: Reachable, token?: string) {
  const ask = (method: string, path: string, body?: unknown, signal?: AbortSignal) =>
    callApi(url, method, path, { body, token, signal });
  async function need(method: string, path: string, body?: unknown) {
    const reply = await ask(method, path, body);
    if (!reply.ok) throw new Error(`${method} ${path} gave ${reply.status} ${reply.text}`);
    return reply.body;
  }
  return { ask, need };
}

/** Signed in, and not yet onboarded unless the email was. */
export async function signIn(server: Reachable, email = `${randomUUID()}@example.com`) {
  const { token, accountId: id } = await clientFor(server).need('POST', '/auth/email', { email });
  return { id, token, email, ...clientFor(server, token) };
}

/** A valid body for `POST /onboarding`. Only its first chapter has built-in questions. */
export const onboarding = ({ clock }: Reachable, changes: object = {}) => ({
  displayName: 'Asha',
  level: 'intermediate',
  examDate: addDays((clock?.now() ?? new Date()).toISOString().slice(0, 10), 30),
  dailyHours: 2,
  orderMode: 'syllabus',
  tz: 'UTC',
  subjects: [
    { title: 'Costing', chapters: ['Marginal costing', 'Class notes'].map((title) => ({ title, estHours: 3 })) },
  ],
  ...changes,
});

/** An onboarded student on the free tier. */
export async function newStudent(server: Reachable, profile: object = {}, email?: string) {
  const account = await signIn(server, email);
  await account.need('POST', '/onboarding', onboarding(server, profile));
  const { chapters } = await account.need('GET', '/sync');

  function on(instance: Reachable) {
    const { ask, need } = clientFor(instance, account.token);
    const order = (changes: object) => ({ id: randomUUID(), chapterId: chapters[0].id, questionCount: 5, ...changes });
    return {
      ask,
      need,
      sync: () => need('GET', '/sync'),
      /** Gives the reply, whatever it is. */
      startTest: (changes: object = {}, signal?: AbortSignal) =>
        ask('POST', '/practice/attempts', order(changes), signal),
      /** Gives the open attempt. */
      openTest: (changes: object = {}) => need('POST', '/practice/attempts', order(changes)),
      finish: (id: string, body?: object) => need('POST', `/practice/attempts/${id}/finish`, body),
    };
  }
  /** `on` gives the same student, calling another instance. */
  return { ...account, chapters, ...on(server), on };
}
export type TestStudent = Awaited<ReturnType<typeof newStudent>>;

export async function newProStudent(server: Reachable, profile: object = {}) {
  const student = await newStudent(server, profile);
  await student.need('POST', '/billing/purchase', { planId: 'yearly' });
  return student;
}
