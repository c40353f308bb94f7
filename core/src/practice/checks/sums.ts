import { evaluateArithmetic } from '../arithmetic.ts';
import { UNIT_WORD } from './quantity.ts';

/** Such a word after a figure takes no part in the sum: "400 hours × ₹50". */
const UNIT_AFTER_FIGURE = new RegExp(
  String.raw`(?<=\d) (?!per\b|times\b)(?:${UNIT_WORD})\b(?= ?[-+−×x*÷/)=](?![a-z]))`,
  'gi',
);
const FIGURES = /^(?:[\d%₹()+\-−–×*÷/^√²³ ]|[.,](?=\d)|x(?= ?[₹\d(]))+/;
/** The same, for text that has been turned back to front. */
const FIGURES_BACKWARDS = /^(?:[\d%₹()+\-−–×*÷/^√²³ ]|(?<=\d)[.,](?=\d)|(?<=[₹\d(] ?)x(?= ?[\d)%]))+/;

/** After anything else a sum may be only the tail of one: "sales − 500 + 20", "20% of 500 + 10", "log 2 + 3". */
const MAY_PRECEDE = /(?:^|[=≈:;.]|\b(?:is|are|was|be|so|then|and|gives|leaves|since|because)|[a-z]{2},)$/i;
/** Likewise for what follows its result: not "x", "of sales", "× rate", "½" or ": 1". */
const MAY_FOLLOW = /^(?:$|[=≈;]|[.,](?!\d)|(?!(?:of|in|to)\b)[a-z]{2}|a [a-z]|\([AF]\))/;
const SCALED = /\b(?:lakhs?|lacs?|crores?|thousand|million|billion|pais[ae]|points?|bps|per ?cent|k)\b|%|\(₹/i;
const TIMED = /\b(?:years?|months?|weeks?|days?|hours?|minutes?)\b/i;
const TENS = [1e2, 1e3, 1e4, 1e5, 1e6, 1e7, 1e9];
const TIMES = [7, 12, 24, 30, 52, 60, 360, 365];

const backwards = (text: string) => [...text].reverse().join('');

/** "20% + 5%" is 0.25, and also 25 before a result of "25%". */
const valuesOf = (sum: string): number[] =>
  [...new Set([sum, sum.replaceAll('%', '')])].flatMap((text) => evaluateArithmetic(text)?.abs().toNumber() ?? []);

function sumBefore(text: string): string | null {
  const sum = backwards(FIGURES_BACKWARDS.exec(backwards(text))?.[0] ?? '');
  const lead = text.slice(0, text.length - sum.length);
  const isListNumber = lead === '' && /^ *(?:\(?\d+\) |[-+−] )/.test(sum);
  return MAY_PRECEDE.test(lead) && !isListNumber && !/\d ?:$/.test(lead.replace(/\b(?:step|year) \d+:$/i, ''))
    ? sum
    : null;
}

function resultAfter(text: string): string | null {
  const result = (FIGURES.exec(text)?.[0] ?? '').replace(/\($/, '');
  const rest = text.slice(result.length);
  return MAY_FOLLOW.test(rest) && !/^\w+ (?:and )?\d/.test(rest) ? result.trim() : null;
}

/**
 * Each "sum = result" in a text whose two sides are plain arithmetic, with whether they are equal in size: to the
 * result's last digit, or within `tolerance`. A line that names a scale or a unit of time may change between them.
 */
export function sumsIn(text: string, tolerance: number): { sum: string; holds: boolean }[] {
  return text.split('\n').flatMap((line) => {
    const sides = line
      .replace(/\bRs\.? ?/g, '₹')
      .replace(UNIT_AFTER_FIGURE, '')
      .split(/(?<![<>!])=/);
    return sides.slice(1).flatMap((after, index) => {
      const [sum, result] = [sumBefore(sides[index] ?? ''), resultAfter(after)];
      const [lefts, rights] =
        sum && result && /[\d%)] ?[-+−–×x*÷/^]|[√²³]/.test(sum) ? [valuesOf(sum), valuesOf(result)] : [];
      if (!result || !lefts?.length || !rights?.length) return [];

      const unit = after.slice(0, after.indexOf(result) + result.length + 20);
      const factors = [...(SCALED.test(unit) && !result.includes('%') ? TENS : []), ...(TIMED.test(unit) ? TIMES : [])];
      const lastDigit = 10 ** -(/\.(\d+)\D*$/.exec(result)?.[1]?.length ?? 0);
      const isRoundedUp = (left: number, right: number) => !/[₹%]/.test(result) && Math.ceil(left - 1e-9) === right;
      const holds = lefts
        .flatMap((left) => [left, ...factors.flatMap((factor) => [left * factor, left / factor])])
        .some((left) =>
          rights.some((right, reading) => {
            const worth = reading === 0 && result.endsWith('%') ? lastDigit / 100 : lastDigit;
            return Math.abs(left - right) <= Math.max(0.51 * worth, tolerance * right) || isRoundedUp(left, right);
          }),
        );
      return [{ sum: `${sum?.trim()} = ${result}`, holds }];
    });
  });
}
