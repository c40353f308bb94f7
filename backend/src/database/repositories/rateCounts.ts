import type { Db, Tables } from '../tables.ts';
import type { Instant } from '../tables/columns.ts';

/** Adds hits to a key's count for one window, and gives the new total. */
export async function addHits(db: Db, count: Tables['rateCounts']): Promise<number> {
  const { hits } = await db
    .insertInto('rateCounts')
    .values(count)
    .onConflict((conflict) =>
      conflict.columns(['resetsAt', 'key']).doUpdateSet((eb) => ({ hits: eb('rateCounts.hits', '+', count.hits) })),
    )
    .returning('hits')
    .executeTakeFirstOrThrow();
  return hits;
}

export const deleteEndedCounts = (db: Db, now: Instant) =>
  db.deleteFrom('rateCounts').where('resetsAt', '<=', now).execute();

export const deleteCounts = (db: Db, key: string) => db.deleteFrom('rateCounts').where('key', '=', key).execute();
