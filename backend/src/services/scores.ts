import type { ScoreDay } from '@cma/core/api/records.ts';
import { addDays, type Day } from '@cma/core/calendar/day.ts';
import { practicePointsByDay } from '../database/repositories/attempts.ts';
import { listScoreDays, replaceScoreDays } from '../database/repositories/scoreDays.ts';
import type { StudentScope } from './student.ts';

const RECENT_DAYS = 30;

/** Rebuilds the daily scores from `from` on out of the records. Nothing is incremented, so a repeat does no harm. */
export async function recomputeScores({ db, student }: StudentScope, from: Day): Promise<void> {
  const practice = await practicePointsByDay(db, student.id, from);
  const days = practice.map(({ day, points }) => ({ date: day, points, streak: 0 }));
  await replaceScoreDays(db, student.id, from, days);
}

export const recentScores = ({ db, student, today }: StudentScope): Promise<ScoreDay[]> =>
  listScoreDays(db, student.id, addDays(today, 1 - RECENT_DAYS));
