import type { ValidRequestOf } from '@cma/core/api/endpoint.ts';
import { examDateProblem } from '@cma/core/api/fields.ts';
import type { User } from '@cma/core/api/records.ts';
import type { settingsApi } from '@cma/core/api/settings.ts';
import type { Context } from '../context.ts';
import { updateStudent } from '../database/repositories/students.ts';
import { setDayMinutesAfter } from '../database/repositories/tasks.ts';
import { flag } from '../database/tables.ts';
import { refreshBoardEntry } from './leaderboard.ts';
import { changeWithAdvice } from './plan/advice.ts';
import { replan } from './plan/replan.ts';
import { refusal } from './refusal.ts';
import { toUser, type StudentScope } from './student.ts';
import { dayIn, laterOf, toMinutes } from './time.ts';

type Changes = ValidRequestOf<typeof settingsApi.change>['body'];

const REPLANNING = ['displayName', 'examDate', 'dailyMinutes', 'orderMode'] as const;

/** Tells whether it replanned. */
async function applySettings(scope: StudentScope, { dailyHours, showOnBoard, ...plain }: Changes): Promise<boolean> {
  const { db, student: before, now } = scope;
  const { tz = before.tz, examDate = before.examDate } = plain;
  scope.today = laterOf(scope.today, dayIn(tz, now));
  // A date that has come close, or passed, is no reason to refuse another change.
  const problem = examDate !== before.examDate && examDateProblem(examDate, scope.today);
  if (problem) throw refusal('invalid_input', problem, 'examDate');

  const after = await updateStudent(db, before.id, {
    ...plain,
    latestDay: scope.today,
    ...(tz !== before.tz && { formerTz: before.tz, tzChangedAt: now }),
    ...(dailyHours !== undefined && { dailyMinutes: toMinutes(dailyHours) }),
    ...(showOnBoard !== undefined && { showOnBoard: flag(showOnBoard) }),
  });
  scope.student = after;
  await refreshBoardEntry(scope);

  if (REPLANNING.every((setting) => after[setting] === before[setting])) return false;
  await replan(scope, 'settings');
  if (after.dailyMinutes !== before.dailyMinutes)
    await setDayMinutesAfter(db, after.id, scope.today, after.dailyMinutes);
  return true;
}

export const changeSettings = (context: Context, studentId: string, changes: Changes): Promise<User> =>
  changeWithAdvice(
    context,
    studentId,
    (scope) => applySettings(scope, changes),
    async ({ student }) => toUser(student),
  );
