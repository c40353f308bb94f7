import type { Task } from '../api/records.ts';

/** A tick or an untick. `claimedAt` is the device's time, and `at` is that time held to when it can have happened. */
export interface Write {
  done: boolean;
  at: string;
  claimedAt: string;
}

/** A total order on writes, so that their order of arrival does not matter. In a dead heat the tick wins. */
export function beats(write: Write, standing: Write): boolean {
  if (write.at !== standing.at) return write.at > standing.at;
  if (write.claimedAt !== standing.claimedAt) return write.claimedAt > standing.claimedAt;
  return write.done && !standing.done;
}

/** A task that was ticked, or that the server marked missed. */
export interface ClosedTask extends Pick<Task, 'id' | 'type' | 'minutes' | 'doneAt'> {
  chapterId: string;
  position: number;
  /** The student's daily minutes as they stood on the task's date. */
  dayMinutes: number;
}

const turnOf = ({ doneAt, position, id }: ClosedTask) => `${doneAt ?? 'never'} ${String(position).padStart(6)} ${id}`;

/**
 * Makes a task and its replacement count once. The tasks of one date share that day's minutes, earliest tick first,
 * and a chapter's practice or revision counts once. A missed task for which the ticks leave no room was not missed:
 * the student did that day's work from an older plan.
 */
export function countDay<T extends ClosedTask>(tasks: readonly T[]) {
  let room = Math.max(0, ...tasks.map(({ dayMinutes }) => dayMinutes));
  const seen = new Set<string>();
  return [...tasks]
    .sort((one, other) => (turnOf(one) < turnOf(other) ? -1 : 1))
    .map((task): { task: T; status: Task['status']; countedMinutes: number } => {
      const work = `${task.type} ${task.chapterId}`;
      const share = task.type !== 'study' && seen.has(work) ? 0 : Math.min(task.minutes, room);
      seen.add(work);
      if (task.doneAt === null) {
        return { task, status: share === task.minutes ? 'missed' : 'superseded', countedMinutes: 0 };
      }
      room -= share;
      return { task, status: 'done', countedMinutes: share };
    });
}
