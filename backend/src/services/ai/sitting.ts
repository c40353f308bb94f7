import type { Question } from '@cma/core/practice/question.ts';
import { withoutReasoning } from '@cma/core/reasoning.ts';
import type { Model } from './model.ts';

const LETTERS = ['A', 'B', 'C', 'D'];

const INSTRUCTIONS = `You are sitting an exam of the Institute of Cost Accountants of India.
Reply with one JSON object and nothing else: {"working": "a few short steps", "choice": "the right option's letter"}.`;

const SCHEMA = {
  type: 'object',
  properties: { working: { type: 'string' }, choice: { type: 'string', enum: LETTERS } },
  required: ['working', 'choice'],
  additionalProperties: false,
};

export type Mark = 'right' | 'wrong' | 'blank';

/** Sets the model a question without its key. */
export async function sit(model: Model, { stem, options, correctIndex }: Question): Promise<Mark> {
  const paper = [stem, ...options.map((option, index) => `${LETTERS[index]}) ${option}`)].join('\n');
  const { text } = await model.ask({
    messages: [
      { role: 'system', content: INSTRUCTIONS },
      { role: 'user', content: paper },
    ],
    maxTokens: 500,
    temperature: 0,
    jsonSchema: { name: 'exam_answer', schema: SCHEMA },
  });
  const choice = /"choice"\s*:\s*"([A-D])\b/.exec(withoutReasoning(text))?.[1];
  if (!choice) return 'blank';
  return choice === LETTERS[correctIndex] ? 'right' : 'wrong';
}
