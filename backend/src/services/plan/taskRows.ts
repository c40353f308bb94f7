import { createHmac } from 'node:crypto';
import type { Task } from '@cma/core/api/records.ts';
import { addDays, type Day } from '@cma/core/calendar/day.ts';
import { groupBy } from '@cma/core/groupBy.ts';
import type { DatedWork } from '@cma/core/plan/days.ts';
import { workOf } from '@cma/core/plan/work.ts';
import { listChapters } from '../../database/repositories/chapters.ts';
import { findPlan } from '../../database/repositories/plans.ts';
import {
  deleteTasks,
  findTasks,
  markTasks,
  putTasks,
  trimSupersededTasks,
  type NewTask,
  type PendingTask,
  type TaskRow,
} from '../../database/repositories/tasks.ts';
import type { StudentScope } from '../student.ts';

/** How long, and how many, superseded tasks are kept. A tick that describes its task needs no row. */
export const SUPERSEDED_KEPT = { days: 60, rows: 3000 };

const contentOf = ({ date, chapterId, type, round, fromMinute, minutes }: DatedWork) =>
  JSON.stringify([date, chapterId, type, round, fromMinute, minutes]);

/** A UUID signed over the task's date and work. So the same task always has the same id, and none can be made up. */
function idOf({ student }: StudentScope, work: DatedWork): string {
  const hex = createHmac('sha256', student.taskKey).update(contentOf(work)).digest('hex');
  return `${hex.slice(0, 8)}-${hex.slice(8, 12)}-8${hex.slice(12, 15)}-a${hex.slice(15, 18)}-${hex.slice(18, 30)}`;
}

export function taskWriter(scope: StudentScope, planId: string, chapters: { id: string; title: string }[]) {
  const titles = new Map(chapters.map(({ id, title }) => [id, title]));
  return (work: DatedWork, position: number, origin: Task['origin'] = 'plan'): NewTask => ({
    ...workOf(work),
    date: work.date,
    id: idOf(scope, work),
    studentId: scope.student.id,
    planId,
    chapterTitle: titles.get(work.chapterId) ?? 'A deleted chapter',
    position,
    origin,
    status: 'pending',
  });
}

/** The student's tasks among those named. One that was forgotten is stored again, if its description bears out its id. */
export async function recallTasks(
  scope: StudentScope,
  named: { taskId: string; task?: DatedWork }[],
): Promise<TaskRow[]> {
  const { db, student, now } = scope;
  const ids = [...new Set(named.map(({ taskId }) => taskId))];
  const stored = await findTasks(db, student.id, ids);
  const forgotten = ids
    .filter((id) => !stored.some((task) => task.id === id))
    .flatMap((id) => named.find(({ taskId, task }) => taskId === id && task && idOf(scope, task) === id)?.task ?? []);
  if (forgotten.length === 0) return stored;
  const toTask = taskWriter(scope, (await findPlan(db, student.id))?.id ?? '', await listChapters(db, student.id));
  await putTasks(
    db,
    forgotten.map((work) => ({ ...toTask(work, 0), status: 'superseded', mark: 'superseded', markedAt: now })),
  );
  return findTasks(db, student.id, ids);
}

/** How the `wanted` tasks differ from the `pending` rows. A day whose tasks are the same is not touched. */
export function differenceOf(pending: PendingTask[], wanted: DatedWork[], firstPosition: (date: Day) => number) {
  const held = groupBy(pending, ({ date }) => date);
  const gone = new Set(pending);
  const placed = [...groupBy(wanted, ({ date }) => date)].flatMap(([date, day]) => {
    const before = held.get(date) ?? [];
    const rows = new Map(before.map((row) => [contentOf(row), row]));
    const tasks = day.map((work, index) => ({
      work,
      row: rows.get(contentOf(work)),
      position: firstPosition(date) + index,
    }));
    for (const { row } of tasks) if (row) gone.delete(row);
    const staying = before.filter((row) => !gone.has(row));
    const isAsItWas = tasks.every(({ row }, index) => row !== undefined && row === staying[index]);
    return isAsItWas ? [] : tasks.filter(({ row, position }) => row?.position !== position);
  });
  return { placed, gone: [...gone] };
}

export async function supersede({ db, student, today, now }: StudentScope, tasks: PendingTask[]): Promise<void> {
  if (tasks.length === 0) return;
  // A later task would be pruned before its date came.
  const lastKept = addDays(today, SUPERSEDED_KEPT.days);
  await deleteTasks(
    db,
    tasks.filter(({ date }) => date > lastKept),
  );
  await markTasks(
    db,
    tasks.filter(({ date }) => date <= lastKept),
    'superseded',
    now,
  );
  await trimSupersededTasks(db, student.id, SUPERSEDED_KEPT.rows);
}
