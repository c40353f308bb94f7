import { z } from 'zod';
import type { Db } from '../tables.ts';

const idList = z.array(z.string());

export async function findCustomOrder(db: Db, studentId: string): Promise<string[]> {
  const row = await db.selectFrom('customOrders').select('ids').where('studentId', '=', studentId).executeTakeFirst();
  return row ? idList.parse(JSON.parse(row.ids)) : [];
}

export function putCustomOrder(db: Db, studentId: string, order: string[]) {
  const ids = JSON.stringify(order);
  return db
    .insertInto('customOrders')
    .values({ studentId, ids })
    .onConflict((conflict) => conflict.column('studentId').doUpdateSet({ ids }))
    .execute();
}

/** False when the student has made an addition with this id before. */
export async function noteAddition(db: Db, studentId: string, id: string): Promise<boolean> {
  const noted = await db
    .insertInto('additions')
    .values({ studentId, id })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  return Boolean(noted);
}
