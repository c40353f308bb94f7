import { z } from 'zod';
import { LIMITS } from '../limits.ts';
import { MOCK_PAPER } from '../practice/mock.ts';
import { TEST_LENGTHS, TEST_MIXES } from '../practice/question.ts';
import { emptyReply, idParams, type Endpoint } from './endpoint.ts';
import { instant, level, storableText } from './fields.ts';
import { chapterRecord } from './records.ts';
import { bankName } from './topics.ts';

const testLength = z.literal(TEST_LENGTHS, 'Choose 5, 10 or 20 questions');
/** Null is a blank. */
const chosenIndex = z.int().min(0).max(3).nullable();
/** `at` is when it was made: now, unless given. Of two choices for a question, the later stands. */
const choice = z.object({ chosenIndex, at: instant.optional() });
const textOrNull = z.string().nullable().default(null);

export const questionSource = z.enum(['model', 'builtIn']);
export type QuestionSource = z.infer<typeof questionSource>;

/** What stays on the server until a question is final. */
export const answerKey = z.object({
  correctIndex: z.int(),
  explanation: z.string(),
  optionNotes: z.array(z.string()),
  arithmeticChecked: z.boolean(),
  /** The bank's concept or family. Null for a question that a model wrote. */
  itemId: textOrNull,
  /** The law or standard behind it. */
  citation: textOrNull,
  /** The section of the notes that teaches it. */
  notes: z.object({ topicId: z.string(), section: z.string() }).nullable().default(null),
});
export type AnswerKey = z.infer<typeof answerKey>;

const askedQuestion = z.object({
  id: z.string(),
  stem: z.string(),
  options: z.array(z.string()),
  chosenIndex,
  chapterId: textOrNull,
});

export const attemptSummary = z.object({
  id: z.string(),
  kind: z.enum(['chapter', 'mock', 'review']).default('chapter'),
  /** Given for a chapter test, as `subjectId` is for a mock. */
  chapterId: textOrNull,
  subjectId: textOrNull,
  /** The test's title, which for a mock is its paper's. */
  chapterTitle: z.string(),
  level,
  source: questionSource,
  /** "Show answers as I go": each choice is final at once. */
  instantAnswers: z.boolean(),
  questionCount: z.int(),
  startedAt: instant,
  /** When a mock's time runs out. */
  endsAt: instant.nullable().default(null),
  /** Null while the attempt is open, as are `correct`, `points` and `seconds`. */
  finishedAt: instant.nullable(),
  correct: z.int().nullable(),
  points: z.int().nullable(),
  seconds: z.int().nullable(),
});
export type AttemptSummary = z.infer<typeof attemptSummary>;

export const openAttempt = attemptSummary.extend({
  finishedAt: z.null(),
  /** Given with a mock, so that a device whose clock is wrong still counts down truly. */
  serverTime: instant.nullable().default(null),
  questions: z.array(askedQuestion.extend({ key: answerKey.nullable() })),
});
export type OpenAttempt = z.infer<typeof openAttempt>;

const reviewedQuestion = askedQuestion.extend({ ...answerKey.shape, reported: z.boolean() });
export type ReviewedQuestion = z.infer<typeof reviewedQuestion>;

export const attemptResult = attemptSummary.extend({
  finishedAt: instant,
  correct: z.int(),
  points: z.int(),
  seconds: z.int(),
  /** False when an earlier attempt on the chapter that day had the claim to its points. */
  firstOfDay: z.boolean(),
  questions: z.array(reviewedQuestion),
});
export type AttemptResult = z.infer<typeof attemptResult>;

const topicRecord = z.object({ id: z.string(), title: z.string(), level, lengths: z.array(testLength) });
export type TopicRecord = z.infer<typeof topicRecord>;

export const REPORT_REASONS = ['wrong_key', 'several_right', 'unclear', 'off_topic', 'other'] as const;

export const MAX_TEST_SECONDS = 86_400;

