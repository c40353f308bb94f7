import type { ValidRequestOf } from '@cma/core/api/endpoint.ts';
import type { practiceApi } from '@cma/core/api/practice.ts';
import { shuffleOptions } from '@cma/core/practice/order.ts';
import { findLatestAttempt, insertAttempt, type AttemptRow } from '../../database/repositories/attempts.ts';
import { deleteGeneration } from '../../database/repositories/generations.ts';
import { insertQuestions, type NewQuestion } from '../../database/repositories/questions.ts';
import { noteSeen } from '../../database/repositories/seenItems.ts';
import { flag } from '../../database/tables/columns.ts';
import { spendFreeUse } from '../freeLimits.ts';
import { notFound } from '../refusal.ts';
import type { StudentScope } from '../student.ts';
import { showAttempt } from './attempts.ts';

export type TestOrder = ValidRequestOf<typeof practiceApi.start>['body'];
export type ChapterOrder = Extract<TestOrder, { chapterId: string }>;

interface Test extends Pick<AttemptRow, 'id' | 'kind' | 'targetId' | 'chapterTitle' | 'source' | 'level'> {
  topicId?: string;
  endsAt?: string;
  instantAnswers: boolean;
  questions: NewQuestion[];
}

/** Shuffles each question's options once, and saves the test. Any but a review spends the free attempt and can score. */
export async function saveAttempt(scope: StudentScope, { questions, topicId, endsAt, ...test }: Test) {
  const { db, student, now, today, random } = scope;
  const isScored = test.kind !== 'review';
  if (isScored) await spendFreeUse(scope, 'practice');
  const latest = await findLatestAttempt(db, student.id);
  const latestOnTarget = await findLatestAttempt(db, student.id, test.targetId);
  const attempt: AttemptRow = {
    ...test,
    topicId: topicId ?? null,
    studentId: student.id,
    ordinal: (latest?.ordinal ?? 0) + 1,
    instantAnswers: flag(test.instantAnswers),
    questionCount: questions.length,
    day: today,
    firstOfDay: flag(isScored && latestOnTarget?.day !== today),
    startedAt: now,
    endsAt: endsAt ?? null,
    finishedAt: null,
    finishedOn: null,
    provisional: 0,
    discardedAt: null,
    correct: null,
    points: null,
    seconds: null,
    studySeconds: 0,
  };
  if (!(await insertAttempt(db, attempt))) throw notFound('test');
  await insertQuestions(
    db,
    attempt,
    questions.map((question) => ({ ...question, ...shuffleOptions(question, random) })),
  );
  await noteSeen(
    db,
    student.id,
    questions.flatMap(({ itemId }) => itemId ?? []),
    attempt.ordinal,
  );
  await deleteGeneration(db, attempt.id);
  return showAttempt(scope, attempt);
}
