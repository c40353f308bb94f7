import MarkdownIt, { type StateInline } from 'markdown-it';
import { plainFormulas } from './plainFormulas.ts';

/** A table of more columns is shown as it was written: each cell is a view, and short rows are padded with them. */
const MAX_COLUMNS = 16;

/**
 * Only these rules are on. Links and images would reach outside the app. The others take a working for markup:
 * `2(c)` for ©, `> 0` for a quotation, a ruled total for a heading, an indented line for code.
 */
const RULES = ['heading', 'list', 'fence', 'hr', 'backticks', 'emphasis', 'escape', 'newline'];

/** Only `**bold**` is emphasis. `500*12*3`, `2**3` and `F_1` are sums, and `____` is a blank. */
function keepSigns(state: StateInline, silent: boolean): boolean {
  const { src, pos, posMax } = state;
  const sign = src[pos];
  if (sign !== '*' && sign !== '_') return false;
  let end = pos + 1;
  while (end < posMax && src[end] === sign) end += 1;
  const isPower = /[\w)]/.test(src.charAt(pos - 1)) && /[\w(]/.test(src.charAt(end));
  if (sign === '*' && end - pos > 1 && !isPower) return false;
  if (!silent) state.pending += src.slice(pos, end);
  state.pos = end;
  return true;
}

/** Reads an answer's Markdown, and leaves its figures as they were written. */
export const answerParser = new MarkdownIt('zero').enable(RULES);
answerParser.inline.ruler.before('emphasis', 'signs', keepSigns);
answerParser.core.ruler.after('normalize', 'formulas', (state) => {
  state.src = plainFormulas(state.src);
  const tooWide = state.src.split('\n').some((line) => line.split('|').length > MAX_COLUMNS + 2);
  state.md[tooWide ? 'disable' : 'enable']('table');
});
