import { addDays, type Day } from '../calendar/day.ts';
import { accuracyOf, difficultyOf, statusOf, type PlanChapter } from './chapter.ts';
import type { Work } from './packing.ts';

const REVISION_DAYS = 7;
const REVISE_MINUTES = { min: 20, max: 60, step: 5 };
/** A chapter with no test is neither a known weakness nor a known strength. */
const UNTESTED_ACCURACY = 0.5;

export const revisionStart = (examDate: Day): Day => addDays(examDate, -REVISION_DAYS);

const weakestFirst = (one: PlanChapter, other: PlanChapter): number =>
  (accuracyOf(one) ?? UNTESTED_ACCURACY) - (accuracyOf(other) ?? UNTESTED_ACCURACY) ||
  difficultyOf(other) - difficultyOf(one);

/** The ids of the chapters begun already or in `planned`, weakest first. With none, the first chapter's. */
export function chaptersToRevise(chapters: readonly PlanChapter[], planned: readonly Work[] = []): string[] {
  const plannedIds = new Set(planned.map(({ chapterId }) => chapterId));
  const studied = chapters.filter((chapter) => statusOf(chapter) !== 'not_started' || plannedIds.has(chapter.id));
  return (studied.length > 0 ? studied.sort(weakestFirst) : chapters.slice(0, 1)).map(({ id }) => id);
}

/** The task for a day with nothing planned. Null for a student with no chapters. */
export function offeredRevision(chapters: readonly PlanChapter[]): Work | null {
  const [chapterId] = chaptersToRevise(chapters);
  return chapterId === undefined ? null : { chapterId, type: 'revise', minutes: REVISE_MINUTES.min };
}

export interface Revised {
  chapterId: string;
  date: Day;
}

/** As long as lets the week reach every chapter, within the limits. */
function reviseMinutes(chapterCount: number, dailyMinutes: number): number {
  const { min, max, step } = REVISE_MINUTES;
  const share = dailyMinutes / Math.ceil(chapterCount / REVISION_DAYS);
  return Math.max(min, Math.min(max, Math.floor(share / step) * step));
}

/**
 * Goes round `chapterIds`, with each at most once a day. Those `revised` most often wait longest,
 * so that a replan during the week carries on from where the student is.
 */
export function packRevision(
  chapterIds: readonly string[],
  days: readonly { date: Day; room: number }[],
  { dailyMinutes, revised }: { dailyMinutes: number; revised: readonly Revised[] },
): Work[][] {
  const length = reviseMinutes(chapterIds.length, dailyMinutes);
  const turns = chapterIds.map((chapterId) => {
    const dates = revised.filter((done) => done.chapterId === chapterId).map(({ date }) => date);
    return { chapterId, dates };
  });
  return days.map(({ date, room }) => {
    const day: Work[] = [];
    const waiting = turns.filter(({ dates }) => !dates.includes(date));
    for (const { chapterId, dates } of waiting.sort((one, other) => one.dates.length - other.dates.length)) {
      const minutes = Math.min(length, room - day.length * length);
      if (minutes < REVISE_MINUTES.min) break;
      day.push({ chapterId, type: 'revise', minutes });
      dates.push(date);
    }
    return day;
  });
}
