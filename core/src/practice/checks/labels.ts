const SERIES = [
  ['a', 'b', 'c', 'd'],
  ['1', '2', '3', '4'],
  ['i', 'ii', 'iii', 'iv'],
];

/** `A)`, `(a)`, `[A]`, `A.`, `A:`, `A -` or `Option A:`. After a digit only `)` or `. ` counts: 1.5 and 1 : 2 are values. */
const LABEL =
  /^\s*(?:(?:option|choice)\s+)?(?:[([]?([a-d1-4]|i{1,3}|iv)[)\]][.:]?|([a-d]|i{1,3}|iv)(?:[.:](?![a-z]\.)|\s[-–—]\s)|([1-4])\.\s)\s*/i;

/** "(i) only" and "(a) and (b)" begin with a reference, not a label. */
const GOES_ON = /^(?:(?:only|alone)\W*$|(?:and|or|but)\s|[&,])/i;

function split(text: string) {
  const [whole = '', bracketed, lettered, numbered] = LABEL.exec(text) ?? [];
  return { label: (bracketed ?? lettered ?? numbered)?.toLowerCase(), rest: text.slice(whole.length) };
}

/** The options without their labels, when all four are labelled in order. An initial, as in "D. Durand", stays. */
export function withoutLabels(options: string[]): string[] {
  const parts = options.map(split);
  const isLabelled =
    SERIES.some((series) => parts.every(({ label }, index) => label === series[index])) &&
    parts.some(({ rest }) => rest !== '') &&
    !parts.some(({ rest }) => GOES_ON.test(rest));
  return isLabelled ? withoutLabels(parts.map(({ rest }) => rest)) : options;
}

/** The answer without its label, when that is the keyed option's label in any style. */
export function withoutLabelOf(keyed: string, answer: string): string {
  const { label, rest } = split(answer);
  const own = split(keyed);
  return own.label === undefined ? answer : withoutLabelOf(own.rest, label === own.label ? rest : answer);
}
