import { streakOn } from '@cma/core/progress/streak.ts';
import { aServer } from '../../../../backend/test/support/perTest.ts';
import { newStudent } from '../../../../backend/test/support/student.ts';
import { aPhone } from './phone.ts';

export const MINUTE_MS = 60_000;
export const DAY_MS = 86_400_000;

/** A new student with their plan on a phone. `task` is the plan's first. */
export async function aStudyingPhone(profile = {}) {
  const server = await aServer();
  const student = await newStudent(server, profile);
  const phone = aPhone(server);
  const app = await phone.launch(student);
  await app.study.sync();
  const { plan, tasks } = app.study.current();
  return { server, student, phone, app, plan, task: tasks[0] };
}

export const statusIn = (tasks, { id }) => tasks.find((task) => task.id === id)?.status;
export const queued = (app) => app.outbox.state.getState().entries;
export const streakShown = (app, day) => streakOn(day, app.tasks.state.getState().scoreDays);

export const cutOff = () => Promise.reject(new TypeError('Network request failed'));
/** A network on which calls to `path` go through `handle`. */
export const networkWhere = (path, handle) => (url, init) =>
  new URL(url).pathname.endsWith(path) ? handle(() => fetch(url, init)) : fetch(url, init);
