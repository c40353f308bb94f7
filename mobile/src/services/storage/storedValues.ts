// Everything that the device keeps for an account. A new field needs a default, and any other change a step in `upgrade.ts`.
import { assistantApi } from '@cma/core/api/assistant.ts';
import { instant, level, orderMode, subjectsPerDay } from '@cma/core/api/fields.ts';
import { board } from '@cma/core/api/leaderboard.ts';
import { attemptResult, openAttempt, practiceApi, questionSource } from '@cma/core/api/practice.ts';
import { practiceOverviewApi } from '@cma/core/api/practiceOverview.ts';
import { taskRecord } from '@cma/core/api/records.ts';
import { statePart } from '@cma/core/api/sync.ts';
import { topicNotes } from '@cma/core/api/topics.ts';
import { focusTimer } from '@cma/core/timer/timer.ts';
import { z } from 'zod';

const [chapterOrder, mockOrder] = practiceApi.start.body.options;
const draft = assistantApi.send.body.pick({ mode: true, subjectId: true, questionId: true }).extend({
  text: z.string(),
  /** The app worded it, and the student has not changed it. */
  prefilled: z.boolean().optional(),
});
const fetchedBoard = board.extend({ fetchedAt: instant });
const idsBySight = z.array(z.string());
const typedHours = z.union([z.number(), z.string()]);

/** One value each. */
const SLOTS = {
  /** Names the `studyParts`. It is null for an account that has yet to go through onboarding. */
  studyRevision: z.object({ revision: z.string().nullable() }),
  /** The onboarding form as it was left, valid or not. */
  onboarding: z.object({
    level: level.optional(),
    displayName: z.string(),
    catalogSubjectIds: z.array(z.string()).optional(),
    doneChapterIds: z.array(z.string()).optional(),
    subjects: z
      .array(
        z.object({
          title: z.string(),
          chapters: z.array(z.object({ title: z.string(), estHours: typedHours, done: z.boolean().optional() })),
        }),
      )
      .optional(),
    examDate: z.string(),
    dailyHours: typedHours,
    weekHours: z.array(typedHours).nullish(),
    subjectsPerDay: subjectsPerDay.optional(),
    orderMode,
  }),
  /**
   * It keeps its own copy of the task, so that a replan cannot stop it. `sessionId` is chosen before the block that it
   * will log, so a block that is logged again after a crash is stored once.
   */
  timer: z.object({ task: taskRecord, timer: focusTimer, sessionId: z.uuid() }).nullable(),
  sources: practiceApi.sources.reply,
  attempts: practiceApi.list.reply,
  practiceOverview: practiceOverviewApi.overview.reply,
  readiness: practiceOverviewApi.readiness.reply,
  testOrder: z.union([chapterOrder, mockOrder]),
  testOnScreen: z.string().nullable(),
  threads: assistantApi.threads.reply,
  /** Drafts by thread, and the messages that have no answer yet. `error` is null while one is awaited. */
  unsentChat: z.object({
    drafts: z.record(z.string(), draft),
    outgoing: z.array(
      draft.extend({
        id: z.string(),
        threadId: z.string(),
        source: questionSource.optional(),
        error: z.string().nullable(),
      }),
    ),
  }),
  'leaderboard-global': fetchedBoard,
  'leaderboard-level': fetchedBoard,
  lastReminderTime: z.string(),
  resultOrder: idsBySight,
  threadOrder: idsBySight,
  notesOrder: idsBySight,
};

/** A value for each id. */
const FOLDERS = {
  studyParts: statePart,
  outbox: z.object({
    id: z.string(),
    kind: z.string(),
    /** What it changes. A newer entry of the same kind and subject takes its place. */
    subject: z.string(),
    order: z.number(),
    payload: z.unknown(),
    /** Why it can never be sent. It stays until the student has seen this. */
    refusal: z.string().nullable(),
  }),
  sheets: z.object({
    sheet: z.object({
      attempt: openAttempt,
      /** The question on show. */
      index: z.int(),
      /** The ids of the questions marked to revisit. */
      revisit: z.array(z.string()),
      /** The student has finished, and the score has yet to come. */
      handedIn: z.boolean(),
      /** How far the device's clock was ahead of the server's when a mock came. */
      clockAheadMs: z.number().default(0),
    }),
    seconds: z.int(),
  }),
  results: attemptResult,
  thread: assistantApi.read.reply.shape.messages,
  notes: topicNotes,
};

export type SlotName = keyof typeof SLOTS;
export type FolderName = keyof typeof FOLDERS;
export type Stored<Name extends SlotName | FolderName> = z.output<(typeof SLOTS & typeof FOLDERS)[Name]>;

export const READERS: { [Name in SlotName | FolderName]: { parse(json: unknown): Stored<Name> } } = {
  ...SLOTS,
  ...FOLDERS,
};
