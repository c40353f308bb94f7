import { day, instant } from '@cma/core/api/fields.ts';
import { taskRecord, type ScoreDay, type Task } from '@cma/core/api/records.ts';
import type { Snapshot } from '@cma/core/api/sync.ts';
import { addDays, type Day } from '@cma/core/calendar/day.ts';
import { z } from 'zod';

/** It carries its task, which a replan may take out of the snapshot before the tick is sent. `on` is the day of `at`. */
export const tick = z.object({ task: taskRecord, done: z.boolean(), at: instant, on: day });
type Tick = z.infer<typeof tick>;

export type Progress = Pick<Snapshot, 'tasks' | 'scoreDays'>;

/** Counts the streaks again, after the done tasks of the `changed` days have changed. Points are left to the server. */
function recount({ tasks, scoreDays }: Progress, changed: Day[]): ScoreDay[] {
  const days = new Map(scoreDays.map((each) => [each.date, each]));
  for (const date of changed) {
    const streak = tasks.some(({ doneOn }) => doneOn === date) ? 1 : 0;
    days.set(date, { date, points: days.get(date)?.points ?? 0, streak });
  }
  const inOrder = () => [...days.values()].sort((one, other) => one.date.localeCompare(other.date));
  for (const each of inOrder()) {
    if (each.streak === 0 || !changed.some((date) => date <= each.date)) continue;
    days.set(each.date, { ...each, streak: (days.get(addDays(each.date, -1))?.streak ?? 0) + 1 });
  }
  return inOrder();
}

/** The tasks and streaks as they will be once the server has taken the tick. Applying it twice changes nothing more. */
export function withTick({ tasks, scoreDays }: Progress, { task, done, at, on }: Tick): Progress {
  const known = tasks.find(({ id }) => id === task.id);
  if (!known && !done) return { tasks, scoreDays };
  const before = known ?? task;
  const after: Task = done
    ? { ...before, status: 'done', doneAt: at, doneOn: on }
    : { ...before, status: before.date < on ? 'missed' : 'pending', doneAt: null, doneOn: null };
  const changed = known
    ? tasks.map((each) => (each === known ? after : each))
    : [...tasks.filter(({ date }) => date < after.date), after, ...tasks.filter(({ date }) => date >= after.date)];
  const days = [before.doneOn, after.doneOn].filter((date) => date !== null);
  return { tasks: changed, scoreDays: recount({ tasks: changed, scoreDays }, days) };
}
