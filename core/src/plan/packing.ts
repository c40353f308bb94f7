import type { Task } from '../api/records.ts';
import { practiceLeft, studyLeft, type PlanChapter } from './chapter.ts';

export interface Work {
  chapterId: string;
  type: Task['type'];
  minutes: number;
}

/** All that is still owed, in the order given: each chapter's study, and then its practice. */
export const workLeft = (chapters: readonly PlanChapter[]): Work[] =>
  chapters
    .flatMap((chapter): Work[] => [
      { chapterId: chapter.id, type: 'study', minutes: studyLeft(chapter) },
      { chapterId: chapter.id, type: 'practice', minutes: practiceLeft(chapter) },
    ])
    .filter(({ minutes }) => minutes > 0);

export const minutesOf = (work: readonly { minutes: number }[]): number =>
  work.reduce((sum, { minutes }) => sum + minutes, 0);

/**
 * Fills up to `dayCount` days in order, and gives what is left over. Study is split where a day ends.
 * Practice never is, so it waits for a day with room. `roomOn` gives the free minutes of the day at an index.
 */
export function pack(work: readonly Work[], dayCount: number, roomOn: (index: number) => number) {
  const days: Work[][] = [];
  let next = 0;
  let current = work[next];
  while (current && days.length < dayCount) {
    const day: Work[] = [];
    let room = roomOn(days.length);
    while (current && current.minutes <= room) {
      day.push(current);
      room -= current.minutes;
      current = work[++next];
    }
    if (current?.type === 'study' && room > 0) {
      day.push({ ...current, minutes: room });
      current = { ...current, minutes: current.minutes - room };
    }
    days.push(day);
  }
  return { days, rest: current ? [current, ...work.slice(next + 1)] : [] };
}
