import type { Db, Tables } from '../tables.ts';

export type PlanRow = Tables['plans'];

export const findPlan = (db: Db, studentId: string) =>
  db.selectFrom('plans').selectAll().where('studentId', '=', studentId).executeTakeFirst();

export const putPlan = (db: Db, plan: PlanRow) =>
  db
    .insertInto('plans')
    .values(plan)
    .onConflict((conflict) => conflict.column('studentId').doUpdateSet(plan))
    .execute();
