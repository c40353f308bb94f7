import type { timedSession } from '@cma/core/api/plan.ts';
import { workKey } from '@cma/core/progress/studyDays.ts';
import type { z } from 'zod';
import { insertSession } from '../../database/repositories/studySessions.ts';
import { findTasks } from '../../database/repositories/tasks.ts';
import { dayAt, type StudentScope } from '../student.ts';
import { earlierOf, toInstant } from '../time.ts';

/** A session adds to the hours studied. Only a tick scores or shortens the plan. */
export async function logSession(scope: StudentScope, session: z.output<typeof timedSession>): Promise<void> {
  const { db, student, now } = scope;
  const [task] = await findTasks(db, student.id, session.taskId === null ? [] : [session.taskId]);
  const startedAt = earlierOf(toInstant(session.startedAt), now);
  await insertSession(db, {
    ...session,
    studentId: student.id,
    taskId: task?.id ?? null,
    workKey: task ? workKey(task) : null,
    startedAt,
    day: dayAt(scope, startedAt),
  });
}
