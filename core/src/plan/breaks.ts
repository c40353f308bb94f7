import type { Plan } from '../api/records.ts';

export type Breaks = Pick<Plan, 'breakEveryMin' | 'breakMin'>;

export const DEFAULT_BREAKS: Breaks = { breakEveryMin: 50, breakMin: 10 };
export const BREAK_LIMITS = { breakEveryMin: { min: 25, max: 90 }, breakMin: { min: 5, max: 20 } } as const;

const held = (minutes: number, { min, max }: { min: number; max: number }) =>
  Math.max(min, Math.min(max, Math.round(minutes)));

export const withinBreakLimits = ({ breakEveryMin, breakMin }: Breaks): Breaks => ({
  breakEveryMin: held(breakEveryMin, BREAK_LIMITS.breakEveryMin),
  breakMin: held(breakMin, BREAK_LIMITS.breakMin),
});
