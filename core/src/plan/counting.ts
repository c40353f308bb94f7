import { earlierOf, laterOf, type Day } from '../calendar/day.ts';
import { groupBy } from '../groupBy.ts';
import { timedBy, type Stretch } from '../timer/sessions.ts';
import type { DatedWork } from './days.ts';
import { coverOf, minutesOf, type AnyWork } from './work.ts';

/** A task with this much timed is closed for that part when its day ends. */
const CLOSING_MINUTES = 20;

interface TouchedTask extends DatedWork {
  id: string;
  /** The student's standing tick or untick: its minutes (null for an untick), its time and its day. */
  tickedMinutes: number | null;
  tickedAt: string | null;
  tickedOn: Day | null;
}

interface Session extends Stretch {
  taskId: string | null;
  day: Day;
  work: AnyWork | null;
}

export interface Count {
  doneAt: string | null;
  doneOn: Day | null;
  /** From the start of its span. */
  doneMinutes: number;
  /** Those of them that no earlier task had done. They score. */
  countedMinutes: number;
  /** Those of the counted minutes that no session timed. They add to the hours studied. */
  untimedMinutes: number;
}

const NOT_DONE = { doneAt: null, doneOn: null, doneMinutes: 0 };

/** Timed work counts for the day on which its timing began, whenever it is ticked. */
function endingOf(task: TouchedTask, first: Session | undefined, timedMinutes: number, today: Day) {
  const { tickedMinutes, tickedAt, tickedOn } = task;
  const timedOn =
    first && timedMinutes >= Math.min(CLOSING_MINUTES, task.minutes) ? laterOf(first.day, task.date) : null;
  if (tickedMinutes !== null && tickedOn !== null) {
    return {
      doneAt: tickedAt,
      doneOn: earlierOf(tickedOn, (!first?.asCounted && timedOn) || tickedOn),
      doneMinutes: tickedMinutes,
    };
  }
  const closes = first && timedOn && timedOn < today && (tickedOn ?? timedOn) <= timedOn;
  return closes ? { doneAt: first.startedAt, doneOn: timedOn, doneMinutes: timedMinutes } : NOT_DONE;
}

/**
 * What each task of some chapters has done, from the standing ticks and the sessions alone, so that their order of
 * arrival does not matter. `sessions` are in order and do not overlap.
 */
export function countWork<T extends TouchedTask>(
  tasks: readonly T[],
  sessions: readonly Session[],
  today: Day,
): { task: T; count: Count }[] {
  const [timed, done] = [timedBy(sessions), coverOf()];
  const sessionsOf = groupBy(sessions, ({ taskId }) => taskId);
  return tasks
    .map((task) => {
      const ending = endingOf(task, sessionsOf.get(task.id)?.[0], timed.minutesIn(task), today);
      // Of two copies done on one day, the one that is on time counts.
      return {
        task,
        ending,
        turn: `${ending.doneOn} ${task.date === ending.doneOn ? 0 : 1} ${ending.doneAt} ${task.id}`,
      };
    })
    .sort((one, other) => (one.turn < other.turn ? -1 : 1))
    .map(({ task, ending }) => {
      const added = done.gapsIn({ ...task, minutes: ending.doneMinutes });
      added.forEach(done.add);
      return {
        task,
        count: { ...ending, countedMinutes: minutesOf(added), untimedMinutes: minutesOf(added.flatMap(timed.gapsIn)) },
      };
    });
}
