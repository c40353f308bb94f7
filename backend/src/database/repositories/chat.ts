import type { Db, Tables } from '../tables.ts';
import type { Instant } from '../tables/columns.ts';
import type { Run } from './generations.ts';

export type ThreadRow = Tables['chatThreads'];
export type ExchangeRow = Tables['chatExchanges'];

export const findThread = (db: Db, id: string) =>
  db.selectFrom('chatThreads').selectAll().where('id', '=', id).executeTakeFirst();

export const listThreads = (db: Db, studentId: string, limit: number) =>
  db
    .selectFrom('chatThreads')
    .selectAll()
    .where('studentId', '=', studentId)
    .orderBy('updatedAt', 'desc')
    .orderBy('id')
    .limit(limit)
    .execute();

/** Gives nothing when the id is another student's. */
export const putThread = (db: Db, thread: ThreadRow) =>
  db
    .insertInto('chatThreads')
    .values(thread)
    .onConflict((conflict) =>
      conflict.column('id').doUpdateSet(thread).where('chatThreads.studentId', '=', thread.studentId),
    )
    .returning('id')
    .executeTakeFirst();

export const deleteThread = (db: Db, id: string) => db.deleteFrom('chatThreads').where('id', '=', id).execute();

export const findExchange = (db: Db, id: string) =>
  db.selectFrom('chatExchanges').selectAll().where('id', '=', id).executeTakeFirst();

export const listExchanges = (db: Db, threadId: string) =>
  db.selectFrom('chatExchanges').selectAll().where('threadId', '=', threadId).orderBy('position').execute();

/** Gives nothing when the id is taken. */
export const insertExchange = (db: Db, exchange: ExchangeRow) =>
  db
    .insertInto('chatExchanges')
    .values(exchange)
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirst();

export const startExchangeRun = (db: Db, { id, runId }: Run, leaseEndsAt: Instant) =>
  db.updateTable('chatExchanges').set({ runId, leaseEndsAt }).where('id', '=', id).execute();

/** Changes and gives nothing once the run has ended or been taken over, or its thread is deleted. */
export const updateExchangeRun = (db: Db, run: Run, changes: Partial<ExchangeRow>) =>
  db
    .updateTable('chatExchanges')
    .set(changes)
    .where((eb) => eb.and(run))
    .returning('id')
    .executeTakeFirst();

export async function countBeingAnswered(db: Db, studentId: string, now: Instant): Promise<number> {
  const live = db.selectFrom('chatExchanges').where('studentId', '=', studentId).where('leaseEndsAt', '>', now);
  return (await live.select('id').execute()).length;
}
