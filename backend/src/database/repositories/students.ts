import type { Day } from '@cma/core/calendar/day.ts';
import type { Insertable } from 'kysely';
import type { Db, Tables } from '../tables.ts';

export type StudentRow = Tables['students'];

export const findStudent = (db: Db, id: string) =>
  db.selectFrom('students').selectAll().where('id', '=', id).executeTakeFirst();

/** Writes the row as it is, which holds it until the transaction ends. SQLite has no FOR UPDATE. */
export const lockStudent = (db: Db, id: string) =>
  db
    .updateTable('students')
    .set((eb) => ({ latestDay: eb.ref('latestDay') }))
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirst();

/** Gives nothing when the account has a profile already. */
export const insertStudent = (db: Db, student: Insertable<StudentRow>) =>
  db
    .insertInto('students')
    .values(student)
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirst();

export const updateStudent = (db: Db, id: string, changes: Partial<StudentRow>) =>
  db.updateTable('students').set(changes).where('id', '=', id).returningAll().executeTakeFirstOrThrow();

/** A page of the students seen since a day, by id, each with the date of their first pending task. */
export const listActiveStudents = (db: Db, seenSince: Day, afterId: string, limit: number) =>
  db
    .selectFrom('students')
    .innerJoin('accounts', 'accounts.id', 'students.id')
    .select((eb) => [
      'students.id',
      'tz',
      'latestDay',
      'seenOn',
      eb
        .selectFrom('tasks')
        .select('date')
        .whereRef('tasks.studentId', '=', 'students.id')
        .where('status', '=', 'pending')
        .orderBy('date')
        .limit(1)
        .as('firstPending'),
    ])
    .where('seenOn', '>=', seenSince)
    .where('deletedRequestedAt', 'is', null)
    .where('students.id', '>', afterId)
    .orderBy('students.id')
    .limit(limit)
    .$narrowType<{ seenOn: Day }>()
    .execute();
