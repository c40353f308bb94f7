// A model's reasoning is never read or shown. These marks are the one rule for where it begins and ends.

/** `<think>`, Mistral's `[THINK]`, Gemma's `<|channel>thought` and Harmony's `<|channel|>analysis`. */
const OPENS = String.raw`<think(?:ing)?>|\[think\]|<\|channel>|<\|channel\|>(?:analysis|commentary)`;
const CLOSES = String.raw`<\/think(?:ing)?>|\[\/think\]|<channel\|>|<\|channel\|>final(?:\s*<\|constrain\|>\w*)?<\|message\|>`;

export const REASONING_MARK = `${OPENS}|${CLOSES}`;

const MARKS = new RegExp(REASONING_MARK, 'gi');
const CLOSING = new RegExp(CLOSES, 'i');
const TURN_MARKS = /<\|start\|>(?:assistant)?|<\|(?:end|return)\|>/g;

export const closesReasoning = (mark: string): boolean => CLOSING.test(mark);

/** Whether the reply began inside reasoning, as when the opening mark is part of the prompt's template. */
export const beginsInReasoning = (text: string): boolean => closesReasoning(text.match(MARKS)?.[0] ?? '');

/** Drops each block of reasoning, an unclosed one too, and all before a lone closing mark. */
export function withoutReasoning(text: string): string {
  let kept = '';
  let from = 0;
  let thinking = false;
  for (const { 0: mark, index } of text.matchAll(MARKS)) {
    const closes = closesReasoning(mark);
    if (!thinking) kept = closes ? '' : kept + text.slice(from, index);
    thinking = !closes;
    from = index + mark.length;
  }
  return (thinking ? kept : kept + text.slice(from)).replace(TURN_MARKS, '');
}
