import { comparable } from '../amounts.ts';

export const areDistinct = (options: string[]): boolean => new Set(options.map(comparable)).size === options.length;
