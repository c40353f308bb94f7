import type { Level } from '@cma/core/api/fields.ts';
import type { Day } from '@cma/core/calendar/day.ts';
import type { Db, Tables } from '../tables.ts';

/** Those of `ids` who are neither hidden nor deleted. */
export const listShownStudents = (db: Db, ids: string[]) =>
  db
    .selectFrom('students')
    .innerJoin('accounts', 'accounts.id', 'students.id')
    .select(['students.id', 'level', 'tz', 'latestDay'])
    .where('students.id', 'in', ids)
    .where('showOnBoard', '=', 1)
    .where('deletedRequestedAt', 'is', null)
    .execute();

/** A page, in id order, of the students who are not hidden. `day` and `points` are null for one with no entry. */
export const pageOfEntries = (db: Db, afterId: string, limit: number) =>
  db
    // The page is cut before the join, which would otherwise walk the entries from the first one each time.
    .selectFrom(
      db
        .selectFrom('students')
        .select(['id', 'tz'])
        .where('showOnBoard', '=', 1)
        .where('id', '>', afterId)
        .orderBy('id')
        .limit(limit)
        .as('page'),
    )
    .leftJoin('boardEntries', 'studentId', 'page.id')
    .select(['id', 'tz', 'day', 'points'])
    .orderBy('id')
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
  level ? db.selectFrom('boardEntries').where('level', '=', level) : db.selectFrom('boardEntries');

/** A subquery, where a join would look up the name of everyone in a large tie before the list is cut. */
const namedEntries = (db: Db, level: Level | null) =>
  entriesAt(db, level).select((eb) => [
    'studentId',
    eb
      .selectFrom('students')
      .select('displayName')
      .whereRef('id', '=', 'studentId')
      .$asScalar()
      .$notNull()
      .as('displayName'),
    'points',
    'streak',
  ]);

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
  // The order steers PostgreSQL to count in the index rather than read the table.
  const above = entriesAt(db, level).select('points').where('points', '>', points).orderBy('points');
  const { count } = await db
    .selectFrom(above.as('above'))
    .select((eb) => eb.cast<number>(eb.fn.countAll(), 'integer').as('count'))
    .executeTakeFirstOrThrow();
  return count;
}
