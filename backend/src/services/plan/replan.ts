import { randomUUID } from 'node:crypto';
import type { Plan } from '@cma/core/api/records.ts';
import { addDays } from '@cma/core/calendar/day.ts';
import { DEFAULT_BREAKS } from '@cma/core/plan/breaks.ts';
import { workOwed } from '@cma/core/plan/chapter.ts';
import { listedOnce } from '@cma/core/plan/missed.ts';
import { schedule } from '@cma/core/plan/schedule.ts';
import { coverOf } from '@cma/core/plan/work.ts';
import type { ChapterRow } from '../../database/repositories/chapters.ts';
import { listDoneWork } from '../../database/repositories/doneTasks.ts';
import { findPlan, putPlan, type PlanRow } from '../../database/repositories/plans.ts';
import { listPendingTasks, listTasks, putTasks, type PendingTask } from '../../database/repositories/tasks.ts';
import { refusal } from '../refusal.ts';
import { dayAt, weekMinutesOf, type StudentScope } from '../student.ts';
import { closeEndedDays } from './endedDays.ts';
import { readSyllabus } from './order.ts';
import { differenceOf, supersede, SUPERSEDED_KEPT, taskWriter } from './taskRows.ts';

const examHasPassed = ({ student, today }: StudentScope) => today > student.examDate;

type DoneWork = Awaited<ReturnType<typeof listDoneWork>>;

/** What today holds that a replan leaves alone. */
function todayAsItStands(
  { today }: StudentScope,
  chapters: ChapterRow[],
  done: DoneWork,
  pending: PendingTask[],
  holdToday: boolean,
) {
  const doneToday = done.filter(({ date, countedMinutes }) => date === today && countedMinutes > 0);
  const partDone = doneToday.filter(({ minutes, wholeMinutes }) => minutes < wholeMinutes);
  const covered = coverOf(done);
  function isOwed(task: PendingTask) {
    const chapter = chapters.find(({ id }) => id === task.chapterId);
    if (!chapter) return false;
    if (task.type === 'revise') return covered.minutesIn(task) === 0;
    const followsPart = partDone.some(({ chapterId }) => chapterId === task.chapterId);
    return !followsPart && coverOf(workOwed(chapter, covered)).minutesIn(task) === task.minutes;
  }
  const todayClosed = partDone.length > 0 || holdToday;
  const kept: PendingTask[] = [];
  for (const task of pending) {
    if (task.date !== today || !(todayClosed || task.origin === 'ahead') || !isOwed(task)) continue;
    kept.push(task);
    covered.add(task);
  }
  const begunToday = [...doneToday.map((task) => ({ ...task, minutes: task.countedMinutes })), ...kept].filter(
    ({ origin }) => origin !== 'ahead',
  );
  return {
    kept,
    begunToday,
    todayClosed,
    nextPosition: Math.max(-1, ...begunToday.map(({ position }) => position)) + 1,
  };
}

/** Late ticks can show that no day was missed after all, and the app should then not say that one was. */
async function reasonAfterTicks(
  scope: StudentScope,
  { reason, generatedOn }: PlanRow,
  justMissed: boolean,
): Promise<Plan['reason'] | null> {
  if (!justMissed && !(reason === 'missed_day' && generatedOn === scope.today)) return null;
  const closed = listedOnce(
    await listTasks(scope.db, scope.student.id, addDays(scope.today, -SUPERSEDED_KEPT.days), 'done', 'missed'),
  );
  const stillMissed = closed.some(
    ({ status, markedAt }) => status === 'missed' && markedAt && dayAt(scope, markedAt) === scope.today,
  );
  return stillMissed ? 'missed_day' : 'manual';
}

/**
 * Plans from today on, and writes only the tasks that change. With no `asked` reason it follows from ticks or timing.
 * `holdToday` leaves today's rows as the student sees them. Once the exam has passed nothing is planned.
 */
export async function replan(scope: StudentScope, asked?: Plan['reason'], { holdToday = false } = {}): Promise<void> {
  const { db, student, today, now } = scope;
  const before = await findPlan(db, student.id);
  const { missed } = await closeEndedDays(scope, before);
  const pending = await listPendingTasks(db, student.id);
  if (examHasPassed(scope)) return supersede(scope, pending);

  const { chapters } = await readSyllabus(scope);
  const done = await listDoneWork(db, student.id);
  const { kept, nextPosition, ...day } = todayAsItStands(scope, chapters, done, pending, holdToday);
  const { tasks, ...fit } = schedule({
    ...student,
    ...day,
    today,
    weekMinutes: weekMinutesOf(student),
    chapters,
    settled: [...done, ...kept],
  });
  const offerStands = (task: PendingTask) =>
    task.origin === 'offer' && tasks[0]?.date !== today && chapters.some(({ id }) => id === task.chapterId);
  const movable = pending.filter((task) => !kept.includes(task) && !offerStands(task));
  const { placed, gone } = differenceOf(movable, tasks, (date) => (date === today ? nextPosition : 0));

  const isSame = placed.length + gone.length === 0;
  const reason = asked ?? (before ? await reasonAfterTicks(scope, before, missed) : 'initial');
  if (before && isSame && !reason) return void (await putPlan(db, { ...before, ...fit, checkedOn: today }));
  const id = before && isSame ? before.id : randomUUID();
  await putPlan(db, {
    ...fit,
    id,
    studentId: student.id,
    generatedAt: now,
    generatedOn: today,
    checkedOn: today,
    reason: reason ?? 'manual',
    breakEveryMin: student.advisedBreakEveryMin ?? DEFAULT_BREAKS.breakEveryMin,
    breakMin: student.advisedBreakMin ?? DEFAULT_BREAKS.breakMin,
  });
  const toTask = taskWriter(scope, id, chapters);
  await putTasks(
    db,
    placed.map(({ work, row, position }) => ({ ...toTask(work, position), ...(row && { id: row.id }) })),
  );
  await supersede(scope, gone);
}

export async function regenerate(scope: StudentScope): Promise<void> {
  if (examHasPassed(scope)) throw refusal('exam_passed', 'Your exam date has passed. Set the next one in Settings');
  await replan(scope, 'manual');
}

/** The missed-day check, and the first plan of a student who has none. A second call changes nothing. */
export async function catchUp(scope: StudentScope): Promise<void> {
  const plan = await findPlan(scope.db, scope.student.id);
  const { missed, stale } = await closeEndedDays(scope, plan);
  if (!plan || stale) await replan(scope, missed ? 'missed_day' : undefined);
}
