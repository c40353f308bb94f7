import { stemmer } from 'stemmer';

/** Words that say how a student asks, in English and Hinglish, and not what about. */
const FILLER = new Set(
  `a about actually after again all also always am an and another any anyone anything are as ask asked asks at basically be
  because been before being between bit both bro but by can cannot cant chapter clear come comes coming concept confuse confused
  confusing confusion could define definition detail did diff differ difference different differently do does doesnt doing done dont doubt
  each easy even ever exact exactly exam example explain find for forget forgetting forgot from get gets getting give given go goes
  going got had happen happens has have having he hello help her here hey hi him his how i idea if im important in into is isnt it its just keep
  key kind kindly know let like m make many may me mean meaning means meant might mixing much must my name need never no not notes now of off ok okay
  on one only or other our out over please pls plz points put question quick quickly really remember revise s said same say says see she
  short should show simple simply sir so solve some someone something still such summarise summarize summary suppose take taken tell term than thank
  thanks that the their them then there these they thing things this those to too topic u understand up us use used using versus very vs want was
  way we were what whats when where whether which while who whom why will with without word words would you your
  already calculate calculated calculating called compute everything formula formulas list mix right sums trick wat whos whose wont didnt else ways joke lol bye na ji padta padega chahiye milta milega
  aur bata batao bhai bhi hai hain ho hoga hota hote hoti hum ka kab kaise kar karna karte kaun ke ki kitna kitne kitni ko kya kyu kyun lagta liye maam mam
  matlab mein nahi pe samajh samjhao se toh wala yaar`.split(/\s+/),
);

/**
 * Lower-case words and figures. "P/V" and "M&A" are one word each, and "AS 2" is `as2`, which outlives its filler.
 * "Start-up" is both its halves and their whole, since it is typed either way.
 */
export const wordsOf = (text: string): string[] =>
  text
    .toLowerCase()
    .replace(/['’]|(?<=\b[a-z])[/&.](?=[a-z]\b)|(?<=\d),(?=\d)/g, '')
    .replace(/\bindas\b/g, 'ind as')
    .replace(/\b(as|cas|sa|sca|gstr|cra|itr)[ -]?(\d{1,3}[a-c]?)\b(?![%.,]\d|%)/g, '$1$2')
    .replace(/\b([a-z]+)-([a-z]+)\b/g, '$1 $2 $1$2')
    .match(/[\p{L}\p{M}\d]+/gu) ?? [];

export const isFiller = (word: string): boolean => FILLER.has(word);

/** One form for "amortised", "amortize" and "amortisation". */
export const rootOf = (word: string): string =>
  stemmer(word.replace(/(?<=..)is(?=e[sdr]?$|ing$|ation)/, 'iz').replace(/(?<=...)our/, 'or'));

export const termsOf = (text: string): string[] =>
  wordsOf(text)
    .filter((word) => !isFiller(word))
    .map(rootOf);

/** Neighbouring terms as one, so that "working capital" outranks "working" and "capital" apart. */
export const pairsOf = (terms: string[]): string[] => terms.slice(1).map((term, index) => `${terms[index]} ${term}`);

function overlap(one: string, other: string): number {
  const [first, second] = [one, other].map((text) => new Set(termsOf(text).filter((term) => !/^\d+$/.test(term))));
  const shared = [...(first ?? [])].filter((term) => second?.has(term)).length;
  return (2 * shared) / ((first?.size ?? 0) + (second?.size ?? 0) || 1);
}

const lastSentenceOf = (text: string) =>
  text
    .trim()
    .split(/[.?,]\s+|\n/)
    .at(-1) ?? '';

/** How alike two problems are, from 0 to 1: in all their words, and in what they end by asking. */
export const likeness = (one: string, other: string): number =>
  (2 * overlap(one, other) + overlap(lastSentenceOf(one), lastSentenceOf(other))) / 3;

const LEAST_TITLE_MATCH = 0.65;

/** The first of those whose title the text most nearly is, if it is nearly any. */
export function bestTitled<T extends { titles: string[] }>(text: string, candidates: T[]): T | undefined {
  const scores = candidates.map(({ titles }) => Math.max(...titles.map((title) => overlap(text, title))));
  return candidates[scores.indexOf(Math.max(LEAST_TITLE_MATCH, ...scores))];
}
