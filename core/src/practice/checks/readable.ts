/** JSON turns `\frac`, `\times`, `\beta` and `\right` into control characters. Direction marks can reorder digits. */
const CONTROL = /(?!\r?\n)[\p{Cc}\p{Cs}\u202a-\u202e\u2066-\u2069]/u;

const COMMON_COMMANDS =
  'times|cdot|div|[dt]?frac|sqrt|text[a-z]*|math[a-z]+|left|right|[lg]eq?|neq?|approx|pm|sum|to|[rR]ightarrow|c[au]p|' +
  'alpha|beta|[dD]elta|[sS]igma|mu|pi|rho|lambda|theta|infty|q?quad|[lc]?dots';

const LATEX = [
  /\\[()[\]{}%$&_,;!]/,
  /\\[a-zA-Z]+\{/,
  // Straight after a word, a backslash may be a slash or part of a path, so there only known commands count.
  /(?<![\p{L}:])\\[a-zA-Z]{2,}/u,
  new RegExp(String.raw`\\(?:${COMMON_COMMANDS})(?![a-zA-Z])`),
  // JSON turns the start of \neq, \nabla or \not into a line break.
  /\n(?:eq|abla|otin|ot|eg|ewline|oindent|leq|geq|olimits|onumber)(?![a-zA-Z.])/,
  /\ne(?: ?\d| [a-zA-Z]{1,3}\b(?<! is))|\$\nu\b|\nu[$_^]| \ne /,
];

/** Whether the text can be shown as it is: no LaTeX, and no control character but a line break. */
export const isReadable = (text: string): boolean => !CONTROL.test(text) && !LATEX.some((sign) => sign.test(text));
