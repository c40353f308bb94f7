import type { Plan, Task } from '@cma/core/api/records.ts';
import type { Day } from '@cma/core/calendar/day.ts';
import type { Generated } from 'kysely';
import type { Flag, Instant } from '../tables.ts';

export interface PlanTables {
  /** A JSON list of subject and chapter ids. Their own `position` keeps the syllabus order. */
  customOrders: { studentId: string; ids: string };
  /** The ids of the calls that added subjects or chapters, so that a repeat adds nothing, even after a deletion. */
  additions: { studentId: string; id: string };
  /** The current plan only. Each replan gives it a new id. */
  plans: Omit<Plan, 'hoursToFit'> & { studentId: string; dailyMinutesToFit: number | null };
  tasks: {
    id: string;
    studentId: string;
    /** Neither is a foreign key: a task can still be ticked when its plan or its chapter has gone. */
    planId: string;
    chapterId: string;
    chapterTitle: string;
    date: Day;
    position: number;
    type: Task['type'];
    minutes: number;
    /** The student's daily minutes as they stood on `date`. */
    dayMinutes: number;
    /** Offered on a day with nothing planned. Leaving it undone is not a missed day. */
    offered: Flag;
    status: Task['status'];
    /** What the server made of the task while it was pending. A tick overrides it, and an untick brings it back. */
    mark: 'missed' | 'superseded' | null;
    markedAt: Instant | null;
    /** The student's standing tick or untick: its time as held, and as their device gave it. */
    writtenAt: Instant | null;
    claimedAt: Instant | null;
    doneAt: Instant | null;
    doneOn: Day | null;
    /** The minutes that score and shorten the plan. See `countDay`. */
    countedMinutes: Generated<number>;
  };
  studySessions: {
    studentId: string;
    id: string;
    taskId: string | null;
    workKey: string | null;
    startedAt: Instant;
    day: Day;
    minutes: number;
  };
}
