import { z } from 'zod';
import type { Endpoint } from './endpoint.ts';
import { chapterRecord, entitlementRecord, scoreDayRecord, subjectRecord, userRecord } from './records.ts';

/** All that the app keeps of a student's study. */
export const snapshot = z.object({
  user: userRecord,
  subjects: z.array(subjectRecord),
  chapters: z.array(chapterRecord),
  scoreDays: z.array(scoreDayRecord),
  entitlement: entitlementRecord,
});
export type Snapshot = z.infer<typeof snapshot>;

export const syncApi = {
  read: { method: 'GET', path: '/sync', summary: "Get the student's whole state", access: 'student', reply: snapshot },
} as const satisfies Record<string, Endpoint>;
