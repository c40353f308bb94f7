import type { Day } from '@cma/core/calendar/day.ts';
import type { Db, Tables } from '../tables.ts';

export type AttemptRow = Tables['attempts'];

/** Whoever's it is: clients choose these ids, so a taken one must be told from a free one. */
export const findAttempt = (db: Db, id: string) =>
  db.selectFrom('attempts').selectAll().where('id', '=', id).executeTakeFirst();

const newestFirst = (db: Db, studentId: string) =>
  db.selectFrom('attempts').selectAll().where('studentId', '=', studentId).orderBy('ordinal', 'desc');

export function listAttempts(db: Db, studentId: string, limit: number, beforeOrdinal?: number) {
  const page = newestFirst(db, studentId).limit(limit);
  return (beforeOrdinal === undefined ? page : page.where('ordinal', '<', beforeOrdinal)).execute();
}

export const findLatestOnChapter = (db: Db, studentId: string, chapterId: string) =>
  newestFirst(db, studentId).where('chapterId', '=', chapterId).limit(1).executeTakeFirst();

/** False when the id is taken. */
export async function insertAttempt(db: Db, attempt: AttemptRow): Promise<boolean> {
  const saved = await db
    .insertInto('attempts')
    .values(attempt)
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returning('id')
    .executeTakeFirst();
  return Boolean(saved);
}

export const updateAttempt = (db: Db, id: string, changes: Partial<AttemptRow>) =>
  db.updateTable('attempts').set(changes).where('id', '=', id).returningAll().executeTakeFirstOrThrow();

/** The days from `from` on that have a finished attempt. */
export const practicePointsByDay = (db: Db, studentId: string, from: Day) =>
  db
    .selectFrom('attempts')
    .select((eb) => ['day', eb.cast<number>(eb.fn.sum('points'), 'integer').as('points')])
    .where('studentId', '=', studentId)
    .where('day', '>=', from)
    .where('finishedAt', 'is not', null)
    .groupBy('day')
    .execute();
