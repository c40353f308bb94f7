import { parseArgs } from 'node:util';
import { z } from 'zod';
import { describeReports } from '../services/practice/reportList.ts';
import { runOnDatabase } from './runOnDatabase.ts';

const USAGE = 'Usage: npm run question-reports -- [--limit 50]';

await runOnDatabase(async (db) => {
  const { values } = parseArgs({ options: { limit: { type: 'string', default: '50' } } });
  const limit = z.coerce.number().int().min(1).max(100_000).safeParse(values.limit).data;
  if (!limit) throw new Error(`--limit must be a whole number from 1 to 100000\n${USAGE}`);
  console.log(await describeReports(db, limit));
});
