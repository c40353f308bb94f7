import type { Level } from '@cma/core/api/fields.ts';
import type { Day } from '@cma/core/calendar/day.ts';

export interface LeaderboardTables {
  scoreDays: { studentId: string; date: Day; points: number; streak: number };
  /** A student's 30-day total and streak as they stood on `day`. Hidden and deleted students have no entry. */
  boardEntries: { studentId: string; level: Level; day: Day; points: number; streak: number };
}
