import type { Level, OrderMode } from '@cma/core/api/fields.ts';
import type { Chapter, User } from '@cma/core/api/records.ts';
import type { Day } from '@cma/core/calendar/day.ts';
import type { FREE_PER_DAY } from '@cma/core/limits.ts';
import type { Kysely } from 'kysely';
import type { AssistantTables } from './tables/assistant.ts';
import type { LeaderboardTables } from './tables/leaderboard.ts';
import type { PlanTables } from './tables/plan.ts';
import type { PracticeTables } from './tables/practice.ts';
import type { SignInTables } from './tables/signIn.ts';

// One schema serves SQLite and PostgreSQL, so every column is text or an integer. Names are snake_case in SQL.
export type Flag = 0 | 1;
/** As `toISOString` writes it, so that instants compare as text. */
export type Instant = string;

export const flag = (value: boolean): Flag => (value ? 1 : 0);

export interface Tables extends PlanTables, PracticeTables, AssistantTables, LeaderboardTables, SignInTables {
  /** Every row of a student hangs from this one. Deletion frees the email at once. */
  accounts: { id: string; email: string | null; createdAt: Instant; deletedRequestedAt: Instant | null };
  tokens: { hash: string; accountId: string; expiresAt: Instant };
  rateCounts: { key: string; resetsAt: Instant; hits: number };
  catalogSubjects: {
    id: string;
    level: Level;
    paper: string;
    code: string;
    paperGroup: string | null;
    elective: Flag;
    title: string;
    position: number;
  };
  catalogChapters: {
    id: string;
    subjectId: string;
    title: string;
    position: number;
    defaultMinutes: number;
    difficulty: number;
    /** Its share of the paper's marks, in hundredths of a per cent. */
    weight: number | null;
    topicId: string | null;
  };
  /** The profile made at onboarding. Its id is the account's. */
  students: {
    id: string;
    displayName: string;
    level: Level;
    examDate: Day;
    dailyMinutes: number;
    /** Seven figures with commas between, Monday first. Null means `dailyMinutes` every day. */
    weekMinutes: string | null;
    subjectsPerDay: User['subjectsPerDay'];
    /** Goes up when a new exam follows one that was reached, which starts the rounds of revision afresh. */
    sitting: number;
    /** The secret from which their tasks' ids are made. */
    taskKey: string;
    orderMode: OrderMode;
    reminderTime: string | null;
    showOnBoard: Flag;
    tz: string;
    /** The latest date that they have reached in any zone. */
    latestDay: Day;
    /** Their day when the app last synced. */
    seenOn: Day | null;
    /** The zone before the last change, for ticks that were made there and arrive after it. */
    formerTz: string | null;
    tzChangedAt: Instant | null;
    /** The model's advice, which each new plan takes. */
    advisedBreakEveryMin: number | null;
    advisedBreakMin: number | null;
    proUntil: Instant | null;
    createdAt: Instant;
  };
  subjects: { id: string; studentId: string; title: string; position: number; sourceCatalogId: string | null };
  chapters: {
    id: string;
    studentId: string;
    subjectId: string;
    title: string;
    position: number;
    estMinutes: number;
    /** Null until the student or the model gives one. */
    difficulty: number | null;
    status: Chapter['status'];
    completedAt: Instant | null;
    /** The catalogue chapter that it was copied from. These outlast a renaming. */
    catalogPaper: string | null;
    catalogTitle: string | null;
    catalogTopicId: string | null;
    weight: number | null;
    chosenTopicId: string | null;
    practiceCorrect: number;
    practiceTotal: number;
    /** The minutes of its study that done tasks cover. With `doneByHandAt` they decide `status` and `completedAt`. */
    studiedMinutes: number;
    doneByHandAt: Instant | null;
  };
  freeUses: { studentId: string; kind: keyof typeof FREE_PER_DAY; day: Day; used: number };
  scoreDays: { studentId: string; date: Day; points: number; streak: number };
}

/** The database, or a transaction on it. */
export type Db = Kysely<Tables>;
