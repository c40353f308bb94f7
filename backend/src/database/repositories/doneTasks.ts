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
  return db
    .selectFrom('tasks')
    .selectAll()
    .where('studentId', '=', studentId)
    .where('chapterId', 'in', chapterIds)
    .where(({ eb, or, exists, selectFrom }) =>
      or([
        eb('doneAt', 'is not', null),
        exists(selectFrom('studySessions').select('day').whereRef('taskId', '=', 'tasks.id')),
      ]),
    )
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
