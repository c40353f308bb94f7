import { setImmediate as letRequestsRun } from 'node:timers/promises';
import type { Context } from '../context.ts';
import { closeAccount, eraseAccount, findClosedAccount } from '../database/repositories/accounts.ts';
import { rewriteSqliteFile } from '../database/repositories/expired.ts';
import { lockStudent } from '../database/repositories/students.ts';
import { removeFromBoard } from './leaderboard.ts';

export const deleteAccount = ({ db, clock }: Context, accountId: string): Promise<void> =>
  db.transaction().execute(async (trx) => {
    await removeFromBoard(trx, accountId);
    await closeAccount(trx, accountId, clock().toISOString());
  });

/** One account at a time, and its student's row first, as in every other transaction. Any other order can deadlock. */
export async function purgeDeletedAccounts({ db, settings, shutdown }: Context): Promise<void> {
  if (!(await findClosedAccount(db))) return;
  while (!shutdown.aborted) {
    const closed = await findClosedAccount(db);
    if (!closed) break;
    await db.transaction().execute(async (trx) => {
      await lockStudent(trx, closed.id);
      await eraseAccount(trx, closed.id);
    });
    await letRequestsRun();
  }
  if (!settings.databaseUrl) await rewriteSqliteFile(db);
}
