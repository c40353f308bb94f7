import { Decimal } from 'decimal.js';
import { amountsIn, type Amount } from '../amounts.ts';

const COUNTED =
  'units?|orders?|batch(?:es)?|workers?|employees?|machines?|trucks?|bus(?:es)?|trips?|rooms?|shares?|' +
  'contracts?|items?|pieces?|tickets?|passengers?|students?|customers?|box(?:es)?|runs?';
const MEASURED = 'kgs?|tonnes?|tons?|litres?|metres?|km|hours?|hrs?|minutes?|days?|weeks?|months?|years?|times|per';
export const UNIT_WORD = `${COUNTED}|${MEASURED}`;
const COUNTED_NOUN = new RegExp(String.raw`^ ?(?:${COUNTED})\b`);
const UNIT = new RegExp(String.raw`^ ?(?:[a-z]+ )?(?:${UNIT_WORD})\b`);

const WORD_BEFORE = /(\p{L}+)\.?[ -]?#?$/u;
const LEADS_TO_AMOUNT =
  /^(?:about|approx|approximately|around|nearly|roughly|exactly|only|just|of|by|to|is|are|at|be|than|equals?|profit|loss|gain|adverse|favou?rable|increase|decrease|surplus|deficit|debit|credit|usd)$/;
const LEADS_TO_REFERENCE = /^(?:section|sec|clause|para|paragraph|rule|article|regulation|chapter|as|sa|cas|version)$/;
const ORDINAL_OR_DATE =
  /^(?:st|nd|rd|th)\b|^ (?:january|february|march|april|may|june|july|august|september|october|november|december)\b/;

/** Marks that make a number part of a larger one: 2½, 10², √2, 2π. */
const OTHER_NUMERALS = /[\p{No}√π]|\bsqrt\b/u;

/** 31/03/2027, 2026-27, 3:2:1, 10 to 20, 2 × 5, 3x + 4, 2 hours 30 minutes, between 10% and 12%. */
const OTHER_COMPOUND =
  /[\d%)a-z] ?[-–−:/×*÷+^=] ?[₹(]?\d|\b(?:to|in|of|between|than) ₹?\d|\d ?(?:hours?|years?|months?|minutes?),? (?:and )?\d/i;
const CLOCK_TIME = /\d:\d\d ?[ap]\.?m\b/i;
const EXACT = 9;

/** "Machine 2", "Ind AS 116", "3rd year": a number that names a thing and measures nothing. */
function isName({ before, after, isMoney, isGrouped, scale, decimals }: Amount): boolean {
  if (isMoney) return false;
  if (ORDINAL_OR_DATE.test(after)) return true;
  const word = WORD_BEFORE.exec(before)?.[1];
  if (word === undefined || LEADS_TO_AMOUNT.test(word) || isGrouped || scale !== 1 || UNIT.test(after)) return false;
  return decimals === 0 || LEADS_TO_REFERENCE.test(word);
}

/** The one quantity that several numbers make together: 3:1, 3/8, 1 1/2, or 3 years 6 months. */
function joined([first, second, third, more]: Amount[]): Amount | null {
  if (!first || !second || more) return null;
  const exactly = (face: Decimal, scale = 1) =>
    face.isFinite() ? { ...first, face, scale, decimals: EXACT, after: '' } : null;
  if (third)
    return /^ \d+\/\d/.test(first.after) ? exactly(second.face.div(third.face).plus(first.face), third.scale) : null;
  if (/^ ?[:/] ?\d/.test(first.after)) {
    const ratio = exactly(first.face.div(second.face));
    return ratio && second.face.eq(1) && first.decimals > 0 ? { ...ratio, decimals: first.decimals } : ratio;
  }
  const isSpan = /^ ?(?:years?|yrs?),? (?:and )?\d/.test(first.after) && /^ ?months?\b/.test(second.after);
  // In months, so that it may stand for a result in months or in years.
  return isSpan ? { ...second, face: first.face.times(12).plus(second.face), scale: 1 / 12 } : null;
}

/** The quantities that an option states. A number that is only a name is none, nor is a date or a ratio of three. */
export function quantitiesOf(option: string): Amount[] {
  if (!/\d/.test(option) || OTHER_NUMERALS.test(option)) return [];
  const amounts = amountsIn(option);
  const whole = joined(amounts);
  if (whole) return isName({ ...whole, decimals: 0 }) || CLOCK_TIME.test(option) ? [] : [whole];
  return OTHER_COMPOUND.test(option) && amounts.length > 1 ? [] : amounts.filter((amount) => !isName(amount));
}

/** Whether it counts things that come only whole, such as units or workers. */
export const countsWholeThings = ({ after }: Amount): boolean => COUNTED_NOUN.test(after);
