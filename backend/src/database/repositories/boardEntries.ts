import type { Level } from '@cma/core/api/fields.ts';
import type { Day } from '@cma/core/calendar/day.ts';
import type { Db, Tables } from '../tables.ts';

const shownStudents = (db: Db) =>
  db
    .selectFrom('students')
    .innerJoin('accounts', 'accounts.id', 'students.id')
    .where('showOnBoard', '=', 1)
    .where('deletedRequestedAt', 'is', null);

/** Those of `ids` who are neither hidden nor deleted. */
export const listShownStudents = (db: Db, ids: string[]) =>
  shownStudents(db).select(['students.id', 'level', 'tz', 'latestDay']).where('students.id', 'in', ids).execute();

/** A page, in id order, of those whose entry is missing or can change with the date. A total of 0 cannot. */
export const listAgeingEntries = (db: Db, afterId: string, limit: number) =>
  shownStudents(db)
    .leftJoin('boardEntries', 'studentId', 'students.id')
    .select(['students.id', 'tz', 'day'])
    .where((eb) => eb.or([eb('points', '>', 0), eb('day', 'is', null)]))
    .where('students.id', '>', afterId)
    .orderBy('students.id')
    .limit(limit)
    .execute();

export const listScoresOfMany = (db: Db, studentIds: string[], from: Day) =>
  db
    .selectFrom('scoreDays')
    .selectAll()
    .where('studentId', 'in', studentIds)
    .where('date', '>=', from)
    .orderBy('date')
    .execute();

export const deleteEntries = (db: Db, studentIds: string[]) =>
  db.deleteFrom('boardEntries').where('studentId', 'in', studentIds).execute();

export const insertEntries = (db: Db, entries: Tables['boardEntries'][]) =>
  db.insertInto('boardEntries').values(entries).execute();

/** Every level when `level` is null. */
const entriesAt = (db: Db, level: Level | null) =>
  level ? db.selectFrom('boardEntries').where('boardEntries.level', '=', level) : db.selectFrom('boardEntries');

const namedEntries = (db: Db, level: Level | null) =>
  entriesAt(db, level)
    .innerJoin('students', 'students.id', 'studentId')
    .select(['studentId', 'displayName', 'points', 'streak']);

export const listTopEntries = (db: Db, level: Level | null, limit: number) =>
  namedEntries(db, level)
    .orderBy('points', 'desc')
    .orderBy('streak', 'desc')
    .orderBy('studentId')
    .limit(limit)
    .execute();

export const findEntry = (db: Db, studentId: string) =>
  namedEntries(db, null).where('studentId', '=', studentId).executeTakeFirst();

export async function countEntriesAbove(db: Db, level: Level | null, points: number): Promise<number> {
  const { count } = await entriesAt(db, level)
    .select((eb) => eb.cast<number>(eb.fn.countAll(), 'integer').as('count'))
    .where('points', '>', points)
    .executeTakeFirstOrThrow();
  return count;
}
