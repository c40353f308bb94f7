import { listQuestions } from '../../src/database/repositories/questions.ts';
import type { TestServer } from './server.ts';

/** The `answers` for a finish, with the first `right` of them right and the rest wrong. It peeks at the stored keys. */
export async function answersScoring({ context }: TestServer, attemptId: string, right: number) {
  const questions = await listQuestions(context.db, attemptId);
  return questions.map(({ id, correctIndex }, index) => ({
    questionId: id,
    chosenIndex: index < right ? correctIndex : (correctIndex + 1) % 4,
  }));
}
