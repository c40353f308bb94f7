// A student has one generation at a time, held by a lease, so that any instance can report on it or cancel it.
import { randomUUID } from 'node:crypto';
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
import type { Db } from '../../database/tables.ts';
import type { Instant } from '../../database/tables/columns.ts';
import { holdLease, leaseFrom, waitWhile } from '../lease.ts';
import { notFound, refusal } from '../refusal.ts';
import type { StudentScope } from '../student.ts';
import { DAY_MS, later } from '../time.ts';
import { unlessForeign } from './attempts.ts';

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
  const row = { ...run, studentId: student.id, state, ready: 0, leaseEndsAt: leaseFrom(now) };
  if (!(await putGeneration(db, row))) throw notFound('test');
  return run;
}

export const takeLease = (scope: StudentScope, id: string) => record(scope, id, 'running');

/** Renews the lease and publishes progress until `stop`. `lost` aborts on a cancel, a takeover or shutdown. */
export function keepLease(context: Context, run: Run) {
  let ready = 0;
  const lease = holdLease(context, {
    find: () => findHeldLease(context.db, run),
    renew: (leaseEndsAt) => updateRun(context.db, run, { ready, leaseEndsAt }),
    isBehind: (held) => held.ready !== ready,
  });
  return { ...lease, report: (count: number) => void (ready = count) };
}

export const waitWhileLive = (context: Context, id: string) =>
  waitWhile(context, async (now) => isLive(await findGeneration(context.db, id), now));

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
