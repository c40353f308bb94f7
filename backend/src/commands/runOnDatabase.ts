import { createLog } from '../config/log.ts';
import { readSettings } from '../config/settings.ts';
import { openDatabase } from '../database/connect.ts';
import type { Db } from '../database/tables.ts';
import { explain } from './explain.ts';

/** Runs a command on the database that the server's settings name. A failure prints its message and exits with 1. */
export async function runOnDatabase(command: (db: Db) => Promise<void>): Promise<void> {
  try {
    const settings = readSettings(process.env);
    const db = await openDatabase(settings, createLog(settings));
    await command(db).finally(() => db.destroy());
  } catch (error) {
    console.error(explain(error));
    process.exitCode = 1;
  }
}
