import { randomInt } from 'node:crypto';
import type { Context } from '../../context.ts';
import { deleteCounts } from '../../database/repositories/rateCounts.ts';
import { replaceCode, spendCode, takeTry } from '../../database/repositories/signIn.ts';
import { countRequest, type RateRule } from '../hitCounter.ts';
import { refusal } from '../refusal.ts';
import { DAY_MS, later } from '../time.ts';
import { hashOf, issueToken } from '../tokens.ts';
import { deliverCode } from './mail.ts';

const MINUTE_MS = 60_000;
const MAX_TRIES = 5;
const ANY_NUMBER = 2 ** 31 - 1;
const SHORT = { digits: 6, minutes: 10 };
/** Too long to be guessed, so no number of wrong tries ends it, and a stranger cannot lock its owner out. */
const LONG = { digits: 12, minutes: 60 };

/** These hold the guesses at one email's short codes to 75 a day, out of a million. Past them, its codes are long. */
const PER_EMAIL: RateRule[] = [
  { name: 'codes-hour', limit: 5, windowMs: 60 * MINUTE_MS },
  { name: 'codes-day', limit: 15, windowMs: DAY_MS },
];
/** Past this, the code in the latest email still stands. */
const LONG_CODES: RateRule = { name: 'codes-long', limit: 1, windowMs: 10 * MINUTE_MS };
/** A class that signs in together shares one address. */
const PER_ADDRESS: RateRule = { name: 'codes-address', limit: 50, windowMs: MINUTE_MS };

const codeHashOf = (email: string, code: string) => hashOf(`${email} ${code}`);

/** A new code takes the place of the email's last one. One that cannot be mailed changes nothing. */
export async function sendCode(context: Context, email: string, address: string): Promise<void> {
  const emailHash = hashOf(email);
  if (!(await countRequest(context, PER_ADDRESS, address)).allowed) {
    throw refusal('rate_limited', 'Too many codes were asked for. Try again in a minute');
  }
  const counts = await Promise.all(PER_EMAIL.map((rule) => countRequest(context, rule, emailHash)));
  const kind = counts.every(({ allowed }) => allowed) ? SHORT : LONG;
  if (kind === LONG) {
    const long = await countRequest(context, LONG_CODES, emailHash);
    if (!long.allowed) return void (await long.undo());
    counts.push(long);
  }

  const code = String(randomInt(10 ** kind.digits)).padStart(kind.digits, '0');
  try {
    await deliverCode(context, email, code, kind.minutes);
  } catch (error) {
    for (const { undo } of counts) await undo();
    throw error;
  }
  const expiresAt = later(context.clock().toISOString(), kind.minutes * MINUTE_MS);
  await replaceCode(context.db, { emailHash, codeHash: codeHashOf(email, code), tries: 0, expiresAt });
}

export async function signInByCode(context: Context, email: string, code: string) {
  const { db, clock } = context;
  const [emailHash, codeHash, now] = [hashOf(email), codeHashOf(email, code), clock().toISOString()];
  const live = await takeTry(db, emailHash, code.length === LONG.digits ? ANY_NUMBER : MAX_TRIES, now);
  if (live && live.codeHash !== codeHash)
    throw refusal('wrong_code', 'That code is not right. Check the latest email', 'code');
  if (!live || !(await spendCode(db, emailHash, codeHash))) {
    throw refusal('wrong_code', 'That code no longer works. Ask for a new one', 'code');
  }
  await deleteCounts(db, `${LONG_CODES.name}:${emailHash}`);
  return issueToken(context, email);
}
