// Slow work is a row with a short lease. The instance that runs it keeps renewing the lease, so any instance can
// wait for it, end it, or take over soon after its runner dies.
import { setTimeout as sleep } from 'node:timers/promises';
import type { Context } from '../context.ts';
import type { Instant } from '../database/tables/columns.ts';
import { refusal } from './refusal.ts';
import { later } from './time.ts';

const LEASE_MS = 6000;
const RENEW_AFTER_MS = 1500;
const POLL_MS = 200;

export const leaseFrom = (now: Instant): Instant => later(now, LEASE_MS);

interface Lease<Row> {
  /** The run's row, unless it has been ended or taken over. */
  find(): Promise<Row | undefined>;
  renew(leaseEndsAt: Instant): Promise<unknown>;
  /** Whether there is progress to write, though the lease is not yet due. */
  isBehind?(row: Row): boolean;
}

/** Renews a lease until `stop`. `lost` aborts when the row is no longer the run's, or on shutdown. */
export function holdLease<Row extends { leaseEndsAt: Instant | null }>(context: Context, lease: Lease<Row>) {
  const { clock, log, shutdown } = context;
  const lost = new AbortController();
  let beating: Promise<unknown> | null = null;

  async function beat() {
    const held = await lease.find();
    if (!held?.leaseEndsAt) return lost.abort();
    const leaseEndsAt = leaseFrom(clock().toISOString());
    const due = leaseEndsAt >= later(held.leaseEndsAt, RENEW_AFTER_MS);
    if (due || lease.isBehind?.(held)) await lease.renew(leaseEndsAt);
  }
  const timer = setInterval(() => {
    if (shutdown.aborted) lost.abort();
    beating ??= beat()
      .catch((err: unknown) => log.warn({ err }, 'Could not renew a lease'))
      .finally(() => (beating = null));
  }, POLL_MS);

  return {
    lost: lost.signal,
    async stop() {
      clearInterval(timer);
      await beating;
    },
  };
}

export async function waitWhile({ clock, shutdown }: Context, isLive: (now: Instant) => Promise<boolean>) {
  while (!shutdown.aborted && (await isLive(clock().toISOString()))) await sleep(POLL_MS);
}

/** A stopping server neither starts slow work nor waits for it. */
export function requireRunning({ shutdown }: Pick<Context, 'shutdown'>): void {
  if (shutdown.aborted) throw refusal('unavailable', 'The server is restarting. Try again in a moment');
}
