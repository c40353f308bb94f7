import type { Plan, Task } from '@cma/core/api/records.ts';
import type { Day } from '@cma/core/calendar/day.ts';
import type { DatedWork } from '@cma/core/plan/days.ts';
import type { Fit } from '@cma/core/plan/schedule.ts';
import type { Generated } from 'kysely';
import type { Flag, Instant } from './columns.ts';

export interface PlanTables {
  /** A JSON list of subject and chapter ids. Their own `position` keeps the syllabus order. */
  customOrders: { studentId: string; ids: string };
  /** The ids of the calls that added subjects or chapters, so that a repeat adds nothing, even after a deletion. */
  additions: { studentId: string; id: string };
  /** What a paper's chapters held when it was removed. They get their ids back if it returns, and with those their ticks and tests. */
  removedChapters: {
    id: string;
    studentId: string;
    subjectId: string;
    catalogPaper: string;
    catalogTitle: string | null;
    catalogTopicId: string | null;
    estMinutes: number;
    doneByHandAt: Instant | null;
  };
  /** Days that a change of zone cut short. */
  cutDays: { studentId: string; date: Day };
  /** The current plan only. `checkedOn` is the last day on which the days before it were closed. */
  plans: Omit<Plan, 'hoursToFit' | 'extraHoursToFit'> & Fit & { studentId: string; checkedOn: Day };
  tasks: DatedWork & {
    id: string;
    studentId: string;
    /** Neither this nor `chapterId` is a foreign key: a task can still be ticked when its plan or its chapter has gone. */
    planId: string;
    chapterTitle: string;
    /** Among the tasks of its date. */
    position: number;
    origin: Task['origin'];
    status: Task['status'];
    /** What the server made of the task while it was pending. A tick overrides it, and an untick brings it back. */
    mark: 'missed' | 'superseded' | null;
    markedAt: Instant | null;
    /** The student's standing tick: its minutes (null for an untick), its time and day as held, and their device's time. */
    tickedMinutes: number | null;
    tickedAt: Instant | null;
    tickedOn: Day | null;
    claimedAt: Instant | null;
    /** These five are worked out by `countWork`. */
    doneAt: Instant | null;
    doneOn: Day | null;
    doneMinutes: Generated<number>;
    countedMinutes: Generated<number>;
    untimedMinutes: Generated<number>;
    /** Ticked under release 0.1.0, whose points stand. */
    asCounted: Generated<Flag>;
  };
  studySessions: {
    studentId: string;
    id: string;
    taskId: string | null;
    /** Logged under release 0.1.0, whose hours stand. */
    asCounted: Generated<Flag>;
    startedAt: Instant;
    day: Day;
    minutes: number;
  };
}
