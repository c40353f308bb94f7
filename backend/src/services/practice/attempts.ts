import type { AnswerKey, AttemptResult, AttemptSummary, OpenAttempt } from '@cma/core/api/practice.ts';
import type { Context } from '../../context.ts';
import { findAttempt, listAttempts, type AttemptRow } from '../../database/repositories/attempts.ts';
import { findQuestion, listQuestions, type StoredQuestion } from '../../database/repositories/questions.ts';
import type { Db } from '../../database/tables.ts';
import { notFound } from '../refusal.ts';

const PAGE_SIZE = 20;

/** Passes on a row of the student's, or none. Another student's is refused. */
export function unlessForeign<Row extends { studentId: string }>(row: Row | undefined, studentId: string) {
  if (row && row.studentId !== studentId) throw notFound('test');
  return row;
}

export async function ownAttempt(db: Db, studentId: string, id: string): Promise<AttemptRow> {
  const attempt = unlessForeign(await findAttempt(db, id), studentId);
  if (!attempt) throw notFound('test');
  return attempt;
}

export async function ownQuestion(db: Db, studentId: string, id: string) {
  const question = await findQuestion(db, id);
  const attempt = question && (await findAttempt(db, question.attemptId));
  if (!question || attempt?.studentId !== studentId) throw notFound('question');
  return { attempt, question };
}

/** The one rule for when a choice is locked and its key may be shown. */
export const isFinal = (attempt: AttemptRow, { chosenIndex }: StoredQuestion): boolean =>
  attempt.finishedAt !== null || (attempt.instantAnswers === 1 && chosenIndex !== null);

const keyOf = ({ correctIndex, explanation, optionNotes, arithmeticChecked }: StoredQuestion): AnswerKey => ({
  correctIndex,
  explanation,
  optionNotes,
  arithmeticChecked,
});

export const keyIfFinal = (attempt: AttemptRow, question: StoredQuestion): AnswerKey | null =>
  isFinal(attempt, question) ? keyOf(question) : null;

const asAsked = ({ id, stem, options, chosenIndex }: StoredQuestion) => ({ id, stem, options, chosenIndex });

const toSummary = (attempt: AttemptRow): AttemptSummary => ({
  id: attempt.id,
  chapterId: attempt.chapterId,
  chapterTitle: attempt.chapterTitle,
  level: attempt.level,
  source: attempt.source,
  instantAnswers: attempt.instantAnswers === 1,
  questionCount: attempt.questionCount,
  startedAt: attempt.startedAt,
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

export async function showAttempt(db: Db, attempt: AttemptRow): Promise<OpenAttempt | AttemptResult> {
  if (attempt.finishedAt !== null) return showResult(db, attempt);
  const questions = await listQuestions(db, attempt.id);
  return {
    ...toSummary(attempt),
    finishedAt: null,
    questions: questions.map((question) => ({ ...asAsked(question), key: keyIfFinal(attempt, question) })),
  };
}

export const readAttempt = async ({ db }: Context, studentId: string, id: string) =>
  showAttempt(db, await ownAttempt(db, studentId, id));

export async function pageOfAttempts({ db }: Context, studentId: string, before?: string) {
  const from = before === undefined ? undefined : await ownAttempt(db, studentId, before);
  const rows = await listAttempts(db, studentId, PAGE_SIZE + 1, from?.ordinal);
  const attempts = rows.slice(0, PAGE_SIZE).map(toSummary);
  return { attempts, next: rows.length > PAGE_SIZE ? (attempts.at(-1)?.id ?? null) : null };
}
