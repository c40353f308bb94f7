import type { Dice } from '../family.ts';
import { figure } from '../units.ts';

export const ascending = (values: readonly number[]): number[] => values.toSorted((a, b) => a - b);

/** 4, 7, 12 */
export const listed = (values: readonly number[]): string => values.map((value) => figure(value)).join(', ');

/** 4 + 7 + 12 */
export const added = (values: readonly number[]): string => values.map((value) => figure(value)).join(' + ');

/** A figure inside a formula, bracketed when it is negative. */
export const term = (value: number, decimals = 2): string =>
  value < 0 ? `(${figure(value, decimals)})` : figure(value, decimals);

export const drawSeries = (dice: Dice, count: number, from: number, to: number, step = 1): number[] =>
  Array.from({ length: count }, () => dice.between(from, to, step));

export function valueAt<T>(values: readonly T[], index: number): T {
  const value = values.at(index);
  if (value === undefined) throw new RangeError(`A series of ${values.length} has no place ${index}`);
  return value;
}

/** A frequency distribution with five classes of one width. */
export interface Grouped {
  start: number;
  width: number;
  frequencies: number[];
}

/** None runs past 100, since the classes may be marks. */
const CLASS_LAYOUTS = [
  { start: 0, width: 10 },
  { start: 10, width: 10 },
  { start: 20, width: 10 },
  { start: 0, width: 20 },
];

/** The middle class is the most frequent, as it is in most real data. */
export const drawGrouped = (dice: Dice): Grouped => ({
  ...dice.oneOf(CLASS_LAYOUTS),
  frequencies: [
    dice.between(3, 12),
    dice.between(8, 22),
    dice.between(24, 36),
    dice.between(8, 22),
    dice.between(3, 12),
  ],
});

export const groupedTable = ({ start, width, frequencies }: Grouped, noun: string): string =>
  frequencies
    .map((count, index) => `${start + index * width}–${start + (index + 1) * width}: ${count} ${noun}`)
    .join('\n');

/** A slip that takes a probability or a correlation to 1 or beyond gives itself away, so it is not offered. */
export const ifPossible = (value: number): number => (Math.abs(value) < 0.999 ? value : NaN);
