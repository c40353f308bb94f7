import type { ScoreDay } from '../api/records.ts';
import { addDays, type Day } from '../calendar/day.ts';

/** Today's streak if today counts, else yesterday's, which stands until today ends. A day with no tick has 0. */
export function streakOn(today: Day, days: readonly { date: Day; streak: number }[]): number {
  const streakOf = (day: Day) => days.find(({ date }) => date === day)?.streak ?? 0;
  return streakOf(today) || streakOf(addDays(today, -1));
}

/** Counts the streak along days in order. One that was cut short carries it on without adding to it. */
export function withStreaks<T extends { date: Day; counts: boolean; cutShort: boolean }>(
  days: readonly T[],
  before?: { date: Day; streak: number },
) {
  let last = before;
  return days.map((day) => {
    const carried = last?.date === addDays(day.date, -1) ? last.streak : 0;
    return (last = { ...day, streak: day.counts ? carried + 1 : day.cutShort ? carried : 0 });
  });
}

/** The streaks once it is known whether `date` counts. Points are left as they were. */
export function withDayCounted(scores: readonly ScoreDay[], date: Day, counts: boolean): ScoreDay[] {
  const days = scores.map((day, index) => {
    const cutShort =
      day.streak > 0 && scores[index - 1]?.date === addDays(day.date, -1) && scores[index - 1]?.streak === day.streak;
    return { ...day, cutShort, counts: day.streak > 0 && !cutShort };
  });
  const earlier = scores.filter((day) => day.date < date);
  const changed = { date, points: 0, cutShort: false, ...days.find((day) => day.date === date), counts };
  const recounted = withStreaks([changed, ...days.filter((day) => day.date > date)], earlier.at(-1));
  return [...earlier, ...recounted.map((day) => ({ date: day.date, points: day.points, streak: day.streak }))];
}
