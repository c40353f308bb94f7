import type { Task } from '../api/records.ts';
import type { Snapshot } from '../api/sync.ts';
import type { Day } from '../calendar/day.ts';
import { groupBy } from '../groupBy.ts';
import { minutesOf } from '../plan/work.ts';
import { withoutOverlap, type Stretch } from '../timer/sessions.ts';

type Timed = Stretch & { day: Day };

interface Records {
  sessions: readonly Timed[];
  /** `targetId` is a chapter test's chapter. */
  tests: readonly (Timed & { targetId: string })[];
  tasks: readonly { chapterId: string; type: Task['type']; doneOn: Day; untimedMinutes: number }[];
}

/** Minutes studied by day: time with the timer on or a test open, plus the untimed minutes of done tasks. */
export function studyDays({ sessions, tests, tasks }: Records): Snapshot['studyDays'] {
  const testsOn = groupBy(tests, ({ day, targetId }) => `${day} ${targetId}`);
  const untimed = [
    ...groupBy(tasks, ({ doneOn, chapterId, type }) => (type === 'study' ? doneOn : `${doneOn} ${chapterId}`)),
  ].flatMap(([key, same]) => {
    // A test is how a chapter's practice is done, and part of its revision, so its time stands for theirs.
    let tested = minutesOf(testsOn.get(key) ?? []);
    return same.map(({ doneOn, untimedMinutes }) => {
      const minutes = Math.max(0, untimedMinutes - tested);
      tested -= untimedMinutes - minutes;
      return { day: doneOn, minutes };
    });
  });
  return [...groupBy([...withoutOverlap([...sessions, ...tests]), ...untimed], ({ day }) => day)]
    .map(([date, spent]) => ({ date, minutes: minutesOf(spent) }))
    .filter(({ minutes }) => minutes > 0)
    .sort((one, other) => (one.date < other.date ? -1 : 1));
}
