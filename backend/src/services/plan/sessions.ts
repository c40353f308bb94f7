import type { ValidRequestOf } from '@cma/core/api/endpoint.ts';
import { planApi } from '@cma/core/api/plan.ts';
import { addDays, earlierOf } from '@cma/core/calendar/day.ts';
import { insertSession, listSessions } from '../../database/repositories/studySessions.ts';
import { dayAt, type StudentScope } from '../student.ts';
import { later, toInstant } from '../time.ts';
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
  // Overlapping minutes count once, so this session can take some from another chapter's.
  const others = await listSessions(db, student.id, addDays(dayAt(scope, startedAt), -1));
  const touched = others.filter(
    (other) => other.startedAt >= startedAt && other.startedAt < later(startedAt, minutes * 60_000),
  );
  if (await recount(scope, [...new Set(touched.flatMap(({ work }) => work?.chapterId ?? []))])) await replan(scope);
}
