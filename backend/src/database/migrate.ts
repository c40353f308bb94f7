import { Migrator, type Migration } from 'kysely';
import * as students from './migrations/001-students.ts';
import * as practice from './migrations/002-practice.ts';
import * as plans from './migrations/003-plans.ts';
import * as assistant from './migrations/004-assistant.ts';
import * as leaderboard from './migrations/005-leaderboard.ts';
import * as signIn from './migrations/006-sign-in.ts';
import * as bank from './migrations/007-bank.ts';
import * as mocksAndReview from './migrations/008-mocks-and-review.ts';
import * as spansOfWork from './migrations/009-spans-of-work.ts';
import * as answerSources from './migrations/010-answer-sources.ts';
import * as safeAccounts from './migrations/011-safe-accounts.ts';
import type { Db } from './tables.ts';

/** Listed here rather than read from the folder, so that a bundler finds them. A released one is never edited. */
const MIGRATIONS: Record<string, Migration> = {
  '001-students': students,
  '002-practice': practice,
  '003-plans': plans,
  '004-assistant': assistant,
  '005-leaderboard': leaderboard,
  '006-sign-in': signIn,
  '007-bank': bank,
  '008-mocks-and-review': mocksAndReview,
  '009-spans-of-work': spansOfWork,
  '010-answer-sources': answerSources,
  '011-safe-accounts': safeAccounts,
};

export async function migrate(db: Db): Promise<void> {
  const provider = { getMigrations: async () => MIGRATIONS };
  const { error } = await new Migrator({ db, provider, allowUnorderedMigrations: true }).migrateToLatest();
  if (error instanceof Error && /previously executed migration .* is missing/.test(error.message)) {
    throw new Error('This database was written by a newer release. Run that release, or restore an older backup.');
  }
  if (error) throw error;
}
