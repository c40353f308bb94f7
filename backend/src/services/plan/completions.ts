import type { ReplyOf } from '@cma/core/api/endpoint.ts';
import type { Completion, planApi } from '@cma/core/api/plan.ts';
import type { Day } from '@cma/core/calendar/day.ts';
import { beats, countDay } from '@cma/core/plan/ticks.ts';
import type { AttemptRow } from '../../database/repositories/attempts.ts';
import { findPlan } from '../../database/repositories/plans.ts';
import {
  findTasks,
  lastMissedAt,
  listClosedTasks,
  listPracticeTasks,
  updateTask,
  type TaskRow,
} from '../../database/repositories/tasks.ts';
import type { Instant } from '../../database/tables.ts';
import { refreshChapters } from '../chapters.ts';
import { recomputeScores } from '../scores.ts';
import { dayAt, type StudentScope } from '../student.ts';
import { earlierOf, startOfDay, toInstant } from '../time.ts';
import { catchUp, markMissed, replan } from './replan.ts';

type Outcomes = ReplyOf<typeof planApi.complete>['outcomes'];

/** When a write on a task of this date can have happened, and the student's day that it counts for. */
function place(scope: StudentScope, claimedAt: Instant, date: Day): { at: Instant; day: Day } {
  const day = dayAt(scope, claimedAt);
  if (day >= date) return { at: earlierOf(claimedAt, scope.now), day };
  return { at: earlierOf(startOfDay(scope.student.tz, date), scope.now), day: date };
}

/** What a completion changes in its task: nothing for a repeat, and null when a later write stands. */
function changesFor(scope: StudentScope, task: TaskRow, { done, at: given }: Completion): Partial<TaskRow> | null {
  const claimedAt = toInstant(given);
  const { at, day } = place(scope, claimedAt, task.date);
  if (task.writtenAt !== null && task.claimedAt !== null) {
    const standing = { done: task.doneAt !== null, at: task.writtenAt, claimedAt: task.claimedAt };
    if (done === standing.done && claimedAt === standing.claimedAt) return {};
    if (!beats({ done, at, claimedAt }, standing)) return null;
  }
  const state: Partial<TaskRow> = done
    ? { status: 'done', doneAt: at, doneOn: day }
    : { status: task.mark ?? 'pending', doneAt: null, doneOn: null, countedMinutes: 0 };
  return { ...state, writtenAt: at, claimedAt };
}

/** Shares out the minutes of these dates again, and gives the tasks whose share changed. */
async function recount({ db, student }: StudentScope, dates: Day[]): Promise<TaskRow[]> {
  const closed = await listClosedTasks(db, student.id, dates);
  const changed: TaskRow[] = [];
  for (const day of dates) {
    for (const { task, ...count } of countDay(closed.filter(({ date }) => date === day))) {
      const shareChanged = count.countedMinutes !== task.countedMinutes;
      if (shareChanged || count.status !== task.status) await updateTask(db, task.id, count);
      if (shareChanged) changed.push(task);
    }
  }
  return changed;
}

/** Brings chapters, scores and the plan into line with tasks that were just ticked or unticked. */
async function settle(scope: StudentScope, written: TaskRow[], flipped: TaskRow[]): Promise<void> {
  const { db, student, today } = scope;
  const plan = await findPlan(db, student.id);
  // The current plan expects its own tasks to be done. Any other task changes what there is to plan.
  const isOffPlan = ({ planId }: TaskRow) => planId !== plan?.id;
  const newlyMissed = flipped.some(isOffPlan) && (await markMissed(scope));

  const dates = [...new Set(written.map(({ date }) => date))];
  const recounted = await recount(scope, dates);
  await refreshChapters(scope, [...new Set([...written, ...recounted].map(({ chapterId }) => chapterId))]);
  await recomputeScores(scope, dates.reduce(earlierOf));
  if (![...flipped, ...recounted].some(isOffPlan)) return;

  // Late ticks can show that the day was not missed after all, and the app should then not say that it was.
  const missedAt = newlyMissed || plan?.reason === 'missed_day' ? await lastMissedAt(db, student.id) : null;
  await replan(scope, missedAt !== null && dayAt(scope, missedAt) === today ? 'missed_day' : 'manual');
}

export async function applyCompletions(scope: StudentScope, completions: Completion[]): Promise<Outcomes> {
  const { db, student, today } = scope;
  const stored = await findTasks(db, student.id, [...new Set(completions.map(({ taskId }) => taskId))]);
  const edits = new Map<TaskRow, Partial<TaskRow>>();

  function take(completion: Completion): Outcomes[number]['outcome'] {
    const task = stored.find(({ id }) => id === completion.taskId);
    if (!task) return 'unknown';
    if (task.date > today) return 'future';
    const changes = changesFor(scope, { ...task, ...edits.get(task) }, completion);
    if (changes?.status) edits.set(task, changes);
    return changes ? 'applied' : 'outdated';
  }
  const outcomes = completions.map((completion) => ({ taskId: completion.taskId, outcome: take(completion) }));

  for (const [{ id }, changes] of edits) await updateTask(db, id, changes);
  const written = [...edits.keys()];
  const flipped = written.filter((task) => (task.status === 'done') !== (edits.get(task)?.status === 'done'));
  if (written.length > 0) await settle(scope, written, flipped);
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
  if (task) await applyCompletions(scope, [{ taskId: task.id, done: true, at: finishedAt }]);
}
