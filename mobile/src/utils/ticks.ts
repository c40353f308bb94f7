import { day, instant } from '@cma/core/api/fields.ts';
import { asPlanned } from '@cma/core/api/plan.ts';
import { taskRecord, type Task } from '@cma/core/api/records.ts';
import type { Snapshot } from '@cma/core/api/sync.ts';
import { coverOf } from '@cma/core/plan/work.ts';
import { withDayCounted } from '@cma/core/progress/streak.ts';
import { z } from 'zod';

/** It carries its task, which a replan may take out of the snapshot before the tick is sent. `on` is the day of `at`. */
export const tick = z.object({
  task: taskRecord,
  done: z.boolean(),
  minutes: z.int().optional(),
  at: instant,
  on: day,
});
type Tick = z.infer<typeof tick>;

export type Progress = Pick<Snapshot, 'tasks' | 'scoreDays'>;

/** Whether they share any work, as a task and the one that replaced it do. */
export const isSameWork = (one: Task, other: Task): boolean =>
  coverOf([asPlanned(one)]).minutesIn(asPlanned(other)) > 0;

/** The tasks and streaks as they will be once the server has taken the tick. Applying it twice changes nothing more. */
export function withTick({ tasks, scoreDays }: Progress, { task, done, minutes, at, on }: Tick): Progress {
  const known = tasks.find(({ id }) => id === task.id);
  const addsNothing = () => coverOf(tasks.filter(({ status }) => status === 'done')).gapsIn(task).length === 0;
  if (!known && (!done || addsNothing())) return { tasks, scoreDays };
  const before = known ?? task;
  const whole = asPlanned(before).minutes;
  const part = { minutes: minutes ?? whole, leftMinutes: whole - (minutes ?? whole) };
  const after: Task = done
    ? { ...before, ...part, status: 'done', doneAt: at, doneOn: before.doneOn ?? on }
    : { ...before, ...part, status: before.date < on ? 'missed' : 'pending', doneAt: null, doneOn: null };
  const changed = known
    ? tasks.map((each) => (each === known ? after : each))
    : [...tasks.filter(({ date }) => date < after.date), after, ...tasks.filter(({ date }) => date >= after.date)];
  const date = after.doneOn ?? before.doneOn;
  return {
    tasks: changed,
    scoreDays: date
      ? withDayCounted(
          scoreDays,
          date,
          changed.some(({ doneOn }) => doneOn === date),
        )
      : scoreDays,
  };
}
