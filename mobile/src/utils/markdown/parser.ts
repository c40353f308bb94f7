import MarkdownIt, { type StateInline } from 'markdown-it';
import { plainFormulas } from './formulas.ts';
import { withWholeTables } from './tables.ts';

/**
 * Only these rules are on. Links and images would reach outside the app. The others take a working for markup:
 * `2(c)` for ©, `> 0` for a quotation, a ruled total for a heading, an indented line for code.
 */
const RULES = ['heading', 'list', 'fence', 'hr', 'backticks', 'emphasis', 'escape', 'entity', 'newline'];

/** Only `**bold**` is emphasis. `500*12*3`, `2**3` and `F_1` are sums, and `____` is a blank. */
function keepSigns(state: StateInline, silent: boolean): boolean {
  const { src, pos, posMax } = state;
  const sign = src[pos];
  if (sign !== '*' && sign !== '_') return false;
  let end = pos + 1;
  while (end < posMax && src[end] === sign) end += 1;
  // Between letters it is bold, as in a memory aid's **A**ssets.
  const isPower =
    /[\w)]/.test(src.charAt(pos - 1)) &&
    /[\w(]/.test(src.charAt(end)) &&
    !/^[a-z]{2}$/i.test(src.charAt(pos - 1) + src.charAt(end));
  if (sign === '*' && end - pos > 1 && !isPower) return false;
  if (!silent) state.pending += src.slice(pos, end);
  state.pos = end;
  return true;
}

const TAG = /<br ?\/?>|<(su[bp])>([^<\n]{1,40})<\/\1>/iy;

/** The three tags that models use for layout become text. No HTML is ever passed on. */
function readTags(state: StateInline, silent: boolean): boolean {
  TAG.lastIndex = state.pos;
  const [whole, name, script = ''] = TAG.exec(state.src) ?? [];
  if (!whole) return false;
  if (!silent && !name) state.push('softbreak', 'br', 0);
  if (!silent && name)
    state.pending += (/p/i.test(name) ? '^' : '_') + (/^(?:\d+|\w)$/.test(script) ? script : `(${script})`);
  state.pos += whole.length;
  return true;
}

/** Reads the Markdown of an answer or of the notes, and leaves its figures as they were written. */
export const markdownParser = new MarkdownIt('zero').enable(RULES);
markdownParser.inline.ruler.before('emphasis', 'signs', keepSigns);
markdownParser.inline.ruler.before('emphasis', 'tags', readTags);
markdownParser.core.ruler.after('normalize', 'figures', (state) => {
  const plain = plainFormulas(state.src);
  const tabled = withWholeTables(plain);
  state.src = tabled ?? plain;
  state.md[tabled === null ? 'disable' : 'enable']('table');
});

/** A list item keeps the number or sign that it was written with. Only a star before words is a bullet. */
export function markerOf(markup: string, number: string, content: string): string {
  return markup === '*' && /\p{L}/u.test(content) ? '•' : number + markup;
}
