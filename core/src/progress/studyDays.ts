import type { Snapshot } from '../api/sync.ts';
import type { Day } from '../calendar/day.ts';
import type { Tick } from './points.ts';

interface Planned {
  date: Day;
  type: string;
  chapterId: string;
}

/** The same for a task and its replacement, so that timing one and ticking the other counts once. */
export const workKey = ({ date, type, chapterId }: Planned): string => `${date} ${type} ${chapterId}`;

/** Minutes studied by day: timer sessions, plus the minutes of ticked tasks that no session covers. */
export function studyDays(
  sessions: readonly { day: Day; minutes: number; workKey: string | null }[],
  ticks: readonly (Tick & Planned)[],
): Snapshot['studyDays'] {
  const byDay = new Map<Day, number>();
  const timed = new Map<string, number>();
  const add = (totals: Map<string, number>, key: string, minutes: number) =>
    totals.set(key, (totals.get(key) ?? 0) + minutes);

  for (const session of sessions) {
    add(byDay, session.day, session.minutes);
    if (session.workKey !== null) add(timed, session.workKey, session.minutes);
  }
  for (const tick of ticks) {
    const covered = Math.min(tick.countedMinutes, timed.get(workKey(tick)) ?? 0);
    add(timed, workKey(tick), -covered);
    add(byDay, tick.doneOn, tick.countedMinutes - covered);
  }
  return [...byDay]
    .map(([date, minutes]) => ({ date, minutes }))
    .filter(({ minutes }) => minutes > 0)
    .sort((one, other) => (one.date < other.date ? -1 : 1));
}
