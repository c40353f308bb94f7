import type { ModelReply } from '../ai/model.ts';

/** Far more than the tokens asked for can hold, so only a runaway reply is longer. */
const MAX_ANSWER_LENGTH = 30_000;

const THINK_TAG = /<(\/?)think(?:ing)?>/gi;

/** Drops each `<think>` block, an unclosed one too, and all before a lone `</think>`. */
function withoutReasoning(text: string): string {
  let kept = '';
  let from = 0;
  let thinking = false;
  for (const tag of text.matchAll(THINK_TAG)) {
    const closes = tag[1] === '/';
    if (!thinking) kept = closes ? '' : kept + text.slice(from, tag.index);
    thinking = !closes;
    from = tag.index + tag[0].length;
  }
  return thinking ? kept : kept + text.slice(from);
}

/** What the student may read. Null unless the model finished, since half a working can mislead. */
export function wholeAnswer({ text, ending }: ModelReply): string | null {
  if (ending !== 'complete') return null;
  const answer = withoutReasoning(text)
    .replace(/(?![\t\n])[\p{Cc}\p{Cs}]/gu, '')
    .trim();
  return answer !== '' && answer.length <= MAX_ANSWER_LENGTH ? answer : null;
}
