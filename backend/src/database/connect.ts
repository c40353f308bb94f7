import { existsSync, mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { chmod } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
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

import type { Logger } from 'pino';
import type { Settings } from '../config/settings.ts';
import { migrate } from './migrate.ts';
import type { Db, Tables } from './tables.ts';

/** When two processes switch a new file to WAL at once, SQLite fails one of them without waiting for the lock. */
async function switchToWal(database: Sqlite.Database, triesLeft = 5): Promise<void> {
  try {
    database.pragma('journal_mode = WAL');
  } catch (error) {
    if (triesLeft === 0 || !(error instanceof Sqlite.SqliteError && error.code === 'SQLITE_BUSY')) throw error;
    await sleep(100);
    await switchToWal(database, triesLeft - 1);
  }
}

const sqliteFile = (dataDir: string) => join(dataDir, 'study.sqlite');

async function sqlite(dataDir: string): Promise<Dialect> {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const file = sqliteFile(dataDir);
  // SQLite gives the files that it makes beside this one the same mode.
  if (!existsSync(file)) writeFileSync(file, '', { flag: 'a', mode: 0o600 });
  await Promise.allSettled([file, `${file}-wal`, `${file}-shm`].map((each) => chmod(each, 0o600)));
  const database = new Sqlite(file);
  await switchToWal(database);
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');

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

async function postgres(connectionString: string, log: Logger): Promise<Dialect> {
  const { default: pg } = await import('pg');
  const pool = new pg.Pool({ connectionString, connectionTimeoutMillis: 10_000 });
  // With no listener on both, a restart of the database would end this process.
  const noteLoss = (err: Error) => log.warn({ err }, 'Lost a database connection');
  pool.on('error', noteLoss).on('connect', (client) => client.on('error', noteLoss));
  return new PostgresDialect({ pool });
}

/** Connects, and brings the schema up to date. */
export async function openDatabase({ databaseUrl, dataDir }: Settings, log: Logger): Promise<Db> {
  const dialect = await (databaseUrl ? postgres(databaseUrl, log) : sqlite(dataDir));
  const db = new Kysely<Tables>({ dialect, plugins: [new CamelCasePlugin()] });
  try {
    await migrate(db);
    return db;
  } catch (error) {
    await db.destroy();
    throw error;
  }
}

/** Writes a consistent copy while a server runs, and never over a file. It migrates nothing, so it is safe before an upgrade. */
export function backUpSqlite(dataDir: string, file: string): void {
  const database = new Sqlite(sqliteFile(dataDir), { fileMustExist: true });
  try {
    writeFileSync(file, '', { flag: 'wx', mode: 0o600 });
    try {
      database.prepare('vacuum into ?').run(file);
    } catch (error) {
      // Left there, an empty file would pass for a backup, and restore as a new database.
      rmSync(file);
      throw error;
    }
  } finally {
    database.close();
  }
}
