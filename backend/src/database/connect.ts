import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import {
  CamelCasePlugin,
  CompiledQuery,
  Kysely,
  PostgresDialect,
  SqliteDialect,
  type DatabaseConnection,
  type Dialect,
} from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Settings } from '../config/settings.ts';
import { migrate } from './migrate.ts';
import type { Db, Tables } from './tables.ts';

function sqlite(dataDir: string): Dialect {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const database = new Sqlite(join(dataDir, 'study.sqlite'));
  for (const pragma of ['journal_mode = WAL', 'synchronous = FULL', 'foreign_keys = ON']) database.pragma(pragma);

  const dialect = new SqliteDialect({ database });
  const driver = Object.assign(dialect.createDriver(), {
    // A plain BEGIN that reads and then writes fails at once, without waiting, when another process wrote in between.
    async beginTransaction(connection: DatabaseConnection) {
      await connection.executeQuery(CompiledQuery.raw('begin immediate'));
    },
  });
  // SQLite can roll back a schema change. Saying so makes migrations atomic, and run by one process at a time.
  const adapter = Object.defineProperty(dialect.createAdapter(), 'supportsTransactionalDdl', { value: true });
  return Object.assign(dialect, { createDriver: () => driver, createAdapter: () => adapter });
}

function postgres(connectionString: string, log: Logger): Dialect {
  const pool = new pg.Pool({ connectionString, connectionTimeoutMillis: 10_000 });
  // With no listener on both, a restart of the database would end this process.
  const noteLoss = (err: Error) => log.warn({ err }, 'Lost a database connection');
  pool.on('error', noteLoss).on('connect', (client) => client.on('error', noteLoss));
  return new PostgresDialect({ pool });
}

/** Connects, and brings the schema up to date. */
export async function openDatabase({ databaseUrl, dataDir }: Settings, log: Logger): Promise<Db> {
  const dialect = databaseUrl ? postgres(databaseUrl, log) : sqlite(dataDir);
  const db = new Kysely<Tables>({ dialect, plugins: [new CamelCasePlugin()] });
  try {
    await migrate(db);
    return db;
  } catch (error) {
    await db.destroy();
    throw error;
  }
}
