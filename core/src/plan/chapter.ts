import type { Chapter } from '../api/records.ts';
import type { Cover, Work } from './work.ts';

export const PRACTICE_MINUTES = 20;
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
  /** The minutes of its line of study that done tasks cover. */
  studiedMinutes: number;
  doneByHandAt: string | null;
}

type Progress = Pick<PlanChapter, 'estMinutes' | 'studiedMinutes' | 'doneByHandAt'>;

export const studyOf = ({ id, estMinutes }: Pick<PlanChapter, 'id' | 'estMinutes'>): Work => ({
  chapterId: id,
  type: 'study',
  round: null,
  fromMinute: 0,
  minutes: estMinutes,
});

export const studyLeft = ({ estMinutes, studiedMinutes, doneByHandAt }: Progress): number =>
  doneByHandAt === null ? Math.max(0, estMinutes - studiedMinutes) : 0;

/** A chapter that its ticks have finished still owes its practice. One marked complete by hand owes nothing. */
export const workOwed = (chapter: PlanChapter, done: Cover): Work[] =>
  chapter.doneByHandAt === null
    ? [
        ...done.gapsIn(studyOf(chapter)),
        ...done.gapsIn({ ...studyOf(chapter), type: 'practice', minutes: PRACTICE_MINUTES }),
      ]
    : [];

export function statusOf(chapter: Progress): Chapter['status'] {
  if (studyLeft(chapter) === 0) return 'done';
  return chapter.studiedMinutes > 0 ? 'in_progress' : 'not_started';
}

export const difficultyOf = ({ difficulty }: Pick<PlanChapter, 'difficulty'>): number =>
  difficulty ?? MIDDLE_DIFFICULTY;

/** From 0 to 1, or null for a chapter with no finished test. */
export const accuracyOf = ({ practiceCorrect, practiceTotal }: PlanChapter): number | null =>
  practiceTotal > 0 ? practiceCorrect / practiceTotal : null;
