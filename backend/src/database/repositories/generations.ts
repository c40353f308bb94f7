import type { Db, Tables } from '../tables.ts';
import type { Instant } from '../tables/columns.ts';

export type GenerationRow = Tables['generations'];
export interface Run {
  id: string;
  runId: string;
}

export const findGeneration = (db: Db, id: string) =>
  db.selectFrom('generations').selectAll().where('id', '=', id).executeTakeFirst();

export const findRunningGeneration = (db: Db, studentId: string) =>
  db
    .selectFrom('generations')
    .selectAll()
    .where('studentId', '=', studentId)
    .where('state', '=', 'running')
    .executeTakeFirst();

/** False when the id is another student's. */
export async function putGeneration(db: Db, generation: GenerationRow): Promise<boolean> {
  const saved = await db
    .insertInto('generations')
    .values(generation)
    .onConflict((conflict) =>
      conflict.column('id').doUpdateSet(generation).where('generations.studentId', '=', generation.studentId),
    )
    .returning('id')
    .executeTakeFirst();
  return Boolean(saved);
}

/** Changes nothing once the run has ended, been cancelled or been taken over. */
export const updateRun = (db: Db, { id, runId }: Run, changes: Partial<GenerationRow>) =>
  db
    .updateTable('generations')
    .set(changes)
    .where((eb) => eb.and({ id, runId, state: 'running' }))
    .execute();

export const deleteGeneration = (db: Db, id: string) => db.deleteFrom('generations').where('id', '=', id).execute();

export const deleteGenerationsBefore = (db: Db, studentId: string, instant: Instant) =>
  db.deleteFrom('generations').where('studentId', '=', studentId).where('leaseEndsAt', '<', instant).execute();
