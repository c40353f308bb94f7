import type { Chapter } from '../api/records.ts';

const PRACTICE_MINUTES = 20;
const MIDDLE_DIFFICULTY = 3;

/** What planning needs to know of a chapter. */
export interface PlanChapter {
  id: string;
  subjectId: string;
  estMinutes: number;
  /** Null until the student or the model gives one. */
  difficulty: number | null;
  practiceCorrect: number;
  practiceTotal: number;
  /** The counted minutes of its ticked study tasks. */
  studiedMinutes: number;
  /** The same for its practice tasks. */
  practisedMinutes: number;
  doneByHandAt: string | null;
}

type Progress = Pick<PlanChapter, 'estMinutes' | 'studiedMinutes' | 'doneByHandAt'>;

export const studyLeft = ({ estMinutes, studiedMinutes, doneByHandAt }: Progress): number =>
  doneByHandAt === null ? Math.max(0, estMinutes - studiedMinutes) : 0;

/** A chapter that its ticks have finished still owes its practice. One marked complete by hand owes nothing. */
export const practiceLeft = ({ practisedMinutes, doneByHandAt }: PlanChapter): number =>
  doneByHandAt === null && practisedMinutes === 0 ? PRACTICE_MINUTES : 0;

export function statusOf(chapter: Progress): Chapter['status'] {
  if (studyLeft(chapter) === 0) return 'done';
  return chapter.studiedMinutes > 0 ? 'in_progress' : 'not_started';
}

export const difficultyOf = ({ difficulty }: Pick<PlanChapter, 'difficulty'>): number =>
  difficulty ?? MIDDLE_DIFFICULTY;

/** From 0 to 1, or null for a chapter with no finished test. */
export const accuracyOf = ({ practiceCorrect, practiceTotal }: PlanChapter): number | null =>
  practiceTotal > 0 ? practiceCorrect / practiceTotal : null;
