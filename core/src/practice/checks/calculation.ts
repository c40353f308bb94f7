import { Decimal } from 'decimal.js';
import { amountsIn, type Amount } from '../amounts.ts';
import { evaluateArithmetic } from '../arithmetic.ts';
import { countsWholeThings, quantitiesOf } from './quantity.ts';

/** Present-value and other tables are rounded, so an option may be this far from the exact result. */
const TOLERANCE = 0.01;

export type CalculationOutcome =
  { finding: 'unusable' | 'agrees' | 'singles out the key' } | { finding: 'disagrees'; result: string };

/** 40% may stand for 0.4 or for 40, and ₹2.5 lakh for 250000 or for 2.5, depending on how the working was done. */
function scalesOf({ scale, after }: Amount): number[] {
  if (/^ ?(?:basis points?|bps?)\b/.test(after)) return [0.0001, 0.01, 1];
  if (/^ ?(?:pais[ae]|(?:percentage )?points?)\b/.test(after)) return [0.01, 1];
  return scale === 1 ? [1] : [scale, 1];
}

const gapAt = (amount: Amount, scale: number, result: Decimal) => amount.face.times(scale).minus(result).abs();
const gap = (amount: Amount, result: Decimal) =>
  Decimal.min(...scalesOf(amount).map((scale) => gapAt(amount, scale, result)));

export function isClose(amount: Amount, result: Decimal): boolean {
  const halfOfLastDigit = new Decimal(`5e-${amount.decimals + 1}`);
  return scalesOf(amount).some((scale) =>
    gapAt(amount, scale, result).lte(Decimal.max(result.abs().times(TOLERANCE), halfOfLastDigit.times(scale))),
  );
}

/** Part of a unit cannot be sold, so 3,334 units may stand for 3,333.3. */
const isRoundedUp = (key: Amount, result: Decimal) =>
  !key.isMoney && key.scale === 1 && key.face.eq(result.ceil()) && (countsWholeThings(key) || isClose(key, result));

/** 0.25 may be meant as 0.25%, but it is as likely to be 25% with a step left out. */
const isDoubtfulPercent = (key: Amount, result: Decimal) =>
  key.scale === 0.01 && result.abs().lt(1) && gapAt(key, 1, result).lt(gapAt(key, key.scale, result));

/** Works the calculation out, less any closing "= result", and holds the keyed option against it. */
export function checkCalculation(calculation: string, options: string[], correctIndex: number): CalculationOutcome {
  const exact = evaluateArithmetic(calculation.split(/[=≈]/, 1)[0] ?? '');
  const written = exact ? options.map(quantitiesOf) : [];
  const keyed = written[correctIndex];
  if (!exact || !keyed?.length) return { finding: 'unusable' };

  // Direction is usually given in words, such as (A) or "loss". Signs count only once an option carries one.
  const result = written.flat().some(({ face }) => face.isNegative()) ? exact : exact.abs();
  const key = keyed.reduce((nearest, each) => (gap(each, result).lt(gap(nearest, result)) ? each : nearest));
  const keyGap = gap(key, result);
  const nearer = written.flat().filter((amount) => gap(amount, result).lt(keyGap));
  const agrees =
    (isClose(key, result) && nearer.length === 0) ||
    (isRoundedUp(key, result) && nearer.every(({ face }) => face.eq(result.floor())));
  if (!agrees) return { finding: 'disagrees', result: exact.toSignificantDigits(10).toString() };

  const hasRival = options.some(
    (option, index) =>
      index !== correctIndex &&
      (written[index]?.length ? written[index] : amountsIn(option)).some((amount) => gap(amount, result).lte(keyGap)),
  );
  return { finding: hasRival || isDoubtfulPercent(key, result) ? 'agrees' : 'singles out the key' };
}

/** A small model copies the prompt's sum under a stem with no figure in it, which nobody could answer. */
export const lacksFigures = (stem: string, calculation: string | null | undefined): boolean =>
  /(?<![\d.])(?!10+\b)\d+000\b/.test(calculation?.replaceAll(',', '') ?? '') &&
  !/\d|hundred|thousand|lakh|crore|million/i.test(stem);
