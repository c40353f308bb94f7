import type { Context } from '../context.ts';
import { pingDatabase } from '../database/repositories/health.ts';

export async function checkHealth({ db }: Context): Promise<void> {
  await pingDatabase(db);
}
