import type { Plan } from '@cma/core/api/records.ts';
import type { Snapshot } from '@cma/core/api/sync.ts';
import { addDays } from '@cma/core/calendar/day.ts';
import { studyLeft } from '@cma/core/plan/chapter.ts';
import { streakOn } from '@cma/core/progress/streak.ts';
import { studyDays } from '@cma/core/progress/studyDays.ts';
import type { ChapterRow } from '../database/repositories/chapters.ts';
import { findPlan, type PlanRow } from '../database/repositories/plans.ts';
import { listScoreDays } from '../database/repositories/scoreDays.ts';
import { updateStudent } from '../database/repositories/students.ts';
import { listSessions } from '../database/repositories/studySessions.ts';
import { listStandingTasks, listTicks } from '../database/repositories/tasks.ts';
import { entitlementOf } from './billing.ts';
import { toChapter } from './chapters.ts';
import { readSyllabus } from './plan/order.ts';
import { catchUp, offerRevision } from './plan/replan.ts';
import { countReviewsDue } from './practice/review.ts';
import { closeOverdueMocks } from './practice/scoring.ts';
import { toUser, type StudentScope } from './student.ts';
import { earlierOf, toHours } from './time.ts';

const RECENT_DAYS = 30;
const CHARTED_DAYS = 12 * 7;

const firstOfLast = (days: number, { today }: StudentScope) => addDays(today, 1 - days);

const toPlan = ({ studentId: _, dailyMinutesToFit, ...plan }: PlanRow): Plan => ({
  ...plan,
  hoursToFit: dailyMinutesToFit === null ? null : toHours(dailyMinutesToFit),
});

/** A done task outlives its chapter. A missed one does not: there is nothing left to catch up on. */
async function readTasks(scope: StudentScope, plan: PlanRow, chapters: ChapterRow[]): Promise<Snapshot['tasks']> {
  const held = new Set(chapters.map(({ id }) => id));
  const from = earlierOf(plan.generatedOn, firstOfLast(RECENT_DAYS, scope));
  return (await listStandingTasks(scope.db, scope.student.id, from))
    .map((task) => ({ ...task, chapterId: held.has(task.chapterId) ? task.chapterId : null }))
    .filter(({ chapterId, status }) => chapterId !== null || status === 'done');
}

async function readProgress(scope: StudentScope) {
  const { db, student, today } = scope;
  const [recent, charted] = [firstOfLast(RECENT_DAYS, scope), firstOfLast(CHARTED_DAYS, scope)];
  const sessions = await listSessions(db, student.id, charted);
  const scoreDays = await listScoreDays(db, student.id, recent);
  return {
    sessions: sessions
      .filter(({ day }) => day >= recent)
      .map(({ id, taskId, startedAt, minutes }) => ({ id, taskId, startedAt, minutes })),
    studyDays: studyDays(sessions, await listTicks(db, student.id, charted)),
    scoreDays,
    streak: streakOn(today, scoreDays),
  };
}

/** Brings the plan up to today, and gives the student's whole state. */
export async function readSnapshot(scope: StudentScope): Promise<Snapshot> {
  const { db, student, today } = scope;
  if (student.seenOn !== today) await updateStudent(db, student.id, { seenOn: today });
  await closeOverdueMocks(scope);
  await catchUp(scope);
  const plan = await findPlan(db, student.id);
  const { subjects, chapters } = await readSyllabus(scope);
  if (plan) await offerRevision(scope, plan.id, chapters);
  return {
    today,
    user: toUser(student),
    subjects,
    chapters: chapters.map((chapter) => toChapter(chapter, student.level)),
    plan: plan ? toPlan(plan) : null,
    tasks: plan ? await readTasks(scope, plan, chapters) : [],
    remainingMinutes: chapters.reduce((sum, chapter) => sum + studyLeft(chapter), 0),
    ...(await readProgress(scope)),
    entitlement: entitlementOf(scope),
    reviewsDue: await countReviewsDue(scope),
  };
}
