import { measure } from '../units.ts';

export const units = measure('units');
export const kg = measure('kg');
export const hours = measure('hours');
