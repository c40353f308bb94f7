import { z } from 'zod';
import type { Endpoint } from './endpoint.ts';
import { day } from './fields.ts';
import { attemptSummary } from './practice.ts';

const overview = z.object({
  /** The student's day, if they have no free test left in it. */
  freeTestUsedOn: day.nullable(),
  /** The latest unfinished tests, from any device. */
  open: z.array(attemptSummary),
  /** For each of the student's topics, how many of its items they have been set. */
  coverage: z.array(z.object({ topicId: z.string(), seen: z.int(), total: z.int() })),
});
export type PracticeOverview = z.infer<typeof overview>;

const readiness = z.object({
  /** Each tested chapter's latest answers. */
  recent: z.array(z.object({ chapterId: z.string(), correct: z.int(), total: z.int() })),
  /** Each paper's latest finished mocks, oldest first. */
  mocks: z.array(z.object({ id: z.string(), subjectId: z.string(), day, correct: z.int(), total: z.int() })),
});
export type Readiness = z.infer<typeof readiness>;

export const RECENT_ANSWERS = 20;

export const practiceOverviewApi = {
  overview: {
    method: 'GET',
    path: '/practice/overview',
    summary: 'Tell what is left of the free test, which tests are open, and how much of each topic has been seen',
    access: 'student',
    reply: overview,
  },
  readiness: {
    method: 'GET',
    path: '/practice/readiness',
    summary: `Tally each chapter's last ${RECENT_ANSWERS} answers, and list the mock scores`,
    access: 'student',
    reply: readiness,
  },
} as const satisfies Record<string, Endpoint>;
