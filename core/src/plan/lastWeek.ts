import type { PlanChapter } from './chapter.ts';
import { onDay, studyIn, wholeMinutesOf, type DatedWork, type OpenDay } from './days.ts';
import type { StudyQueue } from './packing.ts';
import { REVISE_MINUTES, roundOf } from './revision.ts';
import { minutesOf, type Cover, type Work } from './work.ts';

const FIRST_ROUND = 3;

/** As long as lets the week reach every chapter, within the limits. */
function reviseMinutes(chapterCount: number, weekMinutes: readonly number[]): number {
  const { min, max, step } = REVISE_MINUTES;
  let length = max;
  while (length > min && weekMinutes.reduce((sum, day) => sum + Math.floor(day / length), 0) < chapterCount)
    length -= step;
  return length;
}

interface Week {
  days: readonly OpenDay[];
  weekMinutes: readonly number[];
  done: Cover;
  sitting: number;
  /** Given once the week has begun. It gets the time that revision leaves, and at least half of each day. */
  study: StudyQueue | null;
}

/**
 * Goes round `chapters`, with each at most once a day. Those revised most often wait longest,
 * so that a replan during the week carries on from where the student is.
 */
export function packLastWeek(
  chapters: readonly PlanChapter[],
  { days, weekMinutes, done, sitting, study }: Week,
): DatedWork[] {
  const length = reviseMinutes(chapters.length, weekMinutes);
  const firstUndone = (id: string, round: number): number =>
    done.minutesIn(roundOf(id, sitting, round, length)) > 0 ? firstUndone(id, round + 1) : round;
  const turns = chapters.map(({ id }) => ({ id, round: firstUndone(id, FIRST_ROUND) }));

  return days.flatMap((day) => {
    const studied = studyIn(day.begun);
    const forStudy = Math.min(study?.left() ?? 0, Math.ceil(wholeMinutesOf([day]) / 2) - minutesOf(studied));
    const room = day.room - Math.max(0, forStudy);
    const revision: Work[] = [];
    const waiting = turns.filter(
      ({ id }) => !day.begun.some(({ type, chapterId }) => type === 'revise' && chapterId === id),
    );
    for (const turn of waiting.sort((one, other) => one.round - other.round)) {
      const minutes = Math.min(length, room - revision.length * length);
      if (minutes < REVISE_MINUTES.min) break;
      revision.push(roundOf(turn.id, sitting, turn.round, minutes));
      turn.round = firstUndone(turn.id, turn.round + 1);
    }
    return onDay(day, [...(study?.takeDay(day.room - minutesOf(revision), studied) ?? []), ...revision]);
  });
}
