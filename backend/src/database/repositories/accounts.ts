import { randomUUID } from 'node:crypto';
import type { Db, Tables } from '../tables.ts';
import type { Instant } from '../tables/columns.ts';

/** The account with this email, made now if there is none. */
export const ensureAccount = (db: Db, email: string, now: Instant) =>
  db
    .insertInto('accounts')
    .values({ id: randomUUID(), email, createdAt: now })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
    .returning('id')
    .executeTakeFirstOrThrow();

export const insertToken = (db: Db, token: Tables['tokens']) => db.insertInto('tokens').values(token).execute();

export const findLiveToken = (db: Db, hash: string, now: Instant) =>
  db
    .selectFrom('tokens')
    .leftJoin('students', 'students.id', 'tokens.accountId')
    .select(['accountId', 'expiresAt', 'students.id as studentId'])
    .where('hash', '=', hash)
    .where('expiresAt', '>', now)
    .executeTakeFirst();

export const extendToken = (db: Db, hash: string, expiresAt: Instant) =>
  db.updateTable('tokens').set({ expiresAt }).where('hash', '=', hash).execute();

export const deleteToken = (db: Db, hash: string) => db.deleteFrom('tokens').where('hash', '=', hash).execute();

export const deleteExpiredTokens = (db: Db, accountId: string, now: Instant) =>
  db.deleteFrom('tokens').where('accountId', '=', accountId).where('expiresAt', '<=', now).execute();

/** Frees the email and takes away every way in. The rows wait for `eraseAccount`. */
export async function closeAccount(db: Db, id: string, now: Instant): Promise<void> {
  await db.updateTable('accounts').set({ email: null, deletedRequestedAt: now }).where('id', '=', id).execute();
  const tokens = db.selectFrom('tokens').select(['hash', 'expiresAt']).where('accountId', '=', id);
  await db.insertInto('closedTokens').columns(['hash', 'expiresAt']).expression(tokens).execute();
  await db.deleteFrom('tokens').where('accountId', '=', id).execute();
  await db.deleteFrom('identities').where('accountId', '=', id).execute();
}

export const findClosedToken = (db: Db, hash: string) =>
  db.selectFrom('closedTokens').select('hash').where('hash', '=', hash).executeTakeFirst();

export const findClosedAccount = (db: Db) =>
  db.selectFrom('accounts').select('id').where('deletedRequestedAt', 'is not', null).limit(1).executeTakeFirst();

/** All the account's rows go with it, by cascade. */
export const eraseAccount = (db: Db, id: string) => db.deleteFrom('accounts').where('id', '=', id).execute();
