import type { Random } from '@cma/core/random.ts';
import type { Logger } from 'pino';
import type { Settings } from './config/settings.ts';
import type { Db } from './database/tables.ts';
import type { Model } from './services/ai/model.ts';
import type { Health } from './services/health.ts';
import type { Turns } from './services/turns.ts';

export type Clock = () => Date;

/** All that a service may reach outside itself. */
export interface Context {
  db: Db;
  clock: Clock;
  settings: Settings;
  /** Null when no model is connected. */
  model: Model | null;
  log: Logger;
  random: Random;
  turns: Turns;
  health: Health;
  /** Aborts when a stopping server can wait no longer. Long work, such as a model call, ends on it. */
  shutdown: AbortSignal;
}
