import type { Day } from '@cma/core/calendar/day.ts';
import type { Db, Tables } from '../tables.ts';

/** The first one with an id stands. */
export const insertSession = (db: Db, session: Tables['studySessions']) =>
  db
    .insertInto('studySessions')
    .values(session)
    .onConflict((conflict) => conflict.doNothing())
    .execute();

export const listSessions = (db: Db, studentId: string, from: Day) =>
  db
    .selectFrom('studySessions')
    .selectAll()
    .where('studentId', '=', studentId)
    .where('day', '>=', from)
    .orderBy('startedAt')
    .orderBy('id')
    .execute();
