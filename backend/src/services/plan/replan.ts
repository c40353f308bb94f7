import { randomUUID } from 'node:crypto';
import type { Plan } from '@cma/core/api/records.ts';
import { addDays, type Day } from '@cma/core/calendar/day.ts';
import { DEFAULT_BREAKS } from '@cma/core/plan/breaks.ts';
import { minutesOf, type Work } from '@cma/core/plan/packing.ts';
import { offeredRevision, revisionStart } from '@cma/core/plan/revision.ts';
import { schedule } from '@cma/core/plan/schedule.ts';
import type { ChapterRow } from '../../database/repositories/chapters.ts';
import { findPlan, putPlan } from '../../database/repositories/plans.ts';
import {
  closeOverdueTasks,
  hasTaskOn,
  insertTasks,
  listDoneTasks,
  supersedeNeedlessTasks,
  supersedePendingTasks,
  type NewTask,
} from '../../database/repositories/tasks.ts';
import { refusal } from '../refusal.ts';
import type { StudentScope } from '../student.ts';
import { earlierOf } from '../time.ts';
import { readSyllabus } from './order.ts';

/** How long a superseded task is kept for a phone that is offline with an old plan. */
export const SUPERSEDED_DAYS = 60;

const examHasPassed = ({ student, today }: StudentScope) => today > student.examDate;

function taskWriter({ student }: StudentScope, planId: string, chapters: ChapterRow[]) {
  const titles = new Map(chapters.map(({ id, title }) => [id, title]));
  return (work: Work & { date: Day }, position: number): NewTask => ({
    ...work,
    id: randomUUID(),
    studentId: student.id,
    planId,
    chapterTitle: titles.get(work.chapterId) ?? '',
    position,
    dayMinutes: student.dailyMinutes,
    offered: 0,
    status: 'pending',
  });
}

/** Marks the pending tasks of earlier days missed, and tells whether there were any. */
export const markMissed = ({ db, student, today, now }: StudentScope): Promise<boolean> =>
  closeOverdueTasks(db, student.id, today, now);

/** Replaces the pending tasks from today on. Once the exam has passed it only drops those that are no longer needed. */
export async function replan(scope: StudentScope, reason: Plan['reason']): Promise<void> {
  const { db, student, today, now } = scope;
  await markMissed(scope);
  if (examHasPassed(scope)) return void (await supersedeNeedlessTasks(db, student.id, now));

  const { examDate, dailyMinutes } = student;
  const { chapters } = await readSyllabus(scope);
  const done = await listDoneTasks(db, student.id, earlierOf(today, revisionStart(examDate)));
  const doneToday = done.filter(({ date }) => date === today);
  const revised = done.filter(({ type }) => type === 'revise');
  const { tasks, ...fit } = schedule({
    today,
    examDate,
    dailyMinutes,
    chapters,
    doneToday: minutesOf(doneToday),
    revised,
  });

  const id = randomUUID();
  await putPlan(db, {
    ...fit,
    id,
    studentId: student.id,
    generatedAt: now,
    generatedOn: today,
    reason,
    breakEveryMin: student.advisedBreakEveryMin ?? DEFAULT_BREAKS.breakEveryMin,
    breakMin: student.advisedBreakMin ?? DEFAULT_BREAKS.breakMin,
  });
  // A later task would be pruned before its date came, so it could never be ticked.
  await supersedePendingTasks(db, student.id, now, addDays(today, SUPERSEDED_DAYS));
  const toTask = taskWriter(scope, id, chapters);
  const first = Math.max(-1, ...doneToday.map(({ position }) => position)) + 1;
  const rows = tasks.map((task, index) => toTask(task, first + index));
  await insertTasks(db, rows);
}

export async function regenerate(scope: StudentScope): Promise<void> {
  if (examHasPassed(scope)) throw refusal('exam_passed', 'Your exam date has passed. Set the next one in Settings');
  await replan(scope, 'manual');
}

/** The missed-day check, and the first plan of a student who has none. A second call changes nothing. */
export async function catchUp(scope: StudentScope): Promise<void> {
  if (!(await findPlan(scope.db, scope.student.id))) await replan(scope, 'initial');
  else if (await markMissed(scope)) await replan(scope, 'missed_day');
}

/** Gives a day with nothing planned one short task, so that being ahead never costs a streak. */
export async function offerRevision(scope: StudentScope, planId: string, chapters: ChapterRow[]): Promise<void> {
  const { db, student, today } = scope;
  if (today >= student.examDate || (await hasTaskOn(db, student.id, today))) return;
  const work = offeredRevision(chapters);
  if (!work) return;
  const toTask = taskWriter(scope, planId, chapters);
  await insertTasks(db, [{ ...toTask({ ...work, date: today }, 0), offered: 1 }]);
}
