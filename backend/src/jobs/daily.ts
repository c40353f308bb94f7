import { Cron } from 'croner';
import type { Context } from '../context.ts';
import { purgeDeletedAccounts } from '../services/deletion.ts';
import { refreshBoard } from '../services/leaderboard.ts';
import { catchUpActiveStudents, pruneExpired } from '../services/upkeep.ts';

/** Hourly, because midnight comes at a different hour in each zone. */
const SCHEDULE = '0 * * * *';
const STEPS = { purgeDeletedAccounts, catchUpActiveStudents, refreshBoard, pruneExpired };

/** Safe to run twice, and from two instances at once. A step that fails is logged, and the next one runs. */
export async function runDailyJob(context: Context): Promise<void> {
  for (const [step, run] of Object.entries(STEPS)) {
    if (context.shutdown.aborted) return;
    await run(context).catch((err: unknown) => context.log.error({ err, step }, 'A step of the daily job failed'));
  }
}

/** Runs the job now and then every hour. Gives the function that stops it and waits for a run that is under way. */
export function scheduleDailyJob(context: Context): () => Promise<void> {
  const stopping = new AbortController();
  let running: Promise<void> | undefined;
  function run() {
    running ??= runDailyJob({ ...context, shutdown: stopping.signal }).finally(() => (running = undefined));
  }
  const cron = new Cron(SCHEDULE, { timezone: 'UTC' }, run);
  run();
  return async () => {
    cron.stop();
    stopping.abort();
    await running;
  };
}
