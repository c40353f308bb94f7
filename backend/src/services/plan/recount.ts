import { addDays, earlierOf } from '@cma/core/calendar/day.ts';
import { countWork } from '@cma/core/plan/counting.ts';
import { withoutOverlap } from '@cma/core/timer/sessions.ts';
import { listTouchedTasks } from '../../database/repositories/doneTasks.ts';
import { listSessions, listTimedDays } from '../../database/repositories/studySessions.ts';
import { updateTask, type TaskRow } from '../../database/repositories/tasks.ts';
import { refreshChapters } from '../chapters.ts';
import { recomputeScores } from '../scores.ts';
import type { StudentScope } from '../student.ts';

const COUNT = ['doneAt', 'doneOn', 'doneMinutes', 'countedMinutes', 'untimedMinutes'] as const;

/** Today's row stays when it is unticked. If the plan has since filled the day without it, it stays as an extra. */
function onceUndone(scope: StudentScope, task: TaskRow): Partial<TaskRow> {
  if (task.date >= scope.today)
    return { status: 'pending', mark: null, markedAt: null, origin: task.mark ? 'ahead' : task.origin };
  const mark = task.mark ?? markWhenOverdue(scope, task);
  return { status: mark, mark, markedAt: task.markedAt ?? scope.now };
}

/**
 * Works out afresh what these chapters' tasks have done, and then the chapters and the scores. `ticked` are tasks whose
 * standing tick has just changed. Tells whether there is now something else to plan.
 */
export async function recount(scope: StudentScope, chapterIds: string[], ticked: TaskRow[] = []): Promise<boolean> {
  const { db, student, today } = scope;
  if (chapterIds.length === 0) return false;
  const touched = await listTouchedTasks(db, student.id, chapterIds);
  const tasks = [...ticked, ...touched.filter(({ id }) => !ticked.some((task) => task.id === id))];
  // A session can lose minutes only to one that began that day or the day before.
  const timedDays = await listTimedDays(
    db,
    tasks.map(({ id }) => id),
  );
  const days = new Set(timedDays.flatMap((day) => [addDays(day, -1), day]));
  const sessions = withoutOverlap(await listSessions(db, student.id, [...days]));
  const changed = countWork(tasks, sessions, today).filter(({ task, count }) =>
    COUNT.some((field) => task[field] !== count[field]),
  );
  if (changed.length === 0) return false;

  for (const { task, count } of changed) {
    await updateTask(db, task.id, { ...count, ...(count.doneAt ? { status: 'done' } : onceUndone(scope, task)) });
  }
  await refreshChapters(scope, chapterIds);
  await recomputeScores(
    scope,
    changed.flatMap(({ task, count }) => [task.doneOn ?? today, count.doneOn ?? today]).reduce(earlierOf),
  );
  // The plan expects its own tasks to be done whole.
  return changed.some(
    ({ task, count }) =>
      count.doneMinutes !== task.doneMinutes && !(task.status === 'pending' && count.doneMinutes === task.minutes),
  );
}

/** Only what the plan asked for, before the exam, can be missed. */
export const markWhenOverdue = ({ student }: StudentScope, { origin, date }: Pick<TaskRow, 'origin' | 'date'>) =>
  origin === 'plan' && date < student.examDate ? ('missed' as const) : ('superseded' as const);
