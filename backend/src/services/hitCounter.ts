import type { Context } from '../context.ts';
import { addHits, deleteEndedCounts } from '../database/repositories/rateCounts.ts';

export interface RateRule {
  name: string;
  limit: number;
  windowMs: number;
}

const BLOCKS_IN_A_LIMIT = 30;

const windowEnd = (nowMs: number, windowMs: number): Date => new Date((Math.floor(nowMs / windowMs) + 1) * windowMs);

/**
 * Counts hits by key in fixed windows, in the database, so that all instances share one limit. A write for each
 * request would cost more than most requests do, so an instance reserves a block of hits and hands them out itself.
 * A limit under 60 has blocks of one, and is exact.
 */
export function hitCounter({ db, clock }: Context, { name, limit, windowMs }: RateRule) {
  const size = Math.max(1, Math.floor(limit / BLOCKS_IN_A_LIMIT));
  const blocks = new Map<string, { taken: number; total: Promise<number> }>();
  let currentWindow = '';

  return async (key: string) => {
    const now = clock();
    const resetTime = windowEnd(now.getTime(), windowMs);
    const resetsAt = resetTime.toISOString();
    if (resetsAt !== currentWindow) {
      currentWindow = resetsAt;
      blocks.clear();
      await deleteEndedCounts(db, now.toISOString());
    }

    let block = blocks.get(key);
    if (!block || block.taken === size) {
      block = { taken: 0, total: addHits(db, { key: `${name}:${key}`, resetsAt, hits: size }) };
      blocks.set(key, block);
      block.total.catch(() => blocks.delete(key));
    }
    block.taken += 1;
    const leftInBlock = size - block.taken;
    return { totalHits: (await block.total) - leftInBlock, resetTime };
  };
}

/** Counts one request exactly. Tells whether it is within the rule, and gives the way to take it back. */
export async function countRequest(
  { db, clock, settings }: Pick<Context, 'db' | 'clock' | 'settings'>,
  { name, limit, windowMs }: RateRule,
  whose: string,
) {
  const window = { key: `${name}:${whose}`, resetsAt: windowEnd(clock().getTime(), windowMs).toISOString() };
  const add = async (hits: number) => (settings.rateLimits ? addHits(db, { ...window, hits }) : 0);
  return { allowed: (await add(1)) <= limit, undo: () => add(-1) };
}
