const SYMBOLS = new Map(
  Object.entries({
    times: '×',
    cdot: '×',
    div: '÷',
    pm: '±',
    approx: '≈',
    neq: '≠',
    le: '≤',
    leq: '≤',
    ge: '≥',
    geq: '≥',
    sum: 'Σ',
    infty: '∞',
    to: '→',
    rightarrow: '→',
    Rightarrow: '⇒',
    implies: '⇒',
    dots: '…',
    cdots: '…',
    ldots: '…',
    alpha: 'α',
    beta: 'β',
    mu: 'μ',
    pi: 'π',
    rho: 'ρ',
    sigma: 'σ',
    Delta: 'Δ',
    Sigma: 'Σ',
    left: '',
    right: '',
    quad: ' ',
    qquad: ' ',
    displaystyle: '',
  }),
);

/** `\( \)`, `\[ \]`, `$$ $$`, and `$ $` only where it hugs a command or script, since `$40 and $25` is money. */
const FORMULA =
  /\\\(([^]{1,2000}?)\\\)|\\\[([^]{1,2000}?)\\\]|\$\$([^]{1,2000}?)\$\$|(?<!\\)\$(?=[^$\n]{0,500}[\\^_])([^\s$](?:[^$\n]{0,500}[^\s$\\])?)\$(?!\d)/g;

const GROUP = String.raw`\s*\{([^{}]*)\}`;
const WORDS = new RegExp(String.raw`\\(?:text(?:bf|it|rm)?|math(?:bf|it|rm)|boxed|operatorname)${GROUP}`, 'g');
const FRACTION = new RegExp(String.raw`\\[dt]?frac${GROUP}${GROUP}`, 'g');
const ROOT = new RegExp(String.raw`\\sqrt${GROUP}`, 'g');
const SCRIPT = new RegExp(String.raw`([_^])${GROUP}`, 'g');
const MAX_NESTING = 8;

/** Bracketed unless it is one figure or a name, so that the order of working is kept. */
const term = (text: string) => (/^(?:[\p{L} ]*|[\d ,.₹%]*)$/u.test(text) ? text.trim() : `(${text.trim()})`);

function fraction(whole: string, top: string, bottom: string, at: number, formula: string): string {
  const quotient = `${term(top)} ÷ ${term(bottom)}`;
  const standsAlone =
    /(?:^|[=≈+\-({])\s*$/.test(formula.slice(0, at)) && /^\s*(?:$|[=≈+\-)}])/.test(formula.slice(at + whole.length));
  return standsAlone ? quotient : `(${quotient})`;
}

function plain(latex: string): string {
  let formula = latex
    .replace(/\\([a-z]+)/gi, (command, name: string) => SYMBOLS.get(name) ?? command)
    .replace(/\{,\}/g, ',');
  for (let depth = 0; depth < MAX_NESTING; depth += 1) {
    formula = formula
      .replace(WORDS, '$1')
      .replace(SCRIPT, (_, sign: string, text: string) => sign + (/^(?:\d+|\w)$/.test(text) ? text : `(${text})`))
      .replace(ROOT, '√($1)')
      .replace(FRACTION, fraction);
  }
  return formula
    .replace(/\\(?:begin|end)\{align\w*\*?\}|(?<!\\)&|\\!/g, '')
    .replace(/\s+|\\([\\,;: ])/g, (_, escaped?: string) => (escaped === '\\' ? '\n' : ' '))
    .trim();
}

/** Rewrites the LaTeX that models slip into as plain arithmetic. A command that is not known is left as written. */
export const plainFormulas = (text: string): string =>
  text.replace(FORMULA, (_, inline?: string, block?: string, doubled?: string, single?: string) =>
    plain(inline ?? block ?? doubled ?? single ?? ''),
  );
