import { randomUUID } from 'node:crypto';
import { addDays } from '@cma/core/calendar/day.ts';
import { refreshBoard } from '../../src/services/leaderboard.ts';
import { dayIn } from '../../src/services/time.ts';
import type { TestServer } from './server.ts';

/**
 * Writes students and their daily scores straight into the database, and lets the daily job rank them.
 * Each has `points` today, or `scores` as `[days ago, points, streak]`. Gives their ids.
 */
export async function addRivals({ context, clock }: TestServer, rivals) {
  const createdAt = clock.now().toISOString();
  const rows = rivals.map(({ points = 0, scores = [[0, points, 1]], tz = 'UTC', ...profile }, index) => {
    const [id, today] = [randomUUID(), dayIn(tz, createdAt)];
    const usual = {
      displayName: `Rival ${index + 1}`,
      level: 'intermediate',
      dailyMinutes: 120,
      orderMode: 'syllabus',
    };
    return {
      student: {
        ...usual,
        showOnBoard: 1,
        ...profile,
        id,
        tz,
        createdAt,
        latestDay: today,
        examDate: addDays(today, 90),
      },
      days: scores.map(([ago, points, streak]) => ({ studentId: id, date: addDays(today, -ago), points, streak })),
    };
  });
  const insert = (table, values) => values.length > 0 && context.db.insertInto(table).values(values).execute();
  await insert(
    'accounts',
    rows.map(({ student: { id } }) => ({ id, createdAt })),
  );
  await insert(
    'students',
    rows.map(({ student }) => student),
  );
  await insert(
    'scoreDays',
    rows.flatMap(({ days }) => days),
  );
  await refreshBoard(context);
  return rows.map(({ student }) => student.id);
}
