import type { Db, Tables } from '../tables.ts';
import type { Instant } from '../tables/columns.ts';

export const replaceCode = (db: Db, code: Tables['signInCodes']) =>
  db
    .insertInto('signInCodes')
    .values(code)
    .onConflict((conflict) => conflict.column('emailHash').doUpdateSet(code))
    .execute();

export const deleteExpiredCodes = (db: Db, now: Instant) =>
  db.deleteFrom('signInCodes').where('expiresAt', '<=', now).execute();

/** Counts a try and gives the code to compare with, in one statement, so that parallel guesses get no extra tries. */
export const takeTry = (db: Db, emailHash: string, maxTries: number, now: Instant) =>
  db
    .updateTable('signInCodes')
    .set((eb) => ({ tries: eb('tries', '+', 1) }))
    .where('emailHash', '=', emailHash)
    .where('tries', '<', maxTries)
    .where('expiresAt', '>', now)
    .returning('codeHash')
    .executeTakeFirst();

/** Gives a row to only one of the callers that hold the right code. */
export const spendCode = (db: Db, emailHash: string, codeHash: string) =>
  db
    .deleteFrom('signInCodes')
    .where('emailHash', '=', emailHash)
    .where('codeHash', '=', codeHash)
    .returning('tries')
    .executeTakeFirst();

export const findIdentity = (db: Db, issuer: string, subject: string) =>
  db
    .selectFrom('identities')
    .innerJoin('accounts', 'accounts.id', 'identities.accountId')
    .select('email')
    .where('issuer', '=', issuer)
    .where('subject', '=', subject)
    .executeTakeFirst();

export const linkIdentity = (db: Db, identity: Tables['identities']) =>
  db
    .insertInto('identities')
    .values(identity)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
