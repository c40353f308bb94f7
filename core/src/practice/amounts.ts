import { Decimal } from 'decimal.js';
import { GROUPED_DIGITS } from './arithmetic.ts';

/** One number in an option, with what is written around it. */
export interface Amount {
  /** The signed number as written: 2.5 in "₹2.5 lakh". */
  face: Decimal;
  /** What one of it is worth: 100000 for lakh, 0.01 for %, otherwise 1. */
  scale: number;
  decimals: number;
  isGrouped: boolean;
  isMoney: boolean;
  before: string;
  after: string;
}

const SCALES: [words: string, scale: number][] = [
  ['%', 0.01],
  ['thousands?|k', 1e3],
  ['lakhs?|lacs?', 1e5],
  ['millions?|mn', 1e6],
  ['crores?|cr', 1e7],
  ['billions?|bn', 1e9],
];
const SCALE_TESTS = SCALES.map(([words, scale]) => ({ pattern: new RegExp(`^(?:${words})$`), scale }));
const scaleOf = (word = '') => SCALE_TESTS.find(({ pattern }) => pattern.test(word))?.scale ?? 1;

const DIGITS = String.raw`(?:${GROUPED_DIGITS}|\d+)(?:\.\d+)?|(?<![\p{L}\d.])\.\d+`;
// "Cr" is crore only beside a decimal or small figure: "₹5,000 Cr" is a credit balance.
const SCALE_WORD = String.raw`%|(?:${SCALES.slice(1)
  .map(([words]) => words)
  .join('|')})(?!\p{L})(?<!\d{3} ?cr)`;
const NUMBER = new RegExp(`(${DIGITS})(?: ?(${SCALE_WORD}))?`, 'gu');
const MINUS_BEFORE = /(?:^- ?|(?<![\p{L}\d)%])-)[₹$€£]?$/u;
const BRACKETED = new RegExp(String.raw`^([₹$€£]?)\( ?([₹$€£]?(?:${DIGITS})(?: ?(?:${SCALE_WORD}))?) ?\)`, 'u');

/** Lower case and single spaces, with one spelling for rupees, per cent and minus. */
function tidy(text: string): string {
  return text
    .normalize('NFC')
    .toLowerCase()
    .replace(/\p{Cf}/gu, '')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/[−–—‐‑]/g, '-')
    .replace(/\(([-+])\) ?/g, '$1')
    .replace(/(?<=\d) ?\/-/g, '')
    .replace(/(?<=\d) ?per ?cent\b/g, '%')
    .replace(/(?:₹|₨|\b(?:rs|re|inr|rupees?)\.?) ?(?=[-+(]? ?\d)|₹ /g, '₹')
    .replace(NUMBER_THEN_RUPEES, '₹$1')
    .replace(/([₹$€£]) ?([-+]) ?/g, '$2$1')
    .replace(BRACKETED, '-$1$2')
    .replace(/^\+ ?/, '');
}
const NUMBER_THEN_RUPEES = new RegExp(
  String.raw`(?<![\d,.])₹?((?:${DIGITS})(?: ?(?:${SCALE_WORD}))?) ?(?:₹(?!\d)|(?:rupees?|inr|rs)\b)`,
  'gu',
);

const sizeOf = (digits: string) => new Decimal(digits.replace(/,/g, ''));

/** Every number in the text. A minus sign, or accountants' brackets at the start, makes one negative. */
export function amountsIn(text: string): Amount[] {
  const tidied = tidy(text);
  return [...tidied.matchAll(NUMBER)].map(({ 0: whole, 1: digits = '', 2: word, index }) => {
    const before = tidied.slice(0, index);
    return {
      face: MINUS_BEFORE.test(before) ? sizeOf(digits).neg() : sizeOf(digits),
      scale: scaleOf(word),
      decimals: digits.split('.')[1]?.length ?? 0,
      isGrouped: digits.includes(','),
      isMoney: /[₹$€£] ?$/.test(before),
      before,
      after: tidied.slice(index + whole.length),
    };
  });
}

/** Equal for two texts that differ only in case, spacing, a closing full stop or the way an amount is written. */
export const comparable = (text: string): string =>
  tidy(text)
    .replace(/₹(?=\.?\d)/g, '')
    .replace(NUMBER, (_, digits: string, word?: string) =>
      // The marks keep "1 1/2" apart from "11/2" once the spaces are gone.
      word === '%' ? `‹${sizeOf(digits).toFixed()}›%` : `‹${sizeOf(digits).times(scaleOf(word)).toFixed()}›`,
    )
    .replace(/ |\.$/g, '');
