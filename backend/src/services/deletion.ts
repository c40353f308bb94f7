import type { Context } from '../context.ts';
import { closeAccount, deleteClosedAccounts } from '../database/repositories/accounts.ts';
import { removeFromBoard } from './leaderboard.ts';

/** Few at a time, so that a purge never holds the database for long. */
const PURGE_BATCH = 20;

export const deleteAccount = ({ db, clock }: Context, accountId: string): Promise<void> =>
  db.transaction().execute(async (trx) => {
    await removeFromBoard(trx, accountId);
    await closeAccount(trx, accountId, clock().toISOString());
  });

export async function purgeDeletedAccounts({ db, shutdown }: Context): Promise<void> {
  let purged = PURGE_BATCH;
  while (purged > 0 && !shutdown.aborted) purged = await deleteClosedAccounts(db, PURGE_BATCH);
}
