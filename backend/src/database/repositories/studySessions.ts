import type { Day } from '@cma/core/calendar/day.ts';
import type { Insertable } from 'kysely';
import type { Db, Tables } from '../tables.ts';
import { inBatches } from './batches.ts';
import { WORK } from './tasks.ts';

/** The first one with an id stands. */
export const insertSession = (db: Db, session: Insertable<Tables['studySessions']>) =>
  db
    .insertInto('studySessions')
    .values(session)
    .onConflict((conflict) => conflict.doNothing())
    .execute();

/** Each with its task's work. `when` is a first day, or the very days wanted. */
export async function listSessions(db: Db, studentId: string, when: Day | Day[]) {
  if (when.length === 0) return [];
  const rows = await db
    .selectFrom('studySessions as sessions')
    .leftJoin('tasks', 'tasks.id', 'sessions.taskId')
    .select(['sessions.id', 'taskId', 'startedAt', 'day', 'sessions.minutes', 'sessions.asCounted'])
    .select([...WORK, 'tasks.minutes as taskMinutes'])
    .where('sessions.studentId', '=', studentId)
    .where('day', Array.isArray(when) ? 'in' : '>=', when)
    .orderBy('startedAt')
    .orderBy('sessions.id')
    .execute();
  return rows.map(({ chapterId, type, round, fromMinute, taskMinutes, ...session }) => ({
    ...session,
    work: chapterId && type ? { chapterId, type, round, fromMinute: fromMinute ?? 0, minutes: taskMinutes ?? 0 } : null,
  }));
}

export async function listTimedDays(db: Db, taskIds: string[]): Promise<Day[]> {
  const days: Day[] = [];
  await inBatches(taskIds, async (ids) => {
    const rows = await db.selectFrom('studySessions').select('day').distinct().where('taskId', 'in', ids).execute();
    days.push(...rows.map(({ day }) => day));
  });
  return days;
}
