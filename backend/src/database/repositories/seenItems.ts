import type { Db } from '../tables.ts';

/** For each item that the student has been set, of these or of all, the ordinal of the last attempt that held it. */
export async function findLastSeen(db: Db, studentId: string, itemIds?: string[]): Promise<Map<string, number>> {
  const all = db.selectFrom('seenItems').select(['itemId', 'ordinal']).where('studentId', '=', studentId);
  const rows = await (itemIds ? all.where('itemId', 'in', itemIds) : all).execute();
  return new Map(rows.map(({ itemId, ordinal }) => [itemId, ordinal]));
}

export async function noteSeen(db: Db, studentId: string, itemIds: string[], ordinal: number): Promise<void> {
  if (itemIds.length === 0) return;
  await db
    .insertInto('seenItems')
    .values([...new Set(itemIds)].map((itemId) => ({ studentId, itemId, ordinal })))
    .onConflict((conflict) => conflict.columns(['studentId', 'itemId']).doUpdateSet({ ordinal }))
    .execute();
}
