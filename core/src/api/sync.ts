import { z } from 'zod';
import type { Endpoint } from './endpoint.ts';
import { day } from './fields.ts';
import {
  planRecord,
  sessionRecord,
  taskRecord,
  chapterRecord,
  entitlementRecord,
  scoreDayRecord,
  subjectRecord,
  userRecord,
} from './records.ts';

/** All that the app keeps of a student's study. */
const state = z.object({
  /** The student's day when this was read. */
  today: day,
  joinedOn: day,
  user: userRecord,
  subjects: z.array(subjectRecord),
  chapters: z.array(chapterRecord),
  plan: planRecord.nullable(),
  /** The current plan's, and the done and missed ones of the last 30 days, by date and then by position. */
  tasks: z.array(taskRecord),
  /** Those of the last 30 days. */
  sessions: z.array(sessionRecord),
  /** Minutes studied on each day of the last 12 weeks that has any: timer sessions, tests and untimed ticked minutes. */
  studyDays: z.array(z.object({ date: day, minutes: z.int() })),
  /** Study minutes not yet done, over the open chapters. */
  remainingMinutes: z.int(),
  scoreDays: z.array(scoreDayRecord),
  streak: z.int(),
  entitlement: entitlementRecord,
  /** How many mistakes are due for review. */
  reviewsDue: z.int(),
});
export type State = z.infer<typeof state>;

export const snapshot = state.extend({ revision: z.string() });
export type Snapshot = z.infer<typeof snapshot>;

export const statePart = state.partial();

/** The parts of `revision` that the caller's revision lacks, by name. See `sync/parts.ts`. */
const changes = z.object({ revision: z.string(), parts: z.record(z.string(), statePart) });
export type Changes = z.infer<typeof changes>;

export const syncApi = {
  read: {
    method: 'GET',
    path: '/sync',
    summary: "Get the student's whole state, or only what has changed since a revision",
    access: 'student',
    query: z.object({ since: z.string().max(4000).optional() }),
    reply: z.union([snapshot, changes]),
  },
} as const satisfies Record<string, Endpoint>;
