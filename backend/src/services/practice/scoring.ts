import { earlierOf, laterOf } from '@cma/core/calendar/day.ts';
import { isRight, practicePoints } from '@cma/core/practice/scoring.ts';
import { listOverdueMocks, updateAttempt, type AttemptRow } from '../../database/repositories/attempts.ts';
import { listQuestions, type StoredQuestion } from '../../database/repositories/questions.ts';
import { flag, type Instant } from '../../database/tables/columns.ts';
import { refreshAccuracy } from '../chapters.ts';
import { tickPracticeTask } from '../plan/ticks.ts';
import { recomputeScores } from '../scores.ts';
import { dayAt, type StudentScope } from '../student.ts';
import { DAY_MS, heldBetween } from '../time.ts';
import { reschedule } from './review.ts';

/** Brings up to date all that rests on these questions' answers: their chapters' accuracy and their review. */
export async function recomputeFrom(scope: StudentScope, questions: StoredQuestion[]): Promise<void> {
  await refreshAccuracy(scope, [...new Set(questions.map(({ chapterId }) => chapterId))]);
  await reschedule(scope, questions);
}

/** A test left open on a desk is not study. */
const MOST_SECONDS_A_QUESTION = 600;

interface Ending {
  at: Instant;
  /** Time with the test open. A mock's clock never stops, so it takes the time since its start. */
  seconds?: number;
  provisional?: boolean;
}

/** Scores the attempt on its stored answers. */
export async function scoreAttempt(scope: StudentScope, attempt: AttemptRow, ending: Ending): Promise<AttemptRow> {
  const { db, now } = scope;
  const questions = await listQuestions(db, attempt.id);
  const correct = questions.filter(isRight).length;
  const finishedAt = heldBetween(ending.at, attempt.startedAt, earlierOf(now, attempt.endsAt ?? now));
  const secondsTo = (end: Instant) =>
    Math.round(Math.min(Date.parse(end) - Date.parse(attempt.startedAt), DAY_MS) / 1000);
  const elapsed = secondsTo(finishedAt);
  const lastAnswerAt = questions.flatMap(({ chosenAt }) => chosenAt ?? []).reduce(laterOf, attempt.startedAt);
  const seconds = attempt.kind === 'mock' ? elapsed : (ending.seconds ?? elapsed);
  const finished = await updateAttempt(db, attempt.id, {
    finishedAt,
    finishedOn: dayAt(scope, finishedAt),
    provisional: flag(ending.provisional ?? false),
    correct,
    points: attempt.firstOfDay ? practicePoints(correct, attempt.questionCount) : 0,
    seconds,
    studySeconds: Math.min(
      seconds,
      ending.seconds ?? secondsTo(lastAnswerAt),
      attempt.questionCount * MOST_SECONDS_A_QUESTION,
    ),
  });
  await recomputeFrom(scope, questions);
  if (attempt.kind === 'chapter') await tickPracticeTask(scope, attempt, finishedAt);
  await recomputeScores(scope, attempt.day);
  return finished;
}

/** Scores each mock whose time has run out. Answers given in time on a phone that is still offline can yet be added. */
export async function closeOverdueMocks(scope: StudentScope): Promise<void> {
  for (const mock of await listOverdueMocks(scope.db, scope.student.id, scope.now)) {
    await scoreAttempt(scope, mock, { at: scope.now, provisional: true });
  }
}
