import type { Day } from '@cma/core/calendar/day.ts';
import type { Insertable } from 'kysely';
import type { Db, Tables } from '../tables.ts';
import { WORK } from './tasks.ts';

/** The first one with an id stands. */
export const insertSession = (db: Db, session: Insertable<Tables['studySessions']>) =>
  db
    .insertInto('studySessions')
    .values(session)
    .onConflict((conflict) => conflict.doNothing())
    .execute();

/** Each with its task's work. */
export async function listSessions(db: Db, studentId: string, from: Day) {
  const rows = await db
    .selectFrom('studySessions as sessions')
    .leftJoin('tasks', 'tasks.id', 'sessions.taskId')
    .select(['sessions.id', 'taskId', 'startedAt', 'day', 'sessions.minutes', 'sessions.asCounted'])
    .select([...WORK, 'tasks.minutes as taskMinutes'])
    .where('sessions.studentId', '=', studentId)
    .where('day', '>=', from)
    .orderBy('startedAt')
    .orderBy('sessions.id')
    .execute();
  return rows.map(({ chapterId, type, round, fromMinute, taskMinutes, ...session }) => ({
    ...session,
    work: chapterId && type ? { chapterId, type, round, fromMinute: fromMinute ?? 0, minutes: taskMinutes ?? 0 } : null,
  }));
}
