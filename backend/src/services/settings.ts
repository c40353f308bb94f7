import type { ValidRequestOf } from '@cma/core/api/endpoint.ts';
import { examDateProblem } from '@cma/core/api/fields.ts';
import type { User } from '@cma/core/api/records.ts';
import type { settingsApi } from '@cma/core/api/settings.ts';
import { daysUntil, laterOf } from '@cma/core/calendar/day.ts';
import { toMinutes } from '@cma/core/calendar/hours.ts';
import { revisionStart } from '@cma/core/plan/revision.ts';
import type { Context } from '../context.ts';
import { insertCutDays } from '../database/repositories/scoreDays.ts';
import { updateStudent } from '../database/repositories/students.ts';
import { flag } from '../database/tables/columns.ts';
import { refreshBoardEntry } from './leaderboard.ts';
import { changeWithAdvice } from './plan/advice.ts';
import { catchUp, replan } from './plan/replan.ts';
import { refusal } from './refusal.ts';
import { recomputeScores } from './scores.ts';
import { toStoredWeek, toUser, type StudentScope } from './student.ts';
import { dayIn } from './time.ts';

type Changes = ValidRequestOf<typeof settingsApi.change>['body'];

const REPLANNING = ['displayName', 'examDate', 'dailyMinutes', 'weekMinutes', 'subjectsPerDay', 'orderMode'] as const;

/** Tells whether it replanned. */
async function applySettings(
  scope: StudentScope,
  { dailyHours, weekHours, showOnBoard, ...plain }: Changes,
): Promise<boolean> {
  const { db, student: before, now } = scope;
  const { tz = before.tz, examDate = before.examDate } = plain;
  scope.today = laterOf(scope.today, dayIn(tz, now));
  // A date that has come close, or passed, is no reason to refuse another change.
  const problem = examDate !== before.examDate && examDateProblem(examDate, scope.today);
  if (problem) throw refusal('invalid_input', problem, 'examDate');

  const cutDays = daysUntil(before.latestDay, scope.today);
  await insertCutDays(db, before.id, cutDays);
  if (cutDays.length > 0) await recomputeScores(scope, before.latestDay);
  const isNewSitting = examDate !== before.examDate && scope.today >= revisionStart(before.examDate);
  // Under the old date, so that what lay after that exam is not missed.
  if (isNewSitting) await catchUp(scope);

  const after = await updateStudent(db, before.id, {
    ...plain,
    latestDay: scope.today,
    ...(tz !== before.tz && { formerTz: before.tz, tzChangedAt: now }),
    ...(dailyHours !== undefined && { dailyMinutes: toMinutes(dailyHours) }),
    ...(weekHours !== undefined && { weekMinutes: toStoredWeek(weekHours) }),
    ...(isNewSitting && { sitting: before.sitting + 1 }),
    ...(showOnBoard !== undefined && { showOnBoard: flag(showOnBoard) }),
  });
  scope.student = after;
  await refreshBoardEntry(scope);

  if (REPLANNING.every((setting) => after[setting] === before[setting])) return false;
  await replan(scope, 'settings');
  return true;
}

export const changeSettings = (context: Context, studentId: string, changes: Changes): Promise<User> =>
  changeWithAdvice(
    context,
    studentId,
    (scope) => applySettings(scope, changes),
    async ({ student }) => toUser(student),
  );
