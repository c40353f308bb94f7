import type { ScoreDay } from '@cma/core/api/records.ts';
import type { Day } from '@cma/core/calendar/day.ts';
import type { Db } from '../tables.ts';
import { inBatches } from './batches.ts';

export const listScoreDays = (db: Db, studentId: string, from: Day) =>
  db
    .selectFrom('scoreDays')
    .select(['date', 'points', 'streak'])
    .where('studentId', '=', studentId)
    .where('date', '>=', from)
    .orderBy('date')
    .execute();

export async function replaceScoreDays(db: Db, studentId: string, from: Day, days: ScoreDay[]): Promise<void> {
  await db.deleteFrom('scoreDays').where('studentId', '=', studentId).where('date', '>=', from).execute();
  const rows = days.map((day) => ({ ...day, studentId }));
  await inBatches(rows, (batch) => db.insertInto('scoreDays').values(batch).execute());
}

export const insertCutDays = (db: Db, studentId: string, dates: Day[]) =>
  inBatches(dates, (batch) =>
    db
      .insertInto('cutDays')
      .values(batch.map((date) => ({ studentId, date })))
      .execute(),
  );

export async function listCutDays(db: Db, studentId: string, from: Day): Promise<Day[]> {
  const rows = await db
    .selectFrom('cutDays')
    .select('date')
    .where('studentId', '=', studentId)
    .where('date', '>=', from)
    .execute();
  return rows.map(({ date }) => date);
}
