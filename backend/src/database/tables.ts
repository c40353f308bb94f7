import type { Kysely } from 'kysely';
import type { AccountTables } from './tables/accounts.ts';
import type { AssistantTables } from './tables/assistant.ts';
import type { LeaderboardTables } from './tables/leaderboard.ts';
import type { PlanTables } from './tables/plan.ts';
import type { PracticeTables } from './tables/practice.ts';
import type { SignInTables } from './tables/signIn.ts';
import type { SyllabusTables } from './tables/syllabus.ts';

export interface Tables
  extends AccountTables, AssistantTables, LeaderboardTables, PlanTables, PracticeTables, SignInTables, SyllabusTables {}

/** The database, or a transaction on it. */
export type Db = Kysely<Tables>;
