import type { ScoreDay } from '../api/records.ts';
import { addDays, type Day } from '../calendar/day.ts';

const POINTS = { onTime: 10, late: 4, perStreakDay: 2 };
const LONGEST_PAID_STREAK = 30;

/** A ticked task. One with no counted minutes keeps the streak and scores nothing. */
export interface Tick {
  date: Day;
  doneOn: Day;
  countedMinutes: number;
}

interface Records {
  ticks: readonly Tick[];
  practice: readonly { day: Day; points: number }[];
  /** The score of the day before the records begin, which carries its streak into them. */
  before?: ScoreDay;
}

/** The score of each day that has a tick or a finished test, by date. */
export function scoreDays({ ticks, practice, before }: Records): ScoreDay[] {
  const earned = new Map(practice.map(({ day, points }) => [day, points]));
  for (const { date, doneOn, countedMinutes } of ticks) {
    const points = doneOn === date ? POINTS.onTime : POINTS.late;
    earned.set(doneOn, (earned.get(doneOn) ?? 0) + (countedMinutes > 0 ? points : 0));
  }
  const tickedDays = new Set(ticks.map(({ doneOn }) => doneOn));

  let last = before;
  return [...earned.keys()].sort().map((date) => {
    const carried = last?.date === addDays(date, -1) ? last.streak : 0;
    const streak = tickedDays.has(date) ? carried + 1 : 0;
    const bonus = POINTS.perStreakDay * Math.min(streak, LONGEST_PAID_STREAK);
    last = { date, points: (earned.get(date) ?? 0) + bonus, streak };
    return last;
  });
}
