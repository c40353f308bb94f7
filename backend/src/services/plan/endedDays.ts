import { addDays } from '@cma/core/calendar/day.ts';
import { groupBy } from '@cma/core/groupBy.ts';
import { revisionStart } from '@cma/core/plan/revision.ts';
import { putPlan, type PlanRow } from '../../database/repositories/plans.ts';
import { listCutDays } from '../../database/repositories/scoreDays.ts';
import { listSessions } from '../../database/repositories/studySessions.ts';
import { listPendingTasks, markTasks } from '../../database/repositories/tasks.ts';
import type { StudentScope } from '../student.ts';
import { markWhenOverdue, recount } from './recount.ts';

/**
 * Closes the days that have ended since the last check: timed tasks count for their timed part, and the other pending
 * ones are missed. Tells whether any was missed, and whether the plan must be made again.
 */
export async function closeEndedDays(scope: StudentScope, plan: PlanRow | undefined) {
  const { db, student, today, now } = scope;
  if (!plan || plan.checkedOn >= today) return { missed: false, stale: false };
  const timed = (await listSessions(db, student.id, addDays(plan.checkedOn, -1))).flatMap(
    ({ work }) => work?.chapterId ?? [],
  );
  const partDone = await recount(scope, [...new Set(timed)]);

  const cutDays = await listCutDays(db, student.id, plan.checkedOn);
  const overdue = (await listPendingTasks(db, student.id)).filter(({ date }) => date < today);
  const byMark = groupBy(overdue, (task) =>
    cutDays.includes(task.date) ? 'superseded' : markWhenOverdue(scope, task),
  );
  for (const [mark, tasks] of byMark) await markTasks(db, tasks, mark, now);
  await putPlan(db, { ...plan, checkedOn: today });

  const lastWeek = revisionStart(student.examDate);
  const hasNewRoom = plan.shortfallMinutes > 0 && plan.checkedOn < lastWeek && lastWeek <= today;
  return {
    missed: byMark.has('missed'),
    stale: partDone || hasNewRoom || overdue.some(({ origin }) => origin !== 'offer'),
  };
}
