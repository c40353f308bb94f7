import type { Dice } from '../family.ts';

/** In per cent. These are figures for a problem, stated in its stem, and not the law of any year. */
export const drawTaxRate = (dice: Dice): number => dice.oneOf([25, 30, 35, 40]);

export const afterTax = (amount: number, tax: number): number => (amount * (100 - tax)) / 100;
