import { addDays, type Day } from '../calendar/day.ts';

/** Today's streak if today counts, else yesterday's, which stands until today ends. A day with no tick has 0. */
export function streakOn(today: Day, days: readonly { date: Day; streak: number }[]): number {
  const streakOf = (day: Day) => days.find(({ date }) => date === day)?.streak ?? 0;
  return streakOf(today) || streakOf(addDays(today, -1));
}
