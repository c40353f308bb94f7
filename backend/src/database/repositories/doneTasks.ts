import type { Day } from '@cma/core/calendar/day.ts';
import type { Db } from '../tables.ts';
import type { Instant } from '../tables/columns.ts';
import { WORK } from './tasks.ts';

const doneTasksOf = (db: Db, studentId: string) =>
  db.selectFrom('tasks').where('studentId', '=', studentId).where('doneAt', 'is not', null);

/** The spans that are done, of these chapters or of all. */
export function listDoneWork(db: Db, studentId: string, chapterIds?: string[]) {
  const all = doneTasksOf(db, studentId).select([
    ...WORK,
    'doneMinutes as minutes',
    'minutes as wholeMinutes',
    'countedMinutes',
    'date',
    'position',
    'origin',
    'doneAt',
  ]);
  return (chapterIds ? all.where('chapterId', 'in', chapterIds) : all).$narrowType<{ doneAt: Instant }>().execute();
}

/** The tasks of these chapters that are done or were timed. */
export function listTouchedTasks(db: Db, studentId: string, chapterIds: string[]) {
  const timedIds = db.selectFrom('studySessions').select('taskId').where('studentId', '=', studentId);
  return doneTasksOf(db, studentId)
    .selectAll()
    .where('chapterId', 'in', chapterIds)
    .union(db.selectFrom('tasks').selectAll().where('id', 'in', timedIds).where('chapterId', 'in', chapterIds))
    .execute();
}

/** Those that counted for `from` or a later day. */
export const listDoneSince = (db: Db, studentId: string, from: Day) =>
  db
    .selectFrom('tasks')
    .select(['date', 'type', 'chapterId', 'doneOn', 'countedMinutes', 'untimedMinutes', 'asCounted'])
    .where('studentId', '=', studentId)
    .where('doneOn', '>=', from)
    .$narrowType<{ doneOn: Day }>()
    .execute();
