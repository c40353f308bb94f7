// The plan's rows. `doneTasks.ts` reads what was done of them.
import type { Day } from '@cma/core/calendar/day.ts';
import type { Insertable, Selectable } from 'kysely';
import type { Db, Tables } from '../tables.ts';
import type { Instant } from '../tables/columns.ts';
import { inBatches } from './batches.ts';

export type TaskRow = Selectable<Tables['tasks']>;
export type NewTask = Insertable<Tables['tasks']>;
type Status = TaskRow['status'];

export const WORK = ['chapterId', 'type', 'round', 'fromMinute'] as const;

// Each read names its statuses, which lets it use the index on status and date.
const tasksOf = (db: Db, studentId: string, ...statuses: Status[]) =>
  db.selectFrom('tasks').where('studentId', '=', studentId).where('status', 'in', statuses);

/** A superseded task that is planned again comes back under its id. */
export const putTasks = (db: Db, tasks: NewTask[]) =>
  inBatches(tasks, (batch) =>
    db
      .insertInto('tasks')
      .values(batch)
      .onConflict((conflict) =>
        conflict
          .column('id')
          .doUpdateSet(({ ref }) => ({
            status: ref('excluded.status'),
            mark: ref('excluded.mark'),
            markedAt: ref('excluded.markedAt'),
            position: ref('excluded.position'),
            origin: ref('excluded.origin'),
          }))
          .where('tasks.doneAt', 'is', null),
      )
      .execute(),
  );

export const updateTask = (db: Db, id: string, changes: Partial<TaskRow>) =>
  db.updateTable('tasks').set(changes).where('id', '=', id).execute();

export const markTasks = (db: Db, tasks: { id: string }[], mark: 'missed' | 'superseded', markedAt: Instant) =>
  inBatches(
    tasks.map(({ id }) => id),
    (ids) => db.updateTable('tasks').set({ status: mark, mark, markedAt }).where('id', 'in', ids).execute(),
  );

export const deleteTasks = (db: Db, tasks: { id: string }[]) =>
  inBatches(
    tasks.map(({ id }) => id),
    (ids) => db.deleteFrom('tasks').where('id', 'in', ids).execute(),
  );

/** Those of the ids that are this student's. */
export async function findTasks(db: Db, studentId: string, ids: string[]): Promise<TaskRow[]> {
  if (ids.length === 0) return [];
  const tasks = await db.selectFrom('tasks').selectAll().where('id', 'in', ids).execute();
  return tasks.filter((task) => task.studentId === studentId);
}

/** From a date on. A done task that added nothing is a copy of another, and is left out. */
export const listTasks = (db: Db, studentId: string, from: Day, ...statuses: Status[]) =>
  tasksOf(db, studentId, ...statuses)
    .select([...WORK, 'id', 'planId', 'chapterTitle', 'date', 'minutes', 'origin', 'status', 'markedAt'])
    .select(['doneAt', 'doneOn', 'doneMinutes'])
    .where('date', '>=', from)
    .where((eb) => eb.or([eb('doneAt', 'is', null), eb('countedMinutes', '>', 0)]))
    .orderBy('date')
    .orderBy('position')
    .orderBy('id')
    .execute();

export const listPendingTasks = (db: Db, studentId: string) =>
  tasksOf(db, studentId, 'pending')
    .select([...WORK, 'id', 'date', 'minutes', 'position', 'origin'])
    .orderBy('date')
    .orderBy('position')
    .execute();
export type PendingTask = Awaited<ReturnType<typeof listPendingTasks>>[number];

export const hasTaskOn = async (db: Db, studentId: string, date: Day) =>
  Boolean(await tasksOf(db, studentId, 'pending', 'done').select('id').where('date', '=', date).executeTakeFirst());

export const listPracticeTasks = (db: Db, studentId: string, chapterId: string, date: Day) =>
  tasksOf(db, studentId, 'pending', 'done', 'missed', 'superseded')
    .selectAll()
    .where((eb) => eb.and({ date, chapterId, type: 'practice' }))
    .orderBy('markedAt')
    .execute();

export const retitleTasks = (db: Db, studentId: string, chapterId: string, chapterTitle: string) =>
  db
    .updateTable('tasks')
    .set({ chapterTitle })
    .where((eb) => eb.and({ studentId, chapterId }))
    .execute();

/** A task that was timed stays, since it says which work its sessions belong to. */
const forgettable = (db: Db) =>
  db
    .selectFrom('tasks')
    .select('id')
    .where('status', '=', 'superseded')
    .where(({ not, exists, selectFrom }) =>
      not(exists(selectFrom('studySessions').select('taskId').whereRef('taskId', '=', 'tasks.id'))),
    );

/** Deletes all but the `kept` that were superseded last. */
export const trimSupersededTasks = (db: Db, studentId: string, kept: number) =>
  db
    .deleteFrom('tasks')
    .where(
      'id',
      'in',
      forgettable(db)
        .where('studentId', '=', studentId)
        .orderBy('markedAt', 'desc')
        .orderBy('date')
        .limit(2 ** 30)
        .offset(kept),
    )
    .execute();

/** Deletes up to `limit` of anyone's, and gives how many. */
export async function deleteSupersededTasks(db: Db, before: Instant, limit: number): Promise<number> {
  const { numDeletedRows } = await db
    .deleteFrom('tasks')
    .where('id', 'in', forgettable(db).where('markedAt', '<', before).limit(limit))
    // Checked again, for a task that is ticked or planned again in between.
    .where('status', '=', 'superseded')
    .executeTakeFirstOrThrow();
  return Number(numDeletedRows);
}
