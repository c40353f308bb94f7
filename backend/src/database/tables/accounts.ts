import type { Level, OrderMode } from '@cma/core/api/fields.ts';
import type { User } from '@cma/core/api/records.ts';
import type { Day } from '@cma/core/calendar/day.ts';
import type { FREE_PER_DAY } from '@cma/core/limits.ts';
import type { Flag, Instant } from './columns.ts';

export interface AccountTables {
  /** Every row of a student hangs from this one. Deletion frees the email at once. */
  accounts: { id: string; email: string | null; createdAt: Instant; deletedRequestedAt: Instant | null };
  tokens: { hash: string; accountId: string; expiresAt: Instant };
  rateCounts: { key: string; resetsAt: Instant; hits: number };
  /** A deleted account's tokens, so that its other devices can be told why they are signed out. */
  closedTokens: { hash: string; expiresAt: Instant };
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
    lastPurchaseId: string | null;
    createdAt: Instant;
  };
  freeUses: { studentId: string; kind: keyof typeof FREE_PER_DAY; day: Day; used: number };
}
