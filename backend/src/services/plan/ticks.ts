import type { ReplyOf } from '@cma/core/api/endpoint.ts';
import type { Completion, planApi } from '@cma/core/api/plan.ts';
import { earlierOf, type Day } from '@cma/core/calendar/day.ts';
import { beats } from '@cma/core/plan/ticks.ts';
import type { AttemptRow } from '../../database/repositories/attempts.ts';
import { listPracticeTasks, updateTask, type TaskRow } from '../../database/repositories/tasks.ts';
import type { Instant } from '../../database/tables/columns.ts';
import { dayAt, type StudentScope } from '../student.ts';
import { startOfDay, toInstant } from '../time.ts';
import { recount } from './recount.ts';
import { catchUp, replan } from './replan.ts';
import { recallTasks } from './taskRows.ts';

type Outcomes = ReplyOf<typeof planApi.complete>['outcomes'];

/** When a tick on a task of this date can have happened, and the student's day that it counts for. */
function place(scope: StudentScope, claimedAt: Instant, date: Day): { at: Instant; day: Day } {
  const day = dayAt(scope, claimedAt);
  if (day >= date) return { at: earlierOf(claimedAt, scope.now), day };
  return { at: earlierOf(startOfDay(scope.student.tz, date), scope.now), day: date };
}

type Standing = Pick<TaskRow, 'tickedMinutes' | 'tickedAt' | 'tickedOn' | 'claimedAt' | 'asCounted'>;

/** The task's new standing tick, or why it has none. */
function standingAfter(scope: StudentScope, task: TaskRow, completion: Completion): Standing | 'repeat' | 'outdated' {
  const claimedAt = toInstant(completion.at);
  const { at, day } = place(scope, claimedAt, task.date);
  const minutes = completion.done ? Math.min(completion.minutes ?? task.minutes, task.minutes) : null;
  if (task.tickedAt !== null && task.claimedAt !== null) {
    const standing = { minutes: task.tickedMinutes, at: task.tickedAt, claimedAt: task.claimedAt };
    if (minutes === standing.minutes && claimedAt === standing.claimedAt) return 'repeat';
    if (!beats({ minutes, at, claimedAt }, standing)) return 'outdated';
  }
  return { tickedMinutes: minutes, tickedAt: at, tickedOn: day, claimedAt, asCounted: 0 };
}

export async function applyTicks(scope: StudentScope, completions: Completion[]): Promise<Outcomes> {
  const tasks = await recallTasks(scope, completions);
  const changed = new Map<TaskRow, Standing>();

  function take(completion: Completion): Outcomes[number]['outcome'] {
    const task = tasks.find(({ id }) => id === completion.taskId);
    if (!task) return 'unknown';
    if (task.date > scope.today) return 'future';
    const standing = standingAfter(scope, task, completion);
    if (standing === 'outdated') return standing;
    if (standing !== 'repeat') changed.set(Object.assign(task, standing), standing);
    return 'applied';
  }
  const outcomes = completions.map((completion) => ({ taskId: completion.taskId, outcome: take(completion) }));

  for (const [{ id }, standing] of changed) await updateTask(scope.db, id, standing);
  const ticked = [...changed.keys()];
  const holdToday = ticked.some(
    ({ date, doneAt, tickedMinutes }) => date === scope.today && doneAt !== null && tickedMinutes === null,
  );
  if (await recount(scope, [...new Set(ticked.map(({ chapterId }) => chapterId))], ticked))
    await replan(scope, undefined, { holdToday });
  return outcomes;
}

/** Ticks the chapter's practice task of the day on which a test was finished, if that day has one. */
export async function tickPracticeTask(scope: StudentScope, attempt: AttemptRow, finishedAt: Instant): Promise<void> {
  const day = dayAt(scope, finishedAt);
  // A test that ran past midnight belongs to the task that the missed-day check brings forward.
  if (day === scope.today) await catchUp(scope);
  const tasks = await listPracticeTasks(scope.db, scope.student.id, attempt.targetId, day);
  if (tasks.some(({ status }) => status === 'done')) return;
  const task =
    tasks.find(({ mark }) => mark !== 'superseded') ??
    tasks.find(({ markedAt }) => markedAt !== null && markedAt >= attempt.startedAt);
  if (task) await applyTicks(scope, [{ taskId: task.id, done: true, at: finishedAt }]);
}
