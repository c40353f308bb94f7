import { readSettings } from '../../src/config/settings.ts';
import { startServer } from '../../src/server.ts';
import { testClock, type TestClock } from './clock.ts';
import { emptyDatabase, type TestDatabase } from './database.ts';

export const TEST_SETTINGS = { PORT: '0', AUTH: 'stand-in', RATE_LIMITS: 'off', LOG_LEVEL: 'error' };

export interface TestServerOptions extends Omit<NonNullable<Parameters<typeof startServer>[1]>, 'clock'> {
  env?: Record<string, string>;
  clock?: TestClock;
  /** Another server's, to make this a second instance. It is then not dropped on close. */
  database?: TestDatabase;
}

/** The real server, in this process, on a free loopback port. The daily job is off unless `dailyJob` is set. */
export async function startTestServer({ env, clock = testClock(), database: shared, ...rest }: TestServerOptions = {}) {
  const database = shared ?? (await emptyDatabase());
  const settings = readSettings({ ...TEST_SETTINGS, ...database.env, ...env });
  const { url, context, close } = await startServer(settings, {
    graceMs: 200,
    dailyJob: false,
    ...rest,
    clock: clock.now,
  });
  return {
    url,
    context,
    clock,
    database,
    async close() {
      await close();
      if (!shared) await database.drop();
    },
  };
}
export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
