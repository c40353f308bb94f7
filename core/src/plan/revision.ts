import { addDays, type Day } from '../calendar/day.ts';
import { accuracyOf, difficultyOf, statusOf, type PlanChapter } from './chapter.ts';
import type { DatedWork } from './days.ts';
import type { Work } from './work.ts';

export const REVISION_DAYS = 7;
export const REVISE_MINUTES = { min: 20, max: 60, step: 5 };
/** A chapter with no test is neither a known weakness nor a known strength. */
const UNTESTED_ACCURACY = 0.5;

export const revisionStart = (examDate: Day): Day => addDays(examDate, -REVISION_DAYS);

const weakestFirst = (one: PlanChapter, other: PlanChapter): number =>
  (accuracyOf(one) ?? UNTESTED_ACCURACY) - (accuracyOf(other) ?? UNTESTED_ACCURACY) ||
  difficultyOf(other) - difficultyOf(one);

/** The chapters begun already or in `planned`, weakest first. With none, the first chapter. */
export function chaptersToRevise(chapters: readonly PlanChapter[], planned: readonly Work[] = []): PlanChapter[] {
  const plannedIds = new Set(planned.map(({ chapterId }) => chapterId));
  const studied = chapters.filter((chapter) => statusOf(chapter) !== 'not_started' || plannedIds.has(chapter.id));
  return studied.length > 0 ? studied.sort(weakestFirst) : chapters.slice(0, 1);
}

const revisionOf = (chapterId: string, round: string, minutes: number): Work => ({
  chapterId,
  type: 'revise',
  round,
  fromMinute: 0,
  minutes,
});

/** Rounds 1 and 2 are those of the spare days, and the last week's follow. Each sitting of an exam has its own. */
export const roundOf = (chapterId: string, sitting: number, number: number, minutes: number): Work =>
  revisionOf(chapterId, `${sitting}.${number}`, minutes);

/** The task for a day with nothing planned, which is a round to itself. Null for a student with no chapters. */
export function offeredRevision(chapters: readonly PlanChapter[], date: Day): DatedWork | null {
  const [chapter] = chaptersToRevise(chapters);
  return chapter ? { ...revisionOf(chapter.id, date, REVISE_MINUTES.min), date } : null;
}
