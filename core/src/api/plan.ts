import { z } from 'zod';
import { emptyReply, type Endpoint } from './endpoint.ts';
import { instant } from './fields.ts';
import { snapshot } from './sync.ts';

export const completion = z.object({ taskId: z.uuid(), done: z.boolean(), at: instant });
export type Completion = z.infer<typeof completion>;

const MAX_COMPLETIONS = 500;
const MINUTES_IN_A_DAY = 1440;

export const timedSession = z.object({
  id: z.uuid(),
  taskId: z.uuid().nullable(),
  startedAt: instant,
  minutes: z.int().min(1).max(MINUTES_IN_A_DAY),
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
  regenerate: {
    method: 'POST',
    path: '/plan/regenerate',
    summary: 'Rebuild the tasks from today on',
    access: 'student',
    reply: snapshot,
  },
} as const satisfies Record<string, Endpoint>;
