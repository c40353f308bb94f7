import { z } from 'zod';
import { LIMITS } from '../limits.ts';
import { TEST_LENGTHS } from '../practice/question.ts';
import { emptyReply, idParams, type Endpoint } from './endpoint.ts';
import { instant, level, storableText } from './fields.ts';
import { chapterRecord } from './records.ts';

const testLength = z.literal(TEST_LENGTHS, 'Choose 5, 10 or 20 questions');
/** Null is a blank. */
const chosenIndex = z.int().min(0).max(3).nullable();

const questionSource = z.enum(['model', 'builtIn']);
export type QuestionSource = z.infer<typeof questionSource>;

/** What stays on the server until a question is final. */
export const answerKey = z.object({
  correctIndex: z.int(),
  explanation: z.string(),
  optionNotes: z.array(z.string()),
  arithmeticChecked: z.boolean(),
});
export type AnswerKey = z.infer<typeof answerKey>;

const askedQuestion = z.object({ id: z.string(), stem: z.string(), options: z.array(z.string()), chosenIndex });

const attemptSummary = z.object({
  id: z.string(),
  chapterId: z.string(),
  chapterTitle: z.string(),
  level,
  source: questionSource,
  /** "Show answers as I go": each choice is final at once. */
  instantAnswers: z.boolean(),
  questionCount: z.int(),
  startedAt: instant,
  /** Null while the attempt is open, as are `correct`, `points` and `seconds`. */
  finishedAt: instant.nullable(),
  correct: z.int().nullable(),
  points: z.int().nullable(),
  seconds: z.int().nullable(),
});
export type AttemptSummary = z.infer<typeof attemptSummary>;

export const openAttempt = attemptSummary.extend({
  finishedAt: z.null(),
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
    summary: 'Create a test. The same id gives the same test',
    access: 'student',
    status: 201,
    body: z.object({
      id: z.uuid(),
      chapterId: z.uuid(),
      questionCount: testLength,
      /** The model where one is connected, unless given. */
      source: questionSource.optional(),
      instantAnswers: z.boolean().default(false),
    }),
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
  answer: {
    method: 'PUT',
    path: '/practice/attempts/:id/answers/:questionId',
    summary: 'Save a choice. The key comes back only when the choice is final',
    access: 'student',
    params: idParams.extend({ questionId: z.uuid() }),
    body: z.object({ chosenIndex }),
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
          .array(z.object({ questionId: z.uuid(), chosenIndex }))
          .max(20)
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
      detail: storableText('Write the detail as text')
        .trim()
        .max(LIMITS.reportDetailLength, `Use at most ${LIMITS.reportDetailLength} characters`)
        .default(''),
    }),
    reply: emptyReply,
  },
} as const satisfies Record<string, Endpoint>;
