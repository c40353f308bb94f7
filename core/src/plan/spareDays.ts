import type { PlanChapter } from './chapter.ts';
import { wholeMinutesOf, type DatedWork, type OpenDay } from './days.ts';
import { REVISE_MINUTES, roundOf } from './revision.ts';
import { minutesOf, restOf, type Cover, type Work } from './work.ts';

const { min: LEAST, step: STEP } = REVISE_MINUTES;
const ROUND_SHARES = [1 / 3, 1 / 6];
const HALVINGS = 8;

/** The rounds still owed at a `fullness` from 0 to 2. The second round shrinks and goes before the first shrinks. */
function roundsAt(fullness: number, chapters: readonly PlanChapter[], done: Cover, sitting: number): Work[] {
  return ROUND_SHARES.slice(0, fullness > 1 ? 2 : 1).flatMap((share, index) =>
    chapters.flatMap(({ id, estMinutes }) => {
      const minutes = Math.round((estMinutes * share * Math.min(1, fullness - index)) / STEP) * STEP;
      return done
        .gapsIn(roundOf(id, sitting, index + 1, Math.max(LEAST, minutes)))
        .filter((gap) => gap.minutes >= LEAST);
    }),
  );
}

/** Gives each day its share of the work, by its hours, in tasks of 20 minutes or more. */
function spread(work: readonly Work[], days: readonly OpenDay[]) {
  const waiting = [...work].reverse();
  const load = (minutesOf(work) + minutesOf(days[0]?.begun ?? [])) / wholeMinutesOf(days);
  const tasks: DatedWork[] = [];
  let due = 0;
  for (const day of days) {
    let { room } = day;
    due += load * wholeMinutesOf([day]) - minutesOf(day.begun);
    for (let next = waiting.at(-1); next && due > 0; next = waiting.at(-1)) {
      const wanted = Math.min(room, Math.max(LEAST, Math.ceil(due / STEP) * STEP));
      const isWhole = next.minutes <= room && next.minutes < wanted + LEAST;
      const minutes = isWhole ? next.minutes : Math.min(wanted, Math.max(LEAST, next.minutes - LEAST));
      if (minutes < LEAST) break;
      const rest = restOf(next, minutes);
      // Too short to split, so it waits for a fresh day, or is cut down where no day could hold it.
      if (rest.minutes > 0 && rest.minutes < LEAST && room < day.room) break;
      waiting.splice(-1, 1, ...(rest.minutes < LEAST ? [] : [rest]));
      tasks.push({ ...next, minutes, date: day.date });
      room -= minutes;
      due -= minutes;
    }
  }
  return { tasks, fits: waiting.length === 0 };
}

/** Up to two rounds of revision over the days between the end of study and the last week, as full as will fit. */
export function packSpareDays(
  chapters: readonly PlanChapter[],
  days: readonly OpenDay[],
  done: Cover,
  sitting: number,
): DatedWork[] {
  if (wholeMinutesOf(days) === 0) return [];
  const at = (fullness: number) => spread(roundsAt(fullness, chapters, done, sitting), days);
  const whole = at(ROUND_SHARES.length);
  if (whole.fits) return whole.tasks;
  let fitting = 0;
  for (let halving = 0; halving < HALVINGS; halving += 1) {
    if (at(fitting + 2 ** -halving).fits) fitting += 2 ** -halving;
  }
  return at(fitting).tasks;
}
