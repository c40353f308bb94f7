import { addDays, type Day } from '@cma/core/calendar/day.ts';
import { scoreDays } from '@cma/core/progress/points.ts';
import { practicePointsByDay } from '../database/repositories/attempts.ts';
import { listDoneSince } from '../database/repositories/doneTasks.ts';
import { listCutDays, listScoreDays, replaceScoreDays } from '../database/repositories/scoreDays.ts';
import { refreshBoardEntry } from './leaderboard.ts';
import type { StudentScope } from './student.ts';

/** Rebuilds the daily scores from `from` on out of the records. Nothing is incremented, so a repeat does no harm. */
export async function recomputeScores(scope: StudentScope, from: Day): Promise<void> {
  const { db, student } = scope;
  const stored = await listScoreDays(db, student.id, addDays(from, -1));
  const days = scoreDays({
    tasks: await listDoneSince(db, student.id, from),
    cutDays: await listCutDays(db, student.id, from),
    practice: await practicePointsByDay(db, student.id, from),
    before: stored.find(({ date }) => date < from),
  });
  await replaceScoreDays(db, student.id, from, days);
  await refreshBoardEntry(scope);
}
