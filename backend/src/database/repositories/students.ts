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
export const insertStudent = (db: Db, student: StudentRow) =>
  db
    .insertInto('students')
    .values(student)
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirst();

export const updateStudent = (db: Db, id: string, changes: Partial<StudentRow>) =>
  db.updateTable('students').set(changes).where('id', '=', id).returningAll().executeTakeFirstOrThrow();
