// The only part of the harness that needs vitest. What these start is stopped when the test ends, last first.
import { expect, onTestFinished } from 'vitest';
import { startStandInModel } from '../../src/services/ai/standIn/server.ts';
import { testClock } from './clock.ts';
import { emptyDatabase } from './database.ts';
import { startServerProcess } from './process.ts';
import { startTestServer, type TestServer, type TestServerOptions } from './server.ts';

export const NOON = '2027-03-10T12:00:00.000Z';

/** A server whose clock stands at `NOON`. */
export async function aServer(options: TestServerOptions = {}) {
  const server = await startTestServer({ clock: testClock(NOON), ...options });
  onTestFinished(server.close);
  return server;
}

export const aSecondInstance = ({ database, clock }: TestServer, options: TestServerOptions = {}) =>
  aServer({ ...options, database, clock });

export async function aServerWithModel(options: TestServerOptions = {}) {
  const model = await startStandInModel();
  onTestFinished(model.close);
  const env = { AI_BASE_URL: model.url, AI_MODEL: 'stand-in', ...options.env };
  return { model, env, server: await aServer({ ...options, env }) };
}

export async function aServerProcess(env: Record<string, string>) {
  const server = await startServerProcess(env);
  onTestFinished(() => server.stop());
  return server;
}

/** A database that outlives the servers on it. */
export async function aDatabase(create = emptyDatabase) {
  const database = await create();
  onTestFinished(database.drop);
  return database;
}

/** `expect.poll` with time enough for a busy machine. */
export const eventually = <T>(read: () => T) => expect.poll(read, { timeout: 30_000, interval: 25 });
