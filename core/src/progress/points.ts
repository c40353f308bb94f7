import type { ScoreDay } from '../api/records.ts';
import type { Day } from '../calendar/day.ts';
import { groupBy } from '../groupBy.ts';
import { LIMITS } from '../limits.ts';
import { withStreaks } from './streak.ts';

const POINTS = { onTime: 10, late: 4, perStreakDay: 2 };
const LONGEST_PAID_STREAK = 30;
const MINUTES_A_SCORING_TASK = 20;

/** One with no counted minutes keeps the streak and scores nothing. */
interface DoneTask {
  date: Day;
  doneOn: Day;
  countedMinutes: number;
  /** Ticked under release 0.1.0, which had no limit for a day. */
  asCounted?: number;
}

interface Records {
  tasks: readonly DoneTask[];
  practice: readonly { day: Day; points: number }[];
  /** Days that a change of zone cut short. */
  cutDays: readonly Day[];
  /** The score of the day before the records begin, which carries its streak into them. */
  before?: ScoreDay;
}

/** A day scores at most one task for each 20 minutes of new work, rounded up, to 14 hours. */
function pointsFor(tasks: readonly DoneTask[]): number {
  const adding = tasks.filter(({ countedMinutes }) => countedMinutes > 0);
  const minutes = Math.min(
    LIMITS.dailyHours.max * 60,
    adding.reduce((sum, { countedMinutes }) => sum + countedMinutes, 0),
  );
  return adding
    .map(({ date, doneOn }) => (doneOn === date ? POINTS.onTime : POINTS.late))
    .sort((one, other) => other - one)
    .slice(0, Math.max(Math.ceil(minutes / MINUTES_A_SCORING_TASK), adding.filter(({ asCounted }) => asCounted).length))
    .reduce((sum, points) => sum + points, 0);
}

/** The score of each day that has a done task or a finished test, or was cut short, by date. */
export function scoreDays({ tasks, practice, cutDays, before }: Records): ScoreDay[] {
  const tested = new Map(practice.map(({ day, points }) => [day, points]));
  const done = groupBy(tasks, ({ doneOn }) => doneOn);
  const dates = [...new Set([...tested.keys(), ...done.keys(), ...cutDays])].sort();
  const days = dates.map((date) => ({ date, counts: done.has(date), cutShort: cutDays.includes(date) }));
  return withStreaks(days, before).map(({ date, counts, streak }) => {
    const bonus = counts ? POINTS.perStreakDay * Math.min(streak, LONGEST_PAID_STREAK) : 0;
    return { date, points: (tested.get(date) ?? 0) + pointsFor(done.get(date) ?? []) + bonus, streak };
  });
}
