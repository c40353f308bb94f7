import { randomUUID } from 'node:crypto';
import type { accountApi } from '@cma/core/api/account.ts';
import type { ValidRequestOf } from '@cma/core/api/endpoint.ts';
import { examDateProblem } from '@cma/core/api/fields.ts';
import type { User } from '@cma/core/api/records.ts';
import { toMinutes } from '@cma/core/calendar/hours.ts';
import type { Context } from '../context.ts';
import { insertStudent } from '../database/repositories/students.ts';
import { refreshBoardEntry } from './leaderboard.ts';
import { seekAdvice } from './plan/advice.ts';
import { catchUp } from './plan/replan.ts';
import { refusal } from './refusal.ts';
import { toStoredWeek, toUser, withStudent } from './student.ts';
import { addSubjects } from './subjects.ts';
import { dayIn } from './time.ts';

type Answers = ValidRequestOf<typeof accountApi.onboard>['body'];

function saveAnswers(context: Context, accountId: string, answers: Answers): Promise<User> {
  const {
    catalogSubjectIds,
    doneChapterIds,
    subjects,
    dailyHours,
    weekHours,
    subjectsPerDay = 1,
    ...profile
  } = answers;
  const now = context.clock().toISOString();
  const today = dayIn(profile.tz, now);

  return context.db.transaction().execute(async (db) => {
    // The insert comes first: a second call waits on it, and then finds the row.
    const student = await insertStudent(db, {
      ...profile,
      id: accountId,
      dailyMinutes: toMinutes(dailyHours),
      weekMinutes: toStoredWeek(weekHours),
      subjectsPerDay,
      sitting: 1,
      taskKey: randomUUID(),
      reminderTime: null,
      showOnBoard: 1,
      latestDay: today,
      seenOn: today,
      proUntil: null,
      lastPurchaseId: null,
      createdAt: now,
    });
    if (!student) throw refusal('already_onboarded', 'Your account is already set up');
    const problem = examDateProblem(profile.examDate, today);
    if (problem) throw refusal('invalid_input', problem, 'examDate');
    const scope = { ...context, db, student, now, today };
    await addSubjects(scope, { catalogSubjectIds, doneChapterIds, subjects }, [student.level]);
    await refreshBoardEntry(scope);
    return toUser(student);
  });
}

/** If the server stops between the two transactions, the first sync builds the plan. */
export async function onboard(context: Context, accountId: string, answers: Answers): Promise<User> {
  const user = await saveAnswers(context, accountId, answers);
  await seekAdvice(context, accountId);
  await withStudent(context, accountId, catchUp);
  return user;
}
