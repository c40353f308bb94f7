import { amountsIn, type Amount } from '../amounts.ts';

const COUNTED =
  'units?|orders?|batch(?:es)?|workers?|employees?|machines?|trucks?|bus(?:es)?|trips?|rooms?|shares?|' +
  'contracts?|items?|pieces?|tickets?|passengers?|students?|customers?|box(?:es)?|runs?';
const MEASURED = 'kgs?|tonnes?|tons?|litres?|metres?|km|hours?|hrs?|minutes?|days?|weeks?|months?|years?|times|per';
const COUNTED_NOUN = new RegExp(String.raw`^ ?(?:${COUNTED})\b`);
const UNIT = new RegExp(String.raw`^ ?(?:[a-z]+ )?(?:${COUNTED}|${MEASURED})\b`);

const WORD_BEFORE = /(\p{L}+)\.?[ -]?#?$/u;
const LEADS_TO_AMOUNT =
  /^(?:about|approx|approximately|around|nearly|roughly|exactly|only|just|of|by|to|is|are|at|be|than|equals?|profit|loss|gain|adverse|favou?rable|increase|decrease|surplus|deficit|debit|credit|usd)$/;
const LEADS_TO_REFERENCE = /^(?:section|sec|clause|para|paragraph|rule|article|regulation|chapter|as|sa|cas|version)$/;
const ORDINAL_OR_DATE =
  /^(?:st|nd|rd|th)\b|^ (?:january|february|march|april|may|june|july|august|september|october|november|december)\b/;

/** Marks that make a number part of a larger one: 2½, 10², √2, 2π. */
const OTHER_NUMERALS = /[\p{No}√π]|\bsqrt\b/u;

/** "Machine 2", "Ind AS 116", "3rd year": a number that names a thing and measures nothing. */
function isName({ before, after, isMoney, isGrouped, scale, decimals }: Amount): boolean {
  if (isMoney) return false;
  if (ORDINAL_OR_DATE.test(after)) return true;
  const word = WORD_BEFORE.exec(before)?.[1];
  if (word === undefined || LEADS_TO_AMOUNT.test(word) || isGrouped || scale !== 1 || UNIT.test(after)) return false;
  return decimals === 0 || LEADS_TO_REFERENCE.test(word);
}

/** The quantity that an option states, or null unless it holds exactly one number and that is more than a name. */
export function quantityOf(option: string): Amount | null {
  const [amount, another] = amountsIn(option);
  return amount && !another && !OTHER_NUMERALS.test(option) && !isName(amount) ? amount : null;
}

/** Whether it counts things that come only whole, such as units or workers. */
export const countsWholeThings = ({ after }: Amount): boolean => COUNTED_NOUN.test(after);
