import type { ValidRequestOf } from '@cma/core/api/endpoint.ts';
import { planApi } from '@cma/core/api/plan.ts';
import { earlierOf } from '@cma/core/calendar/day.ts';
import { insertSession } from '../../database/repositories/studySessions.ts';
import { dayAt, type StudentScope } from '../student.ts';
import { toInstant } from '../time.ts';
import { recount } from './recount.ts';
import { replan } from './replan.ts';
import { recallTasks } from './taskRows.ts';

/** A session adds to the hours studied. It scores only once its task is ticked, or its day has ended. */
export async function logSession(
  scope: StudentScope,
  session: ValidRequestOf<typeof planApi.logSession>['body'],
): Promise<void> {
  const { db, student, now } = scope;
  const { id, taskId, minutes } = session;
  const [task] = await recallTasks(scope, taskId === null ? [] : [{ ...session, taskId }]);
  const startedAt = earlierOf(toInstant(session.startedAt), now);
  await insertSession(db, {
    id,
    minutes,
    studentId: student.id,
    taskId: task?.id ?? null,
    startedAt,
    day: dayAt(scope, startedAt),
  });
  if (task && (await recount(scope, [task.chapterId]))) await replan(scope);
}
