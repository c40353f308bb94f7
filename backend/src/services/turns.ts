import { setImmediate as letRequestsIn, setTimeout as sleep } from 'node:timers/promises';
import PQueue from 'p-queue';
import { keyedQueues } from './keyedQueues.ts';
import { refusal } from './refusal.ts';

const CALLS_OF_ONE_STUDENT = 32;
/** Under the ten connections to PostgreSQL, so that health and sign-in always find one. */
const TRANSACTIONS_AT_ONCE = 8;

/** More waiting than the app ever sends together. */
const FLOOD = 5;
const LONGEST_REST_MS = 1000;
const WITH_RESULT = { throwOnTimeout: true } as const;

/** Shares one instance among students, so that nobody's calls can hold up another's. */
export function createTurns() {
  const ownQueue = keyedQueues(1);
  const shared = new PQueue({ concurrency: TRANSACTIONS_AT_ONCE });
  const calls = new Map<string, number>();

  return {
    /** Serves a call, unless the student has too many under way. */
    async admit<T>(studentId: string, serve: () => Promise<T>): Promise<T> {
      const before = calls.get(studentId) ?? 0;
      if (before >= CALLS_OF_ONE_STUDENT) throw refusal('rate_limited', 'Too many requests at once. Wait a moment');
      calls.set(studentId, before + 1);
      return serve().finally(() => {
        const left = (calls.get(studentId) ?? 1) - 1;
        if (left > 0) calls.set(studentId, left);
        else calls.delete(studentId);
      });
    },

    /** Runs a student's transactions one at a time. In a flood, each is followed by a rest as long as itself. */
    take<T>(studentId: string, transaction: () => Promise<T>): Promise<T> {
      const queue = ownQueue(studentId);
      async function run() {
        await letRequestsIn();
        const start = performance.now();
        return transaction().finally(() => {
          const took = Math.min(performance.now() - start, LONGEST_REST_MS);
          if (queue.size >= FLOOD) void queue.add(() => sleep(took), { priority: 1 });
        });
      }
      return queue.add(() => shared.add(run, WITH_RESULT), WITH_RESULT);
    },
  };
}

export type Turns = ReturnType<typeof createTurns>;
