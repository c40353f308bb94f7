import type { Day } from '@cma/core/calendar/day.ts';
import type { Insertable, Selectable } from 'kysely';
import type { Db, Instant, Tables } from '../tables.ts';
import { inBatches } from './batches.ts';

export type TaskRow = Selectable<Tables['tasks']>;
export type NewTask = Insertable<Tables['tasks']>;
type Status = TaskRow['status'];

// Each read names its statuses, which lets it use the index on status and date.
const tasksOf = (db: Db, studentId: string, ...statuses: Status[]) =>
  db.selectFrom('tasks').where('studentId', '=', studentId).where('status', 'in', statuses);

const changeTasks = (db: Db, studentId: string, status: Status) =>
  db.updateTable('tasks').where('studentId', '=', studentId).where('status', '=', status);

const marked = (mark: 'missed' | 'superseded', markedAt: Instant) => ({ status: mark, mark, markedAt });

export const insertTasks = (db: Db, tasks: NewTask[]) =>
  inBatches(tasks, (batch) => db.insertInto('tasks').values(batch).execute());

export const updateTask = (db: Db, id: string, changes: Partial<TaskRow>) =>
  db.updateTable('tasks').set(changes).where('id', '=', id).execute();

/** Those of the ids that are this student's. */
export async function findTasks(db: Db, studentId: string, ids: string[]): Promise<TaskRow[]> {
  if (ids.length === 0) return [];
  const tasks = await db.selectFrom('tasks').selectAll().where('id', 'in', ids).execute();
  return tasks.filter((task) => task.studentId === studentId);
}

/** All but the superseded, from a date on. */
export const listStandingTasks = (db: Db, studentId: string, from: Day) =>
  tasksOf(db, studentId, 'pending', 'done', 'missed')
    .select(['id', 'planId', 'chapterId', 'chapterTitle', 'date', 'type', 'minutes', 'status', 'doneAt', 'doneOn'])
    .where('date', '>=', from)
    .orderBy('date')
    .orderBy('position')
    .orderBy('id')
    .execute();

export const hasTaskOn = async (db: Db, studentId: string, date: Day) =>
  Boolean(await tasksOf(db, studentId, 'pending', 'done').select('id').where('date', '=', date).executeTakeFirst());

export const listDoneTasks = (db: Db, studentId: string, from: Day) =>
  tasksOf(db, studentId, 'done').selectAll().where('date', '>=', from).execute();

/** The tasks of some dates that are ticked or were marked missed. */
export const listClosedTasks = (db: Db, studentId: string, dates: Day[]) =>
  tasksOf(db, studentId, 'done', 'missed', 'superseded')
    .selectAll()
    .where('date', 'in', dates)
    .where((eb) => eb.or([eb('status', '=', 'done'), eb('mark', '=', 'missed')]))
    .execute();

export const listPracticeTasks = (db: Db, studentId: string, chapterId: string, date: Day) =>
  tasksOf(db, studentId, 'pending', 'done', 'missed', 'superseded')
    .selectAll()
    .where((eb) => eb.and({ date, chapterId, type: 'practice' }))
    .orderBy('markedAt')
    .execute();

/** The ticks that counted for `from` or a later day. */
export const listTicks = (db: Db, studentId: string, from: Day) =>
  db
    .selectFrom('tasks')
    .select(['date', 'type', 'chapterId', 'doneOn', 'countedMinutes'])
    .where('studentId', '=', studentId)
    .where('doneOn', '>=', from)
    .orderBy('doneOn')
    .$narrowType<{ doneOn: Day }>()
    .execute();

/** Counted minutes and the last tick, by chapter and type. */
export const tallyTicks = (db: Db, studentId: string, chapterIds: string[]) =>
  db
    .selectFrom('tasks')
    .select((eb) => [
      'chapterId',
      'type',
      eb.cast<number>(eb.fn.sum('countedMinutes'), 'integer').as('minutes'),
      eb.fn.max('doneAt').as('lastAt'),
    ])
    .where('studentId', '=', studentId)
    .where('chapterId', 'in', chapterIds)
    .where('doneAt', 'is not', null)
    .where('countedMinutes', '>', 0)
    .groupBy(['chapterId', 'type'])
    .execute();

/** When the newest of the tasks that are still missed was marked so. */
export async function lastMissedAt(db: Db, studentId: string): Promise<Instant | null> {
  const newest = tasksOf(db, studentId, 'missed').select('markedAt').orderBy('date', 'desc').limit(1);
  return (await newest.executeTakeFirst())?.markedAt ?? null;
}

/** Closes the pending tasks dated before `today`, and tells whether any of them was missed. */
export async function closeOverdueTasks(db: Db, studentId: string, today: Day, now: Instant): Promise<boolean> {
  const overdue = changeTasks(db, studentId, 'pending').where('date', '<', today);
  await overdue.where('offered', '=', 1).set(marked('superseded', now)).execute();
  const { numUpdatedRows } = await overdue.set(marked('missed', now)).executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

/** Those dated after `lastKept` are deleted outright. */
export async function supersedePendingTasks(db: Db, studentId: string, now: Instant, lastKept: Day): Promise<void> {
  await db
    .deleteFrom('tasks')
    .where((eb) => eb.and({ studentId, status: 'pending' }))
    .where('date', '>', lastKept)
    .execute();
  await changeTasks(db, studentId, 'pending').set(marked('superseded', now)).execute();
}

/** Supersedes the pending tasks of chapters that were deleted or marked complete. */
export function supersedeNeedlessTasks(db: Db, studentId: string, now: Instant) {
  const open = db.selectFrom('chapters').select('id').where('studentId', '=', studentId);
  return changeTasks(db, studentId, 'pending')
    .where('chapterId', 'not in', open.where('doneByHandAt', 'is', null))
    .set(marked('superseded', now))
    .execute();
}

/** A phone with an old plan can still tick its tasks, which then count by the new daily minutes. */
export const setDayMinutesAfter = (db: Db, studentId: string, day: Day, dayMinutes: number) =>
  changeTasks(db, studentId, 'superseded').where('date', '>', day).set({ dayMinutes }).execute();

export const retitleTasks = (db: Db, studentId: string, chapterId: string, chapterTitle: string) =>
  db
    .updateTable('tasks')
    .set({ chapterTitle })
    .where((eb) => eb.and({ studentId, chapterId }))
    .execute();

/** Deletes up to `limit` of anyone's, and gives how many. */
export async function deleteSupersededTasks(db: Db, before: Instant, limit: number): Promise<number> {
  const old = db.selectFrom('tasks').select('id').where('status', '=', 'superseded').where('markedAt', '<', before);
  const { numDeletedRows } = await db
    .deleteFrom('tasks')
    .where('id', 'in', old.limit(limit))
    // Checked again, for a task that is ticked in between.
    .where('doneAt', 'is', null)
    .executeTakeFirstOrThrow();
  return Number(numDeletedRows);
}
