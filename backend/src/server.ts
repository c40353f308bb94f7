import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Random } from '@cma/core/random.ts';
import type { DestinationStream } from 'pino';
import { createApp } from './app.ts';
import { createLog } from './config/log.ts';
import type { Settings } from './config/settings.ts';
import type { Clock, Context } from './context.ts';
import { openDatabase } from './database/connect.ts';
import { scheduleDailyJob } from './jobs/daily.ts';

import { seedCatalog } from './services/catalog/catalog.ts';
import { watchHealth } from './services/health.ts';
import { createTurns } from './services/turns.ts';

interface Overrides {
  clock?: Clock;
  random?: Random;
  logTo?: DestinationStream;
  /** How long `close` lets work finish before it aborts what is left. */
  graceMs?: number;
  dailyJob?: boolean;
}

interface RunningServer {
  url: string;
  context: Context;
  close(): Promise<void>;
}

/** The time that aborted work gets to reply and let go of what it holds. */
const WIND_UP_MS = 2000;
/** With Node's 5 seconds, a busy server closes a connection on which a request is already waiting. */
const KEEP_ALIVE_MS = 65_000;

function urlOf(server: Server): string {
  const bound = server.address();
  if (bound === null || typeof bound === 'string') throw new Error('The server is not listening on a port');
  return `http://${bound.family === 'IPv6' ? `[${bound.address}]` : bound.address}:${bound.port}`;
}

export async function startServer(settings: Settings, overrides: Overrides = {}): Promise<RunningServer> {
  const { clock = () => new Date(), random = Math.random, logTo, graceMs = 5000, dailyJob = true } = overrides;
  const log = createLog(settings, logTo);
  const model = settings.model && (await import('./services/ai/model.ts')).connectModel(settings.model);
  const db = await openDatabase(settings, log);
  const stopping = new AbortController();
  const context: Context = {
    db,
    clock,
    settings,
    model,
    log,
    random,
    turns: createTurns(),
    health: watchHealth(db, clock),
    shutdown: stopping.signal,
  };

  let working = 0;
  const server = createServer(
    createApp(context, (work) => {
      working += 1;
      return work.finally(() => (working -= 1));
    }),
  );

  server.keepAliveTimeout = KEEP_ALIVE_MS;

  async function close() {
    let connected = true;
    server.close(() => (connected = false));
    async function drain(ms: number) {
      for (const end = performance.now() + ms; (connected || working > 0) && performance.now() < end;) {
        server.closeIdleConnections();
        await sleep(10);
      }
    }
    await Promise.all([stopDailyJob?.(), drain(graceMs)]);
    stopping.abort();
    await drain(WIND_UP_MS);
    server.closeAllConnections();
    await db.destroy();
  }

  try {
    await seedCatalog(context);
    await once(server.listen(settings.port, settings.host), 'listening');
  } catch (error) {
    await db.destroy();
    throw error;
  }
  const stopDailyJob = dailyJob ? scheduleDailyJob(context) : null;
  let closing: Promise<void> | undefined;
  return { url: urlOf(server), context, close: () => (closing ??= close()) };
}
