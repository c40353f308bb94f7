import { Decimal } from 'decimal.js';
import { amountsIn, type Amount } from '../amounts.ts';
import { evaluateArithmetic } from '../arithmetic.ts';
import { countsWholeThings, quantityOf } from './quantity.ts';

/** Present-value and other tables are rounded, so an option may be this far from the exact result. */
const TOLERANCE = 0.01;

export type CalculationOutcome =
  { finding: 'unchecked' | 'singles out the key' } | { finding: 'disagrees'; result: string };

/** 40% may stand for 0.4 or for 40, and ₹2.5 lakh for 250000 or for 2.5, depending on how the working was done. */
const scalesOf = ({ scale }: Amount) => (scale === 1 ? [1] : [scale, 1]);

const gapAt = (amount: Amount, scale: number, result: Decimal) => amount.face.times(scale).minus(result).abs();
const gap = (amount: Amount, result: Decimal) =>
  Decimal.min(...scalesOf(amount).map((scale) => gapAt(amount, scale, result)));

function isClose(amount: Amount, result: Decimal): boolean {
  const halfOfLastDigit = new Decimal(`5e-${amount.decimals + 1}`);
  return scalesOf(amount).some((scale) =>
    gapAt(amount, scale, result).lte(Decimal.max(result.abs().times(TOLERANCE), halfOfLastDigit.times(scale))),
  );
}

/** Part of a unit cannot be sold, so 3,334 units may stand for 3,333.3. */
const isRoundedUp = (key: Amount, result: Decimal) =>
  !key.isMoney && key.scale === 1 && key.face.eq(result.ceil()) && (countsWholeThings(key) || isClose(key, result));

/** Works the calculation out and holds the keyed option against it. */
export function checkCalculation(calculation: string, options: string[], correctIndex: number): CalculationOutcome {
  const exact = evaluateArithmetic(calculation);
  const written = exact && options.map(quantityOf);
  const key = written?.[correctIndex];
  if (!exact || !written || !key) return { finding: 'unchecked' };

  // Direction is usually given in words, such as (A) or "loss". Signs count only once an option carries one.
  const result = written.some((amount) => amount?.face.isNegative()) ? exact : exact.abs();
  const keyGap = gap(key, result);
  const nearer = written.filter((amount) => amount && gap(amount, result).lt(keyGap));
  const agrees =
    (isClose(key, result) && nearer.length === 0) ||
    (isRoundedUp(key, result) && nearer.every((amount) => amount?.face.eq(result.floor())));
  if (!agrees) return { finding: 'disagrees', result: exact.toSignificantDigits(10).toString() };

  const hasRival = options.some(
    (option, index) => index !== correctIndex && amountsIn(option).some((amount) => gap(amount, result).lte(keyGap)),
  );
  return { finding: hasRival ? 'unchecked' : 'singles out the key' };
}
