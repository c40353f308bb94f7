import { fsrs, Rating, type FSRSState } from 'ts-fsrs';
import { addDays, daysBetween, type Day } from '../calendar/day.ts';
import { REVISION_DAYS } from '../plan/revision.ts';

/** One answer to an item. A blank is not right. */
export interface Recall {
  day: Day;
  right: boolean;
}

const scheduler = fsrs({ enable_short_term: false });

/**
 * When an item is next due, from all its answers in any order, or null if it was never missed. A miss is due the next
 * day, and FSRS spaces it from there. A day counts as right only if every answer on it was.
 */
export function scheduleOf(recalls: Recall[]): { answeredOn: Day; dueOn: Day } | null {
  const missed = new Set(recalls.filter(({ right }) => !right).map(({ day }) => day));
  let last: { day: Day; memory: FSRSState } | undefined;
  for (const day of [...new Set(recalls.map((recall) => recall.day))].sort()) {
    if (!last && !missed.has(day)) continue;
    const grade = missed.has(day) ? Rating.Again : Rating.Good;
    last = { day, memory: scheduler.next_state(last?.memory ?? null, daysBetween(last?.day ?? day, day), grade) };
  }
  if (!last) return null;
  const wait = missed.has(last.day) ? 1 : scheduler.next_interval(last.memory.stability, 0);
  return { answeredOn: last.day, dueOn: addDays(last.day, wait) };
}

/**
 * No wait runs past the exam's last week: whatever was last answered before the day that this gives is due.
 * That day is the week's first, and on the exam's eve the eve itself. Null outside the week.
 */
export function lastCall(today: Day, examDate: Day): Day | null {
  const daysLeft = daysBetween(today, examDate);
  if (daysLeft < 0 || daysLeft > REVISION_DAYS) return null;
  return addDays(examDate, daysLeft <= 1 ? -1 : -REVISION_DAYS);
}
