import type { Day } from '@cma/core/calendar/day.ts';
import { sql } from 'kysely';
import type { Db } from '../tables.ts';
import type { Instant } from '../tables/columns.ts';

export async function deleteEndedTokens(db: Db, now: Instant): Promise<void> {
  await db.deleteFrom('tokens').where('expiresAt', '<=', now).execute();
  await db.deleteFrom('closedTokens').where('expiresAt', '<=', now).execute();
}

/** SQLite leaves deleted rows readable in its free space and its log until the file is written afresh. */
export async function rewriteSqliteFile(db: Db): Promise<void> {
  await sql`vacuum`.execute(db);
  await sql`pragma wal_checkpoint(truncate)`.execute(db);
}

export const deleteFreeUsesBefore = (db: Db, day: Day) => db.deleteFrom('freeUses').where('day', '<', day).execute();
