import type { Level } from '@cma/core/api/fields.ts';
import type { AttemptSummary, QuestionSource, REPORT_REASONS } from '@cma/core/api/practice.ts';
import type { Day } from '@cma/core/calendar/day.ts';
import type { Flag, Instant } from './columns.ts';

export interface PracticeTables {
  /** A test that the model is writing, or one that ended with no attempt. Its id becomes the attempt's. */
  generations: {
    id: string;
    studentId: string;
    state: 'running' | 'failed' | 'cancelled';
    /** Tells one run from a later one under the same id. */
    runId: string | null;
    ready: number;
    leaseEndsAt: Instant;
  };
  attempts: {
    id: string;
    studentId: string;
    /** 1 for a student's first attempt. Start times can tie, and these cannot. */
    ordinal: number;
    kind: AttemptSummary['kind'];
    /** Its chapter, a mock's subject, or '' for a review. Not a foreign key: an attempt and its points outlast them. */
    targetId: string;
    chapterTitle: string;
    topicId: string | null;
    level: Level;
    source: QuestionSource;
    instantAnswers: Flag;
    questionCount: number;
    /** The student's date at the start, to which its points go. */
    day: Day;
    firstOfDay: Flag;
    startedAt: Instant;
    endsAt: Instant | null;
    finishedAt: Instant | null;
    finishedOn: Day | null;
    /** A mock that the clock ended, and whose keys no one has seen. Answers given in time are still taken. */
    provisional: Flag;
    discardedAt: Instant | null;
    correct: number | null;
    points: number | null;
    seconds: number | null;
    /** The part of that time in which the student was at it. It counts as hours studied. */
    studySeconds: number;
  };
  questions: {
    id: string;
    attemptId: string;
    /** The attempt's student. */
    ownerId: string;
    chapterId: string;
    itemId: string | null;
    /** Shared by each asking of one thing: the item's id, or else that of the first question to ask it. */
    reviewKey: string;
    position: number;
    stem: string;
    /** A JSON list, as is `optionNotes`. */
    options: string;
    optionNotes: string;
    correctIndex: number;
    explanation: string;
    arithmeticChecked: Flag;
    chosenIndex: number | null;
    chosenAt: Instant | null;
  };
  questionReports: { questionId: string; reason: (typeof REPORT_REASONS)[number]; detail: string; reportedAt: Instant };
  /** `ordinal` is that of the last attempt that held the item. */
  seenItems: { studentId: string; itemId: string; ordinal: number };
  /** The schedule of each item that was ever missed, worked out from `questions`. It names the one last answered. */
  reviews: { studentId: string; reviewKey: string; questionId: string; chapterId: string; answeredOn: Day; dueOn: Day };
}
