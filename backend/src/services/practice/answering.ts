import type { ValidRequestOf } from '@cma/core/api/endpoint.ts';
import type { AnswerKey, AttemptResult, practiceApi } from '@cma/core/api/practice.ts';
import { isRight, practicePoints } from '@cma/core/practice/scoring.ts';
import { updateAttempt, type AttemptRow } from '../../database/repositories/attempts.ts';
import { updateChapter } from '../../database/repositories/chapters.ts';
import { listQuestions, putReport, saveChoice, tallyChapter } from '../../database/repositories/questions.ts';
import { tickPracticeTask } from '../plan/completions.ts';
import { notFound, refusal } from '../refusal.ts';
import { recomputeScores } from '../scores.ts';
import type { StudentScope } from '../student.ts';
import { DAY_MS, heldBetween } from '../time.ts';
import { isFinal, keyIfFinal, ownAttempt, ownQuestion, showResult } from './attempts.ts';

type RequestTo<Name extends keyof typeof practiceApi> = ValidRequestOf<(typeof practiceApi)[Name]>;

async function recomputeAccuracy({ db, student }: StudentScope, chapterId: string): Promise<void> {
  await updateChapter(db, chapterId, await tallyChapter(db, student.id, chapterId));
}

export async function answerQuestion(
  { db, student }: StudentScope,
  { params, body: { chosenIndex } }: RequestTo<'answer'>,
): Promise<AnswerKey | null> {
  const { attempt, question } = await ownQuestion(db, student.id, params.questionId);
  if (attempt.id !== params.id) throw notFound('question');
  if (chosenIndex !== question.chosenIndex) {
    if (isFinal(attempt, question)) throw refusal('answer_final', 'This answer is final and cannot be changed');
    await saveChoice(db, question.id, chosenIndex);
  }
  return keyIfFinal(attempt, { ...question, chosenIndex });
}

/** Saves the choices that came with a finish, and gives the questions as they then stand. */
async function saveLastChoices({ db }: StudentScope, attempt: AttemptRow, { answers }: RequestTo<'finish'>['body']) {
  const questions = await listQuestions(db, attempt.id);
  for (const { questionId, chosenIndex } of answers) {
    const question = questions.find(({ id }) => id === questionId);
    if (!question) throw notFound('question');
    if (isFinal(attempt, question) || question.chosenIndex === chosenIndex) continue;
    question.chosenIndex = chosenIndex;
    await saveChoice(db, questionId, chosenIndex);
  }
  return questions;
}

export async function finishAttempt(
  scope: StudentScope,
  { params, body }: RequestTo<'finish'>,
): Promise<AttemptResult> {
  const { db, student, now } = scope;
  const attempt = await ownAttempt(db, student.id, params.id);
  if (attempt.finishedAt !== null) return showResult(db, attempt);

  const correct = (await saveLastChoices(scope, attempt, body)).filter(isRight).length;
  const finishedAt = heldBetween(body.at ?? now, attempt.startedAt, now);
  const elapsedMs = Math.min(Date.parse(finishedAt) - Date.parse(attempt.startedAt), DAY_MS);
  const finished = await updateAttempt(db, attempt.id, {
    finishedAt,
    correct,
    points: attempt.firstOfDay ? practicePoints(correct, attempt.questionCount) : 0,
    seconds: body.seconds ?? Math.round(elapsedMs / 1000),
  });
  await recomputeAccuracy(scope, attempt.chapterId);
  await tickPracticeTask(scope, attempt, finishedAt);
  await recomputeScores(scope, attempt.day);
  return showResult(db, finished);
}

/** Only a final question can be reported. The attempt's score and points stay. */
export async function reportQuestion(scope: StudentScope, { params, body }: RequestTo<'report'>): Promise<void> {
  const { attempt, question } = await ownQuestion(scope.db, scope.student.id, params.id);
  if (!isFinal(attempt, question))
    throw refusal('answer_not_final', 'You can report a question once you see its answer');
  await putReport(scope.db, { ...body, questionId: question.id, reportedAt: scope.now });
  await recomputeAccuracy(scope, attempt.chapterId);
}
