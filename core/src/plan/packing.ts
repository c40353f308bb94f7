import { groupBy } from '../groupBy.ts';
import { PRACTICE_MINUTES, workOwed, type PlanChapter } from './chapter.ts';
import { minutesOf, restOf, type Cover, type Work } from './work.ts';

const LEAST_PART = 45;
const STEP = 5;

/** The work that some chapters owe, to be taken in order. */
function laneOf(chapters: readonly PlanChapter[], done: Cover) {
  const waiting = chapters.flatMap((chapter) => workOwed(chapter, done)).reverse();
  const lane = {
    ids: new Set(chapters.map(({ id }) => id)),
    total: chapters.reduce((sum, { estMinutes }) => sum + estMinutes + PRACTICE_MINUTES, 0),
    left: minutesOf(waiting),
    /** Study is split where the room ends. Practice never is, so it waits for a day with room. */
    take(room: number): Work[] {
      const taken: Work[] = [];
      for (let next = waiting.at(-1); next && room > 0; next = waiting.at(-1)) {
        const minutes = Math.min(next.minutes, room);
        if (minutes < next.minutes && next.type === 'practice') break;
        waiting.pop();
        if (minutes < next.minutes) waiting.push(restOf(next, minutes));
        taken.push({ ...next, minutes });
        room -= minutes;
        lane.left -= minutes;
      }
      return taken;
    },
  };
  return lane;
}

/** All the study and practice that is owed, handed out a day at a time. */
export function studyQueue(chapters: readonly PlanChapter[], done: Cover, subjectsPerDay: number) {
  const groups = groupBy(chapters, ({ subjectId }) => (subjectsPerDay > 1 ? subjectId : ''));
  const lanes = [...groups.values()].map((own) => laneOf(own, done));

  /**
   * Shares `room` between the subjects that are furthest behind. `begun` is what the day holds already: the shares
   * are those of the day's start, so that a replan after a tick leaves the rest of the day as it was.
   */
  function takeDay(room: number, begun: readonly Work[] = []): Work[] {
    const open = lanes
      .map((lane, place) => {
        const had = minutesOf(begun.filter(({ chapterId }) => lane.ids.has(chapterId)));
        return { lane, place, had, owed: lane.left + had };
      })
      .filter(({ owed }) => owed > 0)
      .sort((a, b) => Math.sign(b.had) - Math.sign(a.had) || b.owed / b.lane.total - a.owed / a.lane.total);
    let unshared = open.reduce((sum, { had }) => sum + had, room);
    const sharing = open.splice(0, Math.max(1, Math.min(subjectsPerDay, Math.floor(unshared / LEAST_PART))));
    // A subject that is about to end goes first, so that the others get what it leaves.
    sharing.sort((a, b) => Math.min(a.owed, unshared) - Math.min(b.owed, unshared) || a.place - b.place);

    return [...sharing, ...open].flatMap(({ lane, had }, index) => {
      const others = sharing.length - index - 1;
      if (others < 0 && room < LEAST_PART) return [];
      const part = others > 0 ? Math.floor(unshared / (others + 1) / STEP) * STEP - had : room;
      const taken = lane.take(Math.min(part, room));
      room -= minutesOf(taken);
      unshared -= had + minutesOf(taken);
      return taken;
    });
  }

  return { takeDay, left: () => lanes.reduce((sum, { left }) => sum + left, 0) };
}

export type StudyQueue = ReturnType<typeof studyQueue>;
