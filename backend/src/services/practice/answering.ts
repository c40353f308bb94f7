import type { ValidRequestOf } from '@cma/core/api/endpoint.ts';
import type { AnswerKey, AttemptResult, practiceApi } from '@cma/core/api/practice.ts';
import { findAttempt, updateAttempt, type AttemptRow } from '../../database/repositories/attempts.ts';
import { listQuestions, putReport, saveChoice, type StoredQuestion } from '../../database/repositories/questions.ts';
import { notFound, refusal } from '../refusal.ts';
import type { StudentScope } from '../student.ts';
import { heldBetween } from '../time.ts';
import {
  isFinal,
  isSettled,
  keyIfFinal,
  ownAttempt,
  ownQuestion,
  showAttempt,
  showResult,
  unlessForeign,
} from './attempts.ts';
import { recomputeFrom, scoreAttempt } from './scoring.ts';

type RequestTo<Name extends keyof typeof practiceApi> = ValidRequestOf<(typeof practiceApi)[Name]>;
type Choice = RequestTo<'answer'>['body'];

/** The latest choice wins, whichever arrives first. Gives the question as it then stands, or null if it is too late to change. */
async function takeChoice({ db, now }: StudentScope, attempt: AttemptRow, question: StoredQuestion, choice: Choice) {
  const { chosenIndex } = choice;
  const chosenAt = heldBetween(choice.at ?? now, attempt.startedAt, now);
  if (isFinal(attempt, question) || chosenAt > (attempt.endsAt ?? now)) {
    return chosenIndex === question.chosenIndex ? question : null;
  }
  if (question.chosenAt !== null && chosenAt < question.chosenAt) return question;
  if (chosenAt !== question.chosenAt || chosenIndex !== question.chosenIndex) {
    await saveChoice(db, question.id, { chosenIndex, chosenAt });
  }
  return { ...question, chosenIndex, chosenAt };
}

export async function answerQuestion(
  scope: StudentScope,
  { params, body }: RequestTo<'answer'>,
): Promise<AnswerKey | null> {
  const { attempt, question } = await ownQuestion(scope.db, scope.student.id, params.questionId);
  if (attempt.id !== params.id) throw notFound('question');
  const answered = await takeChoice(scope, attempt, question, body);
  if (!answered) throw refusal('answer_final', 'This answer is final and cannot be changed');
  if (attempt.provisional) await scoreAttempt(scope, attempt, { at: scope.now, provisional: true });
  return keyIfFinal(attempt, answered);
}

export async function finishAttempt(
  scope: StudentScope,
  { params, body }: RequestTo<'finish'>,
): Promise<AttemptResult> {
  const { db, student, now } = scope;
  const attempt = await ownAttempt(db, student.id, params.id);
  if (isSettled(attempt)) return showResult(db, attempt);

  const questions = await listQuestions(db, attempt.id);
  for (const { questionId, chosenIndex, at = body.at } of body.answers) {
    const question = questions.find(({ id }) => id === questionId);
    if (!question) throw notFound('question');
    Object.assign(question, await takeChoice(scope, attempt, question, { chosenIndex, at }));
  }
  return showResult(db, await scoreAttempt(scope, attempt, { at: body.at ?? now, seconds: body.seconds }));
}

/** Reading a mock whose time has run out shows its keys, and so settles it. */
export async function readAttempt(scope: StudentScope, id: string) {
  const { db, student, now } = scope;
  const attempt = await ownAttempt(db, student.id, id);
  const isOverdue = !isSettled(attempt) && attempt.endsAt !== null && attempt.endsAt <= now;
  return showAttempt(scope, isOverdue ? await scoreAttempt(scope, attempt, { at: now }) : attempt);
}

/** The row stays, so that the day's claim to points stays spent. A finished test is left as it is. */
export async function discardAttempt({ db, student, now }: StudentScope, id: string): Promise<void> {
  const attempt = unlessForeign(await findAttempt(db, id), student.id);
  if (!attempt) throw notFound('test');
  if (attempt.finishedAt === null && attempt.discardedAt === null) await updateAttempt(db, id, { discardedAt: now });
}

/** Only a final question can be reported. The attempt's score and points stay. */
export async function reportQuestion(scope: StudentScope, { params, body }: RequestTo<'report'>): Promise<void> {
  const { attempt, question } = await ownQuestion(scope.db, scope.student.id, params.id);
  if (!isFinal(attempt, question))
    throw refusal('answer_not_final', 'You can report a question once you see its answer');
  await putReport(scope.db, { ...body, questionId: question.id, reportedAt: scope.now });
  await recomputeFrom(scope, [question]);
}
