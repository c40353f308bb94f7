import { readSettings } from '../config/settings.ts';
import { backUpSqlite } from '../database/connect.ts';
import { asTyped } from './asTyped.ts';
import { explain } from './explain.ts';

try {
  const [file, extra] = process.argv.slice(2);
  if (!file || extra || file.startsWith('-')) throw new Error('Usage: npm run backup -- NEW_FILE');
  const { databaseUrl, dataDir } = readSettings(process.env);
  if (databaseUrl) throw new Error('DATABASE_URL is set. Back PostgreSQL up with pg_dump: see docs/server.md');
  backUpSqlite(dataDir, asTyped(file));
  console.log(`Wrote ${asTyped(file)}`);
} catch (error) {
  console.error(explain(error));
  process.exitCode = 1;
}
