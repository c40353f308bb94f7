import type { Level } from '../api/fields.ts';
import { groupBy } from '../groupBy.ts';
import { shuffled, type Random } from '../random.ts';
import { isRight } from './scoring.ts';

/** Foundation's whole paper, and the multiple-choice section at the other levels. */
export const MOCK_PAPER: Record<Level, { questions: number; minutes: number }> = {
  foundation: { questions: 50, minutes: 60 },
  intermediate: { questions: 15, minutes: 30 },
  final: { questions: 15, minutes: 30 },
};
export const MARKS_A_QUESTION = 2;
export const FOUNDATION_PASS = { paper: 40, overall: 50 };

interface Weighed {
  weightPercent: number | null;
  estHours: number;
}

/** Each of a paper's chapters with its share, from 0 to 1: by marks, or by hours unless every chapter has marks. */
export function withShares<T extends Weighed>(chapters: T[]): (T & { share: number })[] {
  const byMarks = chapters.every(({ weightPercent }) => weightPercent !== null);
  const sizeOf = ({ weightPercent, estHours }: T) => (byMarks ? (weightPercent ?? 0) : estHours);
  const total = chapters.reduce((sum, chapter) => sum + sizeOf(chapter), 0);
  return chapters.map((chapter) => ({ ...chapter, share: sizeOf(chapter) / total }));
}

export const totalShare = (parts: { share: number }[]): number => parts.reduce((sum, { share }) => sum + share, 0);

/** Deals out `count` by share. Each part gets its whole number, and one more with the chance of its fraction. */
export function apportion<T extends { share: number }>(parts: T[], count: number, random: Random) {
  const total = totalShare(parts);
  const offset = random();
  let [reached, dealt] = [0, 0];
  return shuffled(parts, random).map((part, index) => {
    reached += part.share;
    const upTo =
      index === parts.length - 1 ? count : Math.floor(Number(((count * reached) / total).toFixed(9)) + offset);
    const quota = upTo - dealt;
    dealt = upTo;
    return { ...part, quota };
  });
}

const WEAKEST_SHOWN = 3;

/** A mock's marks in each chapter that it touched, and the three in which the student did worst. */
export function marksByChapter(
  questions: { chapterId: string | null; chosenIndex: number | null; correctIndex: number }[],
) {
  const chapters = [...groupBy(questions, ({ chapterId }) => chapterId)].map(([chapterId, own]) => ({
    chapterId,
    marks: MARKS_A_QUESTION * own.filter(isRight).length,
    outOf: MARKS_A_QUESTION * own.length,
  }));
  const weakest = chapters
    .filter(({ marks, outOf }) => marks < outOf)
    .sort((a, b) => a.marks / a.outOf - b.marks / b.outOf || b.outOf - a.outOf)
    .slice(0, WEAKEST_SHOWN);
  return { chapters, weakest };
}
