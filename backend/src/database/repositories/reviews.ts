import type { Day } from '@cma/core/calendar/day.ts';
import type { Db, Tables } from '../tables.ts';

export interface DueRule {
  studentId: string;
  today: Day;
  /** Whatever was last answered before this day is due too. */
  lastCall: Day | null;
}

/** A deleted chapter's mistakes are left out. */
const due = (db: Db, { studentId, today, lastCall }: DueRule) =>
  db
    .selectFrom('reviews')
    .where('studentId', '=', studentId)
    .where((eb) => eb.or([eb('dueOn', '<=', today), ...(lastCall ? [eb('answeredOn', '<', lastCall)] : [])]))
    .where('chapterId', 'in', db.selectFrom('chapters').select('id').where('studentId', '=', studentId));

export async function countDue(db: Db, rule: DueRule): Promise<number> {
  const { count } = await due(db, rule)
    .select((eb) => eb.cast<number>(eb.fn.countAll(), 'integer').as('count'))
    .executeTakeFirstOrThrow();
  return count;
}

/** The last question asked on each due item, longest due first. */
export async function listDueQuestionIds(db: Db, rule: DueRule, limit: number): Promise<string[]> {
  const rows = await due(db, rule).select('questionId').orderBy('dueOn').limit(limit).execute();
  return rows.map(({ questionId }) => questionId);
}

export async function replaceReviews(db: Db, studentId: string, keys: string[], rows: Tables['reviews'][]) {
  await db.deleteFrom('reviews').where('studentId', '=', studentId).where('reviewKey', 'in', keys).execute();
  if (rows.length > 0) await db.insertInto('reviews').values(rows).execute();
}
