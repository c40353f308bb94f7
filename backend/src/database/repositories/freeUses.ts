import type { Db, Tables } from '../tables.ts';

type Allowance = Omit<Tables['freeUses'], 'used'>;

export async function countFreeUses(db: Db, allowance: Allowance): Promise<number> {
  const row = await db
    .selectFrom('freeUses')
    .select('used')
    .where((eb) => eb.and(allowance))
    .executeTakeFirst();
  return row?.used ?? 0;
}

export const addFreeUse = (db: Db, allowance: Allowance) =>
  db
    .insertInto('freeUses')
    .values({ ...allowance, used: 1 })
    .onConflict((conflict) =>
      conflict.columns(['studentId', 'kind', 'day']).doUpdateSet((eb) => ({ used: eb('freeUses.used', '+', 1) })),
    )
    .execute();