export const practiceApi = {
  sources: {
    method: 'GET',
    path: '/practice/sources',
    summary: 'Tell whether a model is connected, and list the topics of built-in questions',
    access: 'student',
    reply: z.object({ modelConnected: z.boolean(), topics: z.array(topicRecord) }),
  },
  chooseTopic: {
    method: 'PUT',
    path: '/chapters/:id/topic',
    summary: 'Say which topic of built-in questions a typed chapter is',
    access: 'student',
    params: idParams,
    body: z.object({ topicId: z.string().max(100) }),
    reply: z.object({ chapter: chapterRecord }),
  },
  start: {
    method: 'POST',
    path: '/practice/attempts',
    summary: 'Create a chapter test, a mock paper or a review of mistakes. The same id gives the same test',
    access: 'student',
    status: 201,
    body: z.discriminatedUnion(
      'kind',
      [
        z.object({
          id: z.uuid(),
          kind: z.literal('chapter').optional(),
          chapterId: z.uuid(),
          questionCount: testLength,
          /** The model where one is connected, unless this, `mix` or `unit` is given. */
          source: questionSource.optional(),
          /** These two narrow the built-in questions. */
          mix: z.enum(TEST_MIXES).optional(),
          unit: bankName.optional(),
          instantAnswers: z.boolean().default(false),
        }),
        z.object({ id: z.uuid(), kind: z.literal('mock'), subjectId: z.uuid() }),
        z.object({ id: z.uuid(), kind: z.literal('review') }),
      ],
      'Choose a chapter test, a mock or a review',
    ),
    reply: z.union([attemptResult, openAttempt]),
  },
  progress: {
    method: 'GET',
    path: '/practice/generations/:id',
    summary: 'Count the questions that are ready for a test being created',
    access: 'student',
    params: idParams,
    reply: z.object({ ready: z.int() }),
  },
  cancel: {
    method: 'DELETE',
    path: '/practice/generations/:id',
    summary: 'Stop creating a test, at no cost. `cancelled` is false when the test was already saved',
    access: 'student',
    params: idParams,
    reply: z.object({ cancelled: z.boolean() }),
  },
  list: {
    method: 'GET',
    path: '/practice/attempts',
    summary: 'List attempts, newest first, 20 at a time. Pass `next` as `before` for the older ones',
    access: 'student',
    query: z.object({ before: z.uuid().optional() }),
    reply: z.object({ attempts: z.array(attemptSummary), next: z.string().nullable() }),
  },
  read: {
    method: 'GET',
    path: '/practice/attempts/:id',
    summary: 'Get an open attempt, or the result of a finished one',
    access: 'student',
    params: idParams,
    reply: z.union([attemptResult, openAttempt]),
  },
  discard: {
    method: 'DELETE',
    path: '/practice/attempts/:id',
    summary:
      'Discard an unfinished test. It counts for nothing, and gives back neither the free test nor the claim to points',
    access: 'student',
    params: idParams,
    reply: emptyReply,
  },
  answer: {
    method: 'PUT',
    path: '/practice/attempts/:id/answers/:questionId',
    summary: 'Save a choice. The key comes back only when the choice is final',
    access: 'student',
    params: idParams.extend({ questionId: z.uuid() }),
    body: choice,
    reply: z.object({ key: answerKey.nullable() }),
  },
  finish: {
    method: 'POST',
    path: '/practice/attempts/:id/finish',
    summary: 'Score an attempt. Finishing twice changes nothing',
    access: 'student',
    params: idParams,
    body: z
      .object({
        at: instant.optional(),
        /** Time spent with the test open. From start to finish, unless given. */
        seconds: z.int().min(0).max(MAX_TEST_SECONDS).optional(),
        /** Choices not yet sent, saved with the score in one step. A final answer is left as it is. */
        answers: z
          .array(choice.extend({ questionId: z.uuid() }))
          .max(MOCK_PAPER.foundation.questions)
          .default([]),
      })
      .prefault({}),
    reply: attemptResult,
  },
  report: {
    method: 'PUT',
    path: '/practice/questions/:id/report',
    summary: "Report a final question to the curator, and take it out of the student's accuracy",
    access: 'student',
    params: idParams,
    body: z.object({
      reason: z.enum(REPORT_REASONS, 'Choose a reason'),
      detail: storableText('Write the detail as text', LIMITS.reportDetailLength)
        .trim()
        .max(LIMITS.reportDetailLength, `Use at most ${LIMITS.reportDetailLength} characters`)
        .default(''),
    }),
    reply: emptyReply,
  },
} as const satisfies Record<string, Endpoint>;
