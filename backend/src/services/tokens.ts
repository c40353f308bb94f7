import { createHash, randomBytes } from 'node:crypto';
import type { Context } from '../context.ts';
import {
  deleteExpiredTokens,
  deleteToken,
  ensureAccount,
  extendToken,
  findClosedToken,
  findLiveToken,
  insertToken,
} from '../database/repositories/accounts.ts';
import { DAY_MS, later } from './time.ts';

const LIFE_MS = 90 * DAY_MS;
/** A token in use is extended, but only this often, so that a read is seldom a write. */
const EXTEND_AFTER_MS = 7 * DAY_MS;

export interface Caller {
  accountId: string;
  tokenHash: string;
  onboarded: boolean;
}

export const hashOf = (secret: string): string => createHash('sha256').update(secret).digest('hex');

/** Signs in whoever has shown that the email is theirs. The first time makes their account. */
export function issueToken({ db, clock }: Context, email: string) {
  const token = randomBytes(32).toString('base64url');
  const now = clock().toISOString();
  return db.transaction().execute(async (trx) => {
    const { id: accountId } = await ensureAccount(trx, email, now);
    await deleteExpiredTokens(trx, accountId, now);
    await insertToken(trx, { hash: hashOf(token), accountId, expiresAt: later(now, LIFE_MS) });
    return { token, accountId };
  });
}

export async function identify({ db, clock }: Context, token: string): Promise<Caller | null> {
  const tokenHash = hashOf(token);
  const now = clock().toISOString();
  const found = await findLiveToken(db, tokenHash, now);
  if (!found) return null;
  if (found.expiresAt < later(now, LIFE_MS - EXTEND_AFTER_MS)) await extendToken(db, tokenHash, later(now, LIFE_MS));
  return { accountId: found.accountId, tokenHash, onboarded: found.studentId !== null };
}

export async function revokeToken({ db }: Context, tokenHash: string): Promise<void> {
  await deleteToken(db, tokenHash);
}

export const wasClosed = async ({ db }: Context, token: string): Promise<boolean> =>
  (await findClosedToken(db, hashOf(token))) !== undefined;
