import { figure, round, rupees } from '../units.ts';

/** Keeps fractions of a paisa, so that the steps of a working still give the key when a student repeats them. */
export const preciseRupees = (value: number): string =>
  round(value, 4) === round(value, 2) ? rupees(value) : `₹${figure(value, 4)}`;
