import { createHash } from 'node:crypto';
import type { Plan, Task } from '@cma/core/api/records.ts';
import type { Changes, Snapshot } from '@cma/core/api/sync.ts';
import { addDays, earlierOf } from '@cma/core/calendar/day.ts';
import { studyLeft } from '@cma/core/plan/chapter.ts';
import { listedOnce } from '@cma/core/plan/missed.ts';
import { fitInHours } from '@cma/core/plan/schedule.ts';
import { streakOn } from '@cma/core/progress/streak.ts';
import { studyDays } from '@cma/core/progress/studyDays.ts';
import { NAME_LENGTH, namedParts, namesIn, partsOf, type Part } from '@cma/core/sync/parts.ts';
import { listTestTimes } from '../database/repositories/attempts.ts';
import type { ChapterRow } from '../database/repositories/chapters.ts';
import { listDoneSince } from '../database/repositories/doneTasks.ts';
import { findPlan, type PlanRow } from '../database/repositories/plans.ts';
import { listScoreDays } from '../database/repositories/scoreDays.ts';
import { updateStudent } from '../database/repositories/students.ts';
import { listSessions } from '../database/repositories/studySessions.ts';
import { listTasks } from '../database/repositories/tasks.ts';
import { entitlementOf } from './billing.ts';
import { toChapter } from './chapters.ts';
import { offerRevision } from './plan/extraTasks.ts';
import { readSyllabus } from './plan/order.ts';
import { catchUp } from './plan/replan.ts';
import { countReviewsDue } from './practice/review.ts';
import { closeOverdueMocks } from './practice/scoring.ts';
import { dayAt, toUser, type StudentScope } from './student.ts';
import { later } from './time.ts';

const RECENT_DAYS = 30;
const CHARTED_DAYS = 12 * 7;

const firstOfLast = (days: number, { today }: StudentScope) => addDays(today, 1 - days);

const toPlan = ({ studentId: _, checkedOn: _on, dailyMinutesToFit, extraMinutesToFit, ...plan }: PlanRow): Plan => ({
  ...plan,
  ...fitInHours({ dailyMinutesToFit, extraMinutesToFit }),
});

/** A done task outlives its chapter. A missed one does not: there is nothing left to catch up on. */
async function readTasks(scope: StudentScope, plan: PlanRow, chapters: ChapterRow[]): Promise<Task[]> {
  const held = new Set(chapters.map(({ id }) => id));
  const from = earlierOf(plan.generatedOn, firstOfLast(RECENT_DAYS, scope));
  return listedOnce(await listTasks(scope.db, scope.student.id, from, 'pending', 'done', 'missed'))
    .filter(({ chapterId, status }) => held.has(chapterId) || status === 'done')
    .map((task) => {
      const minutes = task.status === 'done' ? task.doneMinutes : task.minutes;
      return {
        id: task.id,
        planId: task.date < plan.generatedOn ? task.planId : plan.id,
        chapterId: held.has(task.chapterId) ? task.chapterId : null,
        chapterTitle: task.chapterTitle,
        date: task.date,
        type: task.type,
        round: task.round,
        fromMinute: task.fromMinute,
        minutes,
        leftMinutes: task.minutes - minutes,
        origin: task.origin,
        status: task.status,
        doneAt: task.doneAt,
        doneOn: task.doneOn,
      };
    });
}

async function readProgress(scope: StudentScope) {
  const { db, student, today } = scope;
  const [recent, charted] = [firstOfLast(RECENT_DAYS, scope), firstOfLast(CHARTED_DAYS, scope)];
  const sessions = await listSessions(db, student.id, charted);
  const scoreDays = await listScoreDays(db, student.id, recent);
  const tests = (await listTestTimes(db, student.id, charted)).map(
    ({ targetId, finishedAt, finishedOn, studySeconds }) => ({
      targetId,
      day: finishedOn,
      startedAt: later(finishedAt, -1000 * studySeconds),
      minutes: Math.round(studySeconds / 60),
    }),
  );
  return {
    sessions: sessions
      .filter(({ day }) => day >= recent)
      .map(({ id, taskId, work, startedAt, minutes }) => ({ id, taskId, work, startedAt, minutes })),
    studyDays: studyDays({ sessions, tests, tasks: await listDoneSince(db, student.id, charted) }),
    scoreDays,
    streak: streakOn(today, scoreDays),
  };
}

const nameOf = (part: Part) =>
  createHash('sha256').update(JSON.stringify(part)).digest('base64url').slice(0, NAME_LENGTH);

/** Brings the plan up to today, and gives the student's whole state. */
export async function catchUpAndRead(scope: StudentScope): Promise<Snapshot> {
  const { db, student, today } = scope;
  if (student.seenOn !== today) await updateStudent(db, student.id, { seenOn: today });
  await closeOverdueMocks(scope);
  await catchUp(scope);
  const plan = await findPlan(db, student.id);
  const { subjects, chapters } = await readSyllabus(scope);
  if (plan) await offerRevision(scope, plan.id, chapters);
  const state = {
    today,
    joinedOn: dayAt(scope, student.createdAt),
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
  return { ...state, revision: partsOf(state).map(nameOf).join('') };
}

/** The parts of the state that `since` lacks, or the whole state when it shares none. */
export function changesSince(since: string, snapshot: Snapshot): Snapshot | Changes {
  const held = new Set(namesIn(since));
  const parts = [...namedParts(snapshot)];
  const lacking = parts.filter(([name]) => !held.has(name));
  return lacking.length === parts.length
    ? snapshot
    : { revision: snapshot.revision, parts: Object.fromEntries(lacking) };
}
