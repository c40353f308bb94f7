import type { Day } from '@cma/core/calendar/day.ts';
import type { Db, Tables } from '../tables.ts';
import type { Instant } from '../tables/columns.ts';

export type AttemptRow = Tables['attempts'];

/** Whoever's it is: clients choose these ids, so a taken one must be told from a free one. */
export const findAttempt = (db: Db, id: string) =>
  db.selectFrom('attempts').selectAll().where('id', '=', id).executeTakeFirst();

const newestFirst = (db: Db, studentId: string) =>
  db.selectFrom('attempts').selectAll().where('studentId', '=', studentId).orderBy('ordinal', 'desc');

export function listAttempts(db: Db, studentId: string, limit: number, beforeOrdinal?: number) {
  const page = newestFirst(db, studentId).where('discardedAt', 'is', null).limit(limit);
  return (beforeOrdinal === undefined ? page : page.where('ordinal', '<', beforeOrdinal)).execute();
}

/** On any chapter or paper, or on this one. A discarded attempt counts. */
export function findLatestAttempt(db: Db, studentId: string, targetId?: string) {
  const latest = newestFirst(db, studentId).limit(1);
  return (targetId === undefined ? latest : latest.where('targetId', '=', targetId)).executeTakeFirst();
}

const open = (db: Db, studentId: string) =>
  db
    .selectFrom('attempts')
    .selectAll()
    .where('studentId', '=', studentId)
    .where('finishedAt', 'is', null)
    .where('discardedAt', 'is', null);

export const listOpenAttempts = (db: Db, studentId: string, limit: number) =>
  open(db, studentId).orderBy('startedAt', 'desc').limit(limit).execute();

export const listOverdueMocks = (db: Db, studentId: string, now: Instant) =>
  open(db, studentId).where('endsAt', '<=', now).execute();

/** The `latest` finished mocks of each paper, oldest first. */
export function listMockScores(db: Db, studentId: string, latest: number) {
  const numbered = db
    .selectFrom('attempts')
    .selectAll()
    .select((eb) =>
      eb.fn
        .agg<number>('row_number')
        .over((over) => over.partitionBy('targetId').orderBy('ordinal', 'desc'))
        .as('age'),
    )
    .where((eb) => eb.and({ studentId, kind: 'mock' }))
    .where('finishedAt', 'is not', null);
  return db
    .selectFrom(numbered.as('mocks'))
    .select(['id', 'targetId as subjectId', 'day', 'correct', 'questionCount as total'])
    .$narrowType<{ correct: number }>()
    .where('age', '<=', latest)
    .orderBy('ordinal')
    .execute();
}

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

/** The time spent in the tests that were finished on `from` or later. */
export const listTestTimes = (db: Db, studentId: string, from: Day) =>
  db
    .selectFrom('attempts')
    .select(['targetId', 'finishedAt', 'finishedOn', 'studySeconds'])
    .where('studentId', '=', studentId)
    .where('finishedOn', '>=', from)
    .where('studySeconds', '>', 0)
    .$narrowType<{ finishedAt: Instant; finishedOn: Day }>()
    .execute();
