import type { Snapshot } from '@cma/core/api/sync.ts';
import { listChapters } from '../database/repositories/chapters.ts';
import { listSubjects } from '../database/repositories/subjects.ts';
import { entitlementOf } from './billing.ts';
import { toChapter } from './chapters.ts';
import { recentScores } from './scores.ts';
import { toUser, type StudentScope } from './student.ts';

export async function readSnapshot(scope: StudentScope): Promise<Snapshot> {
  const { db, student } = scope;
  return {
    today: scope.today,
    user: toUser(student),
    subjects: await listSubjects(db, student.id),
    chapters: (await listChapters(db, student.id)).map((chapter) => toChapter(chapter, student.level)),
    plan: null,
    tasks: [],
    sessions: [],
    studyDays: [],
    remainingMinutes: 0,
    streak: 0,
    scoreDays: await recentScores(scope),
    entitlement: entitlementOf(scope),
  };
}
