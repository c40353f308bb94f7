import { answerIsKey } from './checks/answer.ts';
import { checkCalculation, lacksFigures } from './checks/calculation.ts';
import { areDistinct } from './checks/distinct.ts';
import { withoutLabels } from './checks/labels.ts';
import { isReadable } from './checks/readable.ts';
import { questionShape } from './checks/shape.ts';
import { workingFault } from './checks/working.ts';
import type { FaultRule, Verdict } from './question.ts';

const faulty = (rule: FaultRule, reason: string): Verdict => ({ ok: false, fault: { rule, reason } });

/** Passes one question or names the first rule that it breaks. A faulty question is never repaired. */
export function judgeQuestion(raw: unknown): Verdict {
  const shaped = questionShape.safeParse(raw);
  if (!shaped.success) return faulty('shape', shaped.error.issues[0]?.message ?? 'a field is missing');
  const { stem, explanation, correctIndex, answer, calculation, optionNotes, options: written } = shaped.data;

  const options = withoutLabels(written);
  if (!questionShape.shape.options.safeParse(options).success) return faulty('shape', 'an option is only a label');
  if (![stem, explanation, ...written].every(isReadable)) {
    return faulty('readable', 'the text holds LaTeX or a control character; write plain text, with no backslash');
  }
  if (!areDistinct(options)) return faulty('distinct', 'two options are the same, or one amount written two ways');

  const keyed = { written: written[correctIndex] ?? '', shown: options[correctIndex] ?? '' };
  if (answer?.trim() && !answerIsKey(answer, keyed)) {
    return faulty('answer', '"answer" is not the option at "correctIndex", which counts from 0');
  }

  const outcome = checkCalculation(calculation, options, correctIndex);
  if (outcome.finding === 'disagrees') {
    return faulty('calculation', `"calculation" comes to ${outcome.result}, which is not the keyed option`);
  }

  if (lacksFigures(stem, calculation))
    return faulty('calculation', '"calculation" uses amounts that "stem" does not give');

  const inWorking = workingFault(explanation, options, correctIndex, outcome.finding !== 'unusable');
  if (inWorking) return faulty('working', inWorking);

  return {
    ok: true,
    question: {
      stem,
      options,
      correctIndex,
      explanation,
      optionNotes: optionNotes?.every(isReadable) ? optionNotes : options.map(() => ''),
      arithmeticChecked: outcome.finding === 'singles out the key',
    },
  };
}
