import { judgeQuestion } from '../../src/practice/judge.ts';
import { createReplyReader } from '../../src/practice/replyReader.ts';

/** A sound question, with any fields replaced. */
export const written = (fields = {}) => ({
  stem: 'Fixed cost is ₹60,000 and contribution ₹20 a unit. Break-even output is',
  options: ['1,200', '2,000', '3,000', '750'],
  correctIndex: 2,
  explanation: 'Divide fixed cost by the contribution of one unit.',
  ...fields,
});

/** The rule that drops the question, or else whether it is marked as checked. */
export function outcomeOf(fields) {
  const verdict = judgeQuestion(written(fields));
  if (!verdict.ok) return verdict.fault.rule;
  return verdict.question.arithmeticChecked ? 'checked' : 'served';
}

export function read(chunks, earlier?) {
  const reader = createReplyReader(earlier);
  for (const chunk of [chunks].flat()) reader.push(chunk);
  return reader.finish();
}

export const keyOf = ({ options, correctIndex }) => options[correctIndex];
