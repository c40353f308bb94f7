import { randomInt } from 'node:crypto';
import type { Context } from '../../context.ts';
import { replaceCode, spendCode, takeTry } from '../../database/repositories/signIn.ts';
import { hitCounter, type RateRule } from '../hitCounter.ts';
import { refusal } from '../refusal.ts';
import { DAY_MS, later } from '../time.ts';
import { hashOf, issueToken } from '../tokens.ts';
import { deliverCode } from './mail.ts';

const MINUTE_MS = 60_000;
const LIFE_MINUTES = 10;
const MAX_TRIES = 5;

/** These hold the guesses at one email to 75 a day, out of a million codes. */
const PER_EMAIL: RateRule[] = [
  { name: 'codes-hour', limit: 5, windowMs: 60 * MINUTE_MS },
  { name: 'codes-day', limit: 15, windowMs: DAY_MS },
];
/** A class that signs in together shares one address. */
const PER_ADDRESS: RateRule = { name: 'codes-address', limit: 50, windowMs: MINUTE_MS };

const codeHashOf = (email: string, code: string) => hashOf(`${email} ${code}`);

async function countRequest(context: Context, rule: RateRule, key: string): Promise<void> {
  if (!context.settings.rateLimits) return;
  const { totalHits, resetTime } = await hitCounter(context, rule)(key);
  if (totalHits <= rule.limit) return;
  const minutes = Math.ceil((resetTime.getTime() - context.clock().getTime()) / MINUTE_MS);
  throw refusal('rate_limited', `Too many codes were asked for. Try again in ${minutes} min`);
}

/** A new code takes the place of the email's last one. */
export async function sendCode(context: Context, email: string, address: string): Promise<void> {
  const emailHash = hashOf(email);
  await countRequest(context, PER_ADDRESS, address);
  for (const rule of PER_EMAIL) await countRequest(context, rule, emailHash);

  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const now = context.clock().toISOString();
  const expiresAt = later(now, LIFE_MINUTES * MINUTE_MS);
  await replaceCode(context.db, { emailHash, codeHash: codeHashOf(email, code), tries: 0, expiresAt });
  await deliverCode(context, email, code, LIFE_MINUTES);
}

export async function signInByCode(context: Context, email: string, code: string) {
  const { db, clock } = context;
  const [emailHash, codeHash] = [hashOf(email), codeHashOf(email, code)];
  const live = await takeTry(db, emailHash, MAX_TRIES, clock().toISOString());
  if (live && live.codeHash !== codeHash)
    throw refusal('wrong_code', 'That code is not right. Check the latest email', 'code');
  if (!live || !(await spendCode(db, emailHash, codeHash))) {
    throw refusal('wrong_code', 'That code no longer works. Ask for a new one', 'code');
  }
  return issueToken(context, email);
}
