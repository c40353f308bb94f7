import { pose } from '@cma/bank/pose.ts';
import { groupBy } from '@cma/core/groupBy.ts';
import { REVIEW_LENGTH } from '@cma/core/practice/question.ts';
import { lastCall, scheduleOf } from '@cma/core/practice/review.ts';
import { isRight } from '@cma/core/practice/scoring.ts';
import { listAnswersTo } from '../../database/repositories/answers.ts';
import { findQuestions, type NewQuestion } from '../../database/repositories/questions.ts';
import { countDue, listDueQuestionIds, replaceReviews, type DueRule } from '../../database/repositories/reviews.ts';
import { bank } from '../bank.ts';
import { refusal } from '../refusal.ts';
import type { StudentScope } from '../student.ts';
import { saveAttempt } from './newAttempt.ts';
import { requireLoaded } from './unloaded.ts';

const dueRule = ({ student, today }: StudentScope): DueRule => ({
  studentId: student.id,
  today,
  lastCall: lastCall(today, student.examDate),
});

export const countReviewsDue = (scope: StudentScope) => countDue(scope.db, dueRule(scope));

/** Works out these items' schedule afresh from every stored answer, so late and repeated calls give the same one. */
export async function reschedule({ db, student }: StudentScope, questions: { reviewKey: string }[]): Promise<void> {
  const keys = [...new Set(questions.map(({ reviewKey }) => reviewKey))];
  const asked = await listAnswersTo(db, student.id, keys);
  const rows = [...groupBy(asked, ({ reviewKey }) => reviewKey)].flatMap(([reviewKey, own]) => {
    const recalls = own.flatMap((answer) =>
      answer.finishedOn ? [{ ...answer, day: answer.finishedOn, right: isRight(answer) }] : [],
    );
    const [schedule, latest] = [scheduleOf(recalls), recalls.at(-1)];
    if (!schedule || !latest || own.some(({ reportedAt }) => reportedAt !== null)) return [];
    return [{ ...schedule, studentId: student.id, reviewKey, questionId: latest.id, chapterId: latest.chapterId }];
  });
  await replaceReviews(db, student.id, keys, rows);
}

/** An item of the bank comes in its present wording, and a calculation with new figures. */
async function askAgain({ random }: StudentScope, last: NewQuestion): Promise<NewQuestion> {
  const item = last.itemId === null ? undefined : bank.item(last.itemId);
  return item ? { ...last, ...(await pose(item, random, new Set([last.stem]))) } : last;
}

export async function startReview(scope: StudentScope, id: string) {
  const { db, student } = scope;
  const dueIds = await listDueQuestionIds(db, dueRule(scope), REVIEW_LENGTH);
  if (dueIds.length === 0)
    throw refusal('nothing_due', 'No mistakes are due for review. Each comes back the day after you make it');
  const due = (await findQuestions(db, dueIds)).sort((a, b) => dueIds.indexOf(a.id) - dueIds.indexOf(b.id));
  requireLoaded(due.flatMap(({ itemId }) => bank.item(itemId ?? '') ?? []));
  return saveAttempt(scope, {
    id,
    kind: 'review',
    targetId: '',
    chapterTitle: 'Review of mistakes',
    source: due.every(({ itemId }) => itemId !== null) ? 'builtIn' : 'model',
    level: student.level,
    instantAnswers: true,
    questions: await Promise.all(due.map((last) => askAgain(scope, last))),
  });
}
