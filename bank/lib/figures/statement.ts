import { rupees } from '../units.ts';

// A statement is a list of amounts, with deductions negative. The key and the working are both written from it.

export const totalOf = (amounts: number[]): number => amounts.reduce((sum, amount) => sum + amount, 0);

/** For a `calculation`: (900 - 200 + 50). */
export const sumOf = (amounts: number[]): string => `(${amounts.join(' + ').replaceAll('+ -', '- ')})`;

/** For the working: Net sales = ₹900 − ₹200 = ₹700. */
export const totalLine = (label: string, amounts: number[], unit = rupees): string =>
  `${label} = ${amounts.map(rupees).join(' + ').replaceAll('+ −', '− ')} = ${unit(totalOf(amounts))}`;
