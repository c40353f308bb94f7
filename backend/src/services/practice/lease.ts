// A student's one generation at a time is a row with a short lease. The instance that runs it keeps renewing the
// lease, so any instance can report on it, cancel it, or take over soon after its runner dies.
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Context } from '../../context.ts';
import { findAttempt } from '../../database/repositories/attempts.ts';
import {
  deleteGenerationsBefore,
  findGeneration,
  findRunningGeneration,
  putGeneration,
  updateRun,
  type GenerationRow,
  type Run,
} from '../../database/repositories/generations.ts';
import type { Db, Instant } from '../../database/tables.ts';
import { notFound, refusal } from '../refusal.ts';
import type { StudentScope } from '../student.ts';
import { DAY_MS, later } from '../time.ts';
import { unlessForeign } from './attempts.ts';

const LEASE_MS = 6000;
const RENEW_AFTER_MS = 1500;
const POLL_MS = 200;

export const isLive = (generation: GenerationRow | undefined, now: Instant): boolean =>
  generation?.state === 'running' && generation.leaseEndsAt > now;

/** The run's row, unless it has been cancelled, ended or taken over. */
export async function findHeldLease(db: Db, { id, runId }: Run) {
  const generation = await findGeneration(db, id);
  return generation?.state === 'running' && generation.runId === runId ? generation : undefined;
}

/** Refuses while a test is being created, and ends a run whose server has gone quiet. */
export async function requireIdle({ db, student, now }: StudentScope): Promise<void> {
  const running = await findRunningGeneration(db, student.id);
  if (isLive(running, now)) throw refusal('generation_running', 'Another test is still being created');
  if (running) await putGeneration(db, { ...running, state: 'failed' });
}

async function record({ db, student, now }: StudentScope, id: string, state: GenerationRow['state']): Promise<Run> {
  const run = { id, runId: randomUUID() };
  await deleteGenerationsBefore(db, student.id, later(now, -DAY_MS));
  const row = { ...run, studentId: student.id, state, ready: 0, leaseEndsAt: later(now, LEASE_MS) };
  if (!(await putGeneration(db, row))) throw notFound('test');
  return run;
}

export const takeLease = (scope: StudentScope, id: string) => record(scope, id, 'running');

/** Renews the lease and publishes progress until `stop`. `lost` aborts on a cancel, a takeover or shutdown. */
export function keepLease({ db, clock, log, shutdown }: Context, run: Run) {
  const lost = new AbortController();
  let ready = 0;
  let beating: Promise<unknown> | null = null;

  async function beat() {
    const held = await findHeldLease(db, run);
    if (!held) return lost.abort();
    const leaseEndsAt = later(clock().toISOString(), LEASE_MS);
    const due = leaseEndsAt >= later(held.leaseEndsAt, RENEW_AFTER_MS);
    if (due || ready !== held.ready) await updateRun(db, run, { ready, leaseEndsAt });
  }
  const timer = setInterval(() => {
    if (shutdown.aborted) lost.abort();
    beating ??= beat()
      .catch((err: unknown) => log.warn({ err }, 'Could not renew the lease of a generation'))
      .finally(() => (beating = null));
  }, POLL_MS);

  return {
    lost: lost.signal,
    report: (count: number) => void (ready = count),
    async stop() {
      clearInterval(timer);
      await beating;
    },
  };
}

export async function waitWhileLive({ db, clock, shutdown }: Context, id: string): Promise<void> {
  while (!shutdown.aborted && isLive(await findGeneration(db, id), clock().toISOString())) await sleep(POLL_MS);
}

/** 0 for an unknown id, since the first poll can overtake the start. */
export async function countReady({ db }: Context, studentId: string, id: string): Promise<number> {
  const generation = unlessForeign(await findGeneration(db, id), studentId);
  if (generation?.state === 'running') return generation.ready;
  return unlessForeign(await findAttempt(db, id), studentId)?.questionCount ?? 0;
}

/** False when the test was already saved. The mark is kept for an unknown id too, in case its start is on the way. */
export async function cancelGeneration(scope: StudentScope, id: string): Promise<boolean> {
  if (unlessForeign(await findAttempt(scope.db, id), scope.student.id)) return false;
  await record(scope, id, 'cancelled');
  return true;
}
