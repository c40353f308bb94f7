import { topicIdOf } from '@cma/bank/topic.ts';
import type { AnswerKey, AttemptResult, AttemptSummary, OpenAttempt } from '@cma/core/api/practice.ts';
import { findAttempt, type AttemptRow } from '../../database/repositories/attempts.ts';
import { findQuestion, listQuestions, type StoredQuestion } from '../../database/repositories/questions.ts';
import type { Db } from '../../database/tables.ts';
import { bank } from '../bank.ts';
import { notFound, refusal } from '../refusal.ts';
import type { StudentScope } from '../student.ts';

/** Passes on a row of the student's, or none. Another student's is refused. */
export function unlessForeign<Row extends { studentId: string }>(row: Row | undefined, studentId: string) {
  if (row && row.studentId !== studentId) throw notFound('test');
  return row;
}

function unlessDiscarded(attempt: AttemptRow): AttemptRow {
  if (attempt.discardedAt !== null) throw refusal('not_found', 'That test was discarded');
  return attempt;
}

export async function ownAttempt(db: Db, studentId: string, id: string): Promise<AttemptRow> {
  const attempt = unlessForeign(await findAttempt(db, id), studentId);
  if (!attempt) throw notFound('test');
  return unlessDiscarded(attempt);
}

export async function ownQuestion(db: Db, studentId: string, id: string) {
  const question = await findQuestion(db, id);
  const attempt = question && (await findAttempt(db, question.attemptId));
  if (!question || attempt?.studentId !== studentId) throw notFound('question');
  return { attempt: unlessDiscarded(attempt), question };
}

/** Finished for good. */
export const isSettled = ({ finishedAt, provisional }: AttemptRow): boolean => finishedAt !== null && !provisional;

/** The one rule for when a choice is locked and its key may be shown. */
export const isFinal = (attempt: AttemptRow, { chosenIndex }: StoredQuestion): boolean =>
  isSettled(attempt) || (attempt.instantAnswers === 1 && chosenIndex !== null);

function keyOf({ correctIndex, explanation, optionNotes, arithmeticChecked, itemId }: StoredQuestion): AnswerKey {
  const item = itemId === null ? undefined : bank.item(itemId);
  const notes = item ? { topicId: topicIdOf(item.id), section: item.section } : null;
  return { correctIndex, explanation, optionNotes, arithmeticChecked, itemId, citation: item?.citation ?? null, notes };
}

export const keyIfFinal = (attempt: AttemptRow, question: StoredQuestion): AnswerKey | null =>
  isFinal(attempt, question) ? keyOf(question) : null;

const asAsked = ({ id, stem, options, chosenIndex, chapterId }: StoredQuestion) => ({
  id,
  stem,
  options,
  chosenIndex,
  chapterId,
});

export const toSummary = (attempt: AttemptRow): AttemptSummary => ({
  id: attempt.id,
  kind: attempt.kind,
  chapterId: attempt.kind === 'chapter' ? attempt.targetId : null,
  subjectId: attempt.kind === 'mock' ? attempt.targetId : null,
  chapterTitle: attempt.chapterTitle,
  level: attempt.level,
  source: attempt.source,
  instantAnswers: attempt.instantAnswers === 1,
  questionCount: attempt.questionCount,
  startedAt: attempt.startedAt,
  endsAt: attempt.endsAt,
  finishedAt: attempt.finishedAt,
  correct: attempt.correct,
  points: attempt.points,
  seconds: attempt.seconds,
});

export async function showResult(db: Db, attempt: AttemptRow): Promise<AttemptResult> {
  const { finishedAt, correct, points, seconds } = attempt;
  if (finishedAt === null || correct === null || points === null || seconds === null) {
    throw new Error('An open attempt has no result');
  }
  const questions = await listQuestions(db, attempt.id);
  return {
    ...toSummary(attempt),
    finishedAt,
    correct,
    points,
    seconds,
    firstOfDay: attempt.firstOfDay === 1,
    questions: questions.map((question) => ({ ...asAsked(question), ...keyOf(question), reported: question.reported })),
  };
}

export async function showAttempt(
  { db, now }: StudentScope,
  attempt: AttemptRow,
): Promise<OpenAttempt | AttemptResult> {
  if (isSettled(attempt)) return showResult(db, attempt);
  const questions = await listQuestions(db, attempt.id);
  return {
    ...toSummary(attempt),
    finishedAt: null,
    serverTime: attempt.endsAt && now,
    questions: questions.map((question) => ({ ...asAsked(question), key: keyIfFinal(attempt, question) })),
  };
}
