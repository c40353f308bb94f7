import type { Level } from '../api/fields.ts';

interface Answered {
  chosenIndex: number | null;
  correctIndex: number;
}

/** A blank is wrong. */
export const isRight = ({ chosenIndex, correctIndex }: Answered): boolean => chosenIndex === correctIndex;

export const percentOf = (part: number, whole: number): number => (whole ? Math.round((100 * part) / whole) : 0);

/** The score as a percentage, divided by 10 and rounded. */
export const practicePoints = (correct: number, questionCount: number): number =>
  Math.round((10 * correct) / questionCount);

/** Seconds for one question. Only Foundation's exam times them: at the other levels this is a suggestion. */
export const EXAM_PACE_SECONDS: Record<Level, number> = { foundation: 72, intermediate: 120, final: 120 };

/** A strength is 75% or more, and a weakness is under 50%. `total` is at least 1. */
export function standingOf(correct: number, total: number): 'strong' | 'middling' | 'weak' {
  if (correct / total >= 0.75) return 'strong';
  return correct / total < 0.5 ? 'weak' : 'middling';
}
