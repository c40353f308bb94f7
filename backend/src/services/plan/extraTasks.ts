// Tasks beyond the day's plan. Leaving one undone is not a missed day.
import { offeredRevision } from '@cma/core/plan/revision.ts';
import type { ChapterRow } from '../../database/repositories/chapters.ts';
import { findTasks, hasTaskOn, listPendingTasks, listTasks, putTasks } from '../../database/repositories/tasks.ts';
import { notFound } from '../refusal.ts';
import type { StudentScope } from '../student.ts';
import { catchUp, replan } from './replan.ts';
import { taskWriter } from './taskRows.ts';

/** After any task that the plan gave the day. */
const LAST_POSITION = 1000;

/** Gives a day with nothing planned one short task, so that being ahead never costs a streak. */
export async function offerRevision(scope: StudentScope, planId: string, chapters: ChapterRow[]): Promise<void> {
  const { db, student, today } = scope;
  if (today >= student.examDate || (await hasTaskOn(db, student.id, today))) return;
  const work = offeredRevision(chapters, today);
  if (work) await putTasks(db, [taskWriter(scope, planId, chapters)(work, 0, 'offer')]);
}

export async function studyAhead(scope: StudentScope, taskId: string): Promise<void> {
  const { db, student, today } = scope;
  const [task] = await findTasks(db, student.id, [taskId]);
  if (!task) throw notFound('task');
  await catchUp(scope);
  const pending = await listPendingTasks(db, student.id);
  if (today >= student.examDate || pending.find(({ date }) => date > today)?.id !== taskId) return;
  const held =
    (await listTasks(db, student.id, today, 'done')).length + pending.filter(({ date }) => date === today).length;
  const toTask = taskWriter(scope, task.planId, [{ id: task.chapterId, title: task.chapterTitle }]);
  await putTasks(db, [toTask({ ...task, date: today }, LAST_POSITION + held, 'ahead')]);
  await replan(scope, undefined, { holdToday: true });
}
