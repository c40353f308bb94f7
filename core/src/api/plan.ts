import { z } from 'zod';
import type { DatedWork } from '../plan/days.ts';
import { workOf } from '../plan/work.ts';
import { emptyReply, idParams, type Endpoint } from './endpoint.ts';
import { day, instant } from './fields.ts';
import { workRecord, type Task } from './records.ts';
import { snapshot } from './sync.ts';

const MINUTES_IN_A_DAY = 1440;
const minutes = z.int().min(1).max(MINUTES_IN_A_DAY);

/** A task as it was planned. With it the server can tell one of its own that it has since replaced and forgotten. */
const taskAsPlanned = workRecord.extend({
  chapterId: z.string().max(64),
  round: z.string().max(64).nullable().default(null),
  date: day,
});

export const asPlanned = ({ chapterId, date, leftMinutes, ...task }: Task): DatedWork => ({
  ...workOf({ ...task, chapterId: chapterId ?? '', minutes: task.minutes + leftMinutes }),
  date,
});

const completion = z.object({
  taskId: z.uuid(),
  done: z.boolean(),
  at: instant,
  /** The part that was done, unless it is the whole. The rest goes back into the plan. */
  minutes: minutes.optional(),
  task: taskAsPlanned.optional(),
});
export type Completion = z.infer<typeof completion>;

const MAX_COMPLETIONS = 500;

export const timedSession = z.object({
  id: z.uuid(),
  taskId: z.uuid().nullable(),
  task: taskAsPlanned.optional(),
  startedAt: instant,
  minutes,
});

export const planApi = {
  complete: {
    method: 'POST',
    path: '/tasks/completions',
    summary: 'Tick or untick tasks. For each task the latest `at` wins',
    access: 'student',
    body: z.object({
      completions: z.array(completion).max(MAX_COMPLETIONS, `Send at most ${MAX_COMPLETIONS} at a time`),
    }),
    reply: z.object({
      /** `outdated`: a later write stands. `future`: the task is dated after today. `unknown`: not this student's task. */
      outcomes: z.array(
        z.object({ taskId: z.string(), outcome: z.enum(['applied', 'outdated', 'future', 'unknown']) }),
      ),
    }),
  },
  logSession: {
    method: 'POST',
    path: '/sessions',
    summary: 'Log timed study. The same id is stored once, and an unknown task is stored as none',
    access: 'student',
    status: 201,
    body: timedSession,
    reply: emptyReply,
  },
  studyAhead: {
    method: 'POST',
    path: '/tasks/:id/ahead',
    summary: 'Move the next task into today. Naming any other changes nothing, so a repeat moves no second one',
    access: 'student',
    params: idParams,
    reply: snapshot,
  },
  regenerate: {
    method: 'POST',
    path: '/plan/regenerate',
    summary: 'Rebuild the tasks from today on',
    access: 'student',
    reply: snapshot,
  },
} as const satisfies Record<string, Endpoint>;
