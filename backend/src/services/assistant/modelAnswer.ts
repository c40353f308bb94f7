import { beginsInReasoning, withoutReasoning } from '@cma/core/reasoning.ts';
import type { Logger } from 'pino';
import type { Model, ModelRequest } from '../ai/model.ts';

/** Far more than the tokens asked for can hold, so only a runaway reply is longer. */
const MAX_ANSWER_LENGTH = 30_000;

/** Models whose replies begin inside reasoning. Nothing of theirs is shown before the closing mark. */
const unmarked = new WeakSet<Model>();

const readable = (text: string) =>
  withoutReasoning(text)
    .replace(/(?![\t\n])[\p{Cc}\p{Cs}]/gu, '')
    .trim();

/** Starts a model's answer. `draft` gives what may be shown of it so far. */
export function askModel(model: Model, request: ModelRequest, log: Logger) {
  let written = '';
  async function whole(): Promise<string | null> {
    const { text, ending, status } = await model.ask({ ...request, onText: (piece) => (written += piece) });
    if (beginsInReasoning(text)) unmarked.add(model);
    const answer = readable(text);
    // Half a working can mislead.
    if (ending === 'complete' && answer !== '' && answer.length <= MAX_ANSWER_LENGTH) return answer;
    if (ending !== 'cancelled') log.warn({ ending, status }, 'The model gave no answer');
    return null;
  }
  function draft(): string {
    if (unmarked.has(model) && !beginsInReasoning(written)) return '';
    // The last word may be half of a figure or of a mark.
    const end = Math.max(written.lastIndexOf(' '), written.lastIndexOf('\n'), 0);
    return readable(written.slice(0, end)).slice(0, MAX_ANSWER_LENGTH);
  }
  return { answer: whole(), draft };
}
