import { randomUUID } from 'node:crypto';
import { DAY_MS } from '../../src/services/time.ts';
import { aServer } from './perTest.ts';
import type { TestServer } from './server.ts';
import { newStudent } from './student.ts';

/** For onboarding: one subject with chapters A, B, C… of these hours. */
export const withChapters = (...hours: number[]) => ({
  subjects: [{ title: 'Costing', chapters: hours.map((estHours, index) => ({ title: 'ABCDEFGH'[index], estHours })) }],
});

export const tasksOn = (snapshot, date = snapshot.today) => snapshot.tasks.filter((task) => task.date === date);
export const withStatus = ({ tasks }, status: string) => tasks.filter((task) => task.status === status);

/** Each task as `day of the month, type, chapter, minutes`. */
export const lines = (tasks) =>
  tasks.map((task) => `${task.date.slice(8)} ${task.type} ${task.chapterTitle} ${task.minutes}`);

export const studyPlanned = (snapshot) =>
  withStatus(snapshot, 'pending').reduce((sum, { type, minutes }) => sum + (type === 'study' ? minutes : 0), 0);

/** A student with chapters A and B of 3 hours each and 2 hours a day, unless `profile` says otherwise. */
export async function aPlanner(profile: object = {}, given?: TestServer) {
  const server = given ?? (await aServer());
  const student = await newStudent(server, { ...withChapters(3, 3), ...profile });
  const now = () => server.clock.now().toISOString();

  /** Gives the outcomes. */
  async function tick(tasks, { done = true, at = now(), minutes } = {}) {
    const completions = [tasks].flat().map(({ id }) => ({ taskId: id, done, at, minutes }));
    return (await student.need('POST', '/tasks/completions', { completions })).outcomes.map(({ outcome }) => outcome);
  }
  return {
    ...student,
    server,
    first: await student.sync(),
    now,
    tick,
    untick(tasks) {
      server.clock.advance(1000);
      return tick(tasks, { done: false });
    },
    doToday: async () => tick(tasksOn(await student.sync())),
    wait: (days: number) => server.clock.advance(days * DAY_MS),
    regenerate: () => student.need('POST', '/plan/regenerate'),
    change: (settings: object) => student.need('PATCH', '/me', settings),
    logSession: (task, minutes: number, changes = {}) =>
      student.need('POST', '/sessions', {
        id: randomUUID(),
        taskId: task?.id ?? null,
        startedAt: now(),
        minutes,
        ...changes,
      }),
  };
}
