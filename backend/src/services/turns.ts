import { setImmediate as letRequestsIn, setTimeout as sleep } from 'node:timers/promises';
import PQueue from 'p-queue';
import { keyedQueues } from './keyedQueues.ts';
import { refusal } from './refusal.ts';

const CALLS_OF_ONE_STUDENT = 32;
/** Under the ten connections to PostgreSQL, so that health and sign-in always find one. */
const TRANSACTIONS_AT_ONCE = 8;

/** More waiting than the app ever sends together. */
const FLOOD = 5;
const SHORTEST_REST_MS = 15;
const LONGEST_REST_MS = 1000;
const WITH_RESULT = { throwOnTimeout: true } as const;

/** Shares one instance among students, so that nobody's calls can hold up another's. */
export function createTurns() {
  const ownQueue = keyedQueues(1);
  const shared = new PQueue({ concurrency: TRANSACTIONS_AT_ONCE });
  const calls = new Map<string, { count: number; since: number }>();

  return {
    /** Serves a call, unless the student has too many under way. */
    async admit<T>(studentId: string, serve: () => Promise<T>): Promise<T> {
      const own = calls.get(studentId) ?? { count: 0, since: performance.now() };
      if (own.count >= CALLS_OF_ONE_STUDENT) throw refusal('rate_limited', 'Too many requests at once. Wait a moment');
      calls.set(studentId, own);
      own.count += 1;
      return serve().finally(() => (own.count -= 1) === 0 && calls.delete(studentId));
    },

    /** Runs a student's transactions one at a time. In a flood, each is followed by a rest as long as itself. */
    take<T>(studentId: string, transaction: () => Promise<T>): Promise<T> {
      const queue = ownQueue(studentId);
      async function run() {
        await letRequestsIn();
        const start = performance.now();
        return transaction().finally(() => {
          const took = Math.min(performance.now() - start, LONGEST_REST_MS);
          // Node accepts one connection a turn, so without a short rest a flood would wait unseen, with others behind it.
          const rest = queue.size >= FLOOD ? took : took / 3;
          if (rest >= SHORTEST_REST_MS) void queue.add(() => sleep(rest), { priority: 1 });
        });
      }
      // The oldest call goes first, so that one of several transactions is finished, and its memory freed, before others begin.
      const priority = -(calls.get(studentId)?.since ?? performance.now());
      return queue.add(() => shared.add(run, { ...WITH_RESULT, priority }), WITH_RESULT);
    },
  };
}

export type Turns = ReturnType<typeof createTurns>;
