import type { Day } from '@cma/core/calendar/day.ts';
import type { Db, Instant } from '../tables.ts';

export const deleteEndedTokens = (db: Db, now: Instant) =>
  db.deleteFrom('tokens').where('expiresAt', '<=', now).execute();

export const deleteFreeUsesBefore = (db: Db, day: Day) => db.deleteFrom('freeUses').where('day', '<', day).execute();
