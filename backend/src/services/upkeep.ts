import { setImmediate as letRequestsRun } from 'node:timers/promises';
import { addDays, daysBetween, laterOf } from '@cma/core/calendar/day.ts';
import type { Context } from '../context.ts';
import { deleteEndedTokens, deleteFreeUsesBefore } from '../database/repositories/expired.ts';
import { deleteEndedCounts } from '../database/repositories/rateCounts.ts';
import { deleteExpiredCodes } from '../database/repositories/signIn.ts';
import { listActiveStudents } from '../database/repositories/students.ts';
import { deleteSupersededTasks } from '../database/repositories/tasks.ts';
import { catchUp } from './plan/replan.ts';
import { SUPERSEDED_KEPT } from './plan/taskRows.ts';
import { isRefusal } from './refusal.ts';
import { withStudent } from './student.ts';
import { DAY_MS, dayIn, later } from './time.ts';

/** A student who has been away longer is caught up when they return. */
const ACTIVE_DAYS = 14;
const FREE_USES_KEPT_DAYS = 7;
const STUDENTS_AT_ONCE = 200;
const TASKS_AT_ONCE = 2000;

/** Runs the missed-day check for each active student who has a pending task from before their own today. */
export async function catchUpActiveStudents(context: Context): Promise<void> {
  const { db, clock, log, shutdown } = context;
  // No zone is more than a day behind UTC.
  const seenSince = addDays(dayIn('UTC', clock().toISOString()), -1 - ACTIVE_DAYS);
  let afterId: string | undefined = '';
  while (afterId !== undefined) {
    const page = await listActiveStudents(db, seenSince, afterId, STUDENTS_AT_ONCE);
    for (const { id, tz, latestDay, seenOn, firstPending } of page) {
      if (shutdown.aborted) return;
      try {
        const today = laterOf(latestDay, dayIn(tz, clock().toISOString()));
        const isDue = firstPending !== null && firstPending < today && daysBetween(seenOn, today) <= ACTIVE_DAYS;
        if (isDue) await withStudent(context, id, catchUp);
      } catch (err) {
        // Another instance may have purged the student since this page was read.
        const isPurged = isRefusal(err) && err.code === 'onboarding_needed';
        if (!isPurged) log.error({ err, studentId: id }, 'The missed-day check failed for a student');
      }
      await letRequestsRun();
    }
    afterId = page.at(-1)?.id;
  }
}

export async function pruneExpired({ db, clock, shutdown }: Context): Promise<void> {
  const now = clock().toISOString();
  await deleteEndedTokens(db, now);
  await deleteEndedCounts(db, now);
  await deleteExpiredCodes(db, now);
  await deleteFreeUsesBefore(db, addDays(dayIn('UTC', now), -FREE_USES_KEPT_DAYS));
  const before = later(now, -SUPERSEDED_KEPT.days * DAY_MS);
  while (!shutdown.aborted && (await deleteSupersededTasks(db, before, TASKS_AT_ONCE)) > 0) await letRequestsRun();
}
