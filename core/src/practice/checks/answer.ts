import { comparable } from '../amounts.ts';
import { withoutLabelOf } from './labels.ts';
import { MAX_CHARACTERS } from './shape.ts';

/** Whether `answer` is the keyed option, given as the model wrote it and as it is shown with any label removed. */
export function answerIsKey(answer: string, keyed: { written: string; shown: string }): boolean {
  if (answer.length > 2 * MAX_CHARACTERS.option) return false;
  const readings = keyed.written === keyed.shown ? [answer] : [answer, withoutLabelOf(keyed.written, answer)];
  return readings.map(comparable).includes(comparable(keyed.shown));
}
