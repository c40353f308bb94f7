import type { Day } from '@cma/core/calendar/day.ts';

const twoDigits = (value: number) => String(value).padStart(2, '0');

/** The date on the device's own calendar. */
export const localDay = (date: Date): Day =>
  `${date.getFullYear()}-${twoDigits(date.getMonth() + 1)}-${twoDigits(date.getDate())}`;

/** The device's date, except that the student's day never steps back, as after a flight westwards. */
export const studentDay = (onDevice: Day, onServer: Day = onDevice): Day => (onDevice > onServer ? onDevice : onServer);

/** Local noon, which no clock change can move to another date. */
export const noonOf = (day: Day): Date => new Date(`${day}T12:00:00`);

const DAY_FORMATS = {
  month: { month: 'short', year: 'numeric' },
  short: { day: 'numeric', month: 'short' },
  weekday: { weekday: 'long', day: 'numeric', month: 'long' },
  full: { day: 'numeric', month: 'long', year: 'numeric' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

export const formatDay = (day: Day, format: keyof typeof DAY_FORMATS): string =>
  noonOf(day).toLocaleDateString('en-IN', DAY_FORMATS[format]);

export const formatInstant = (instant: string): string =>
  new Date(instant).toLocaleString('en-IN', { ...DAY_FORMATS.short, hour: 'numeric', minute: '2-digit' });

/** 75 is 1:15, and 3,675 is 1:01:15. */
export function formatSeconds(total: number): string {
  const [hours, minutes, seconds] = [Math.floor(total / 3600), Math.floor(total / 60) % 60, Math.floor(total % 60)];
  return `${hours ? `${hours}:${twoDigits(minutes)}` : minutes}:${twoDigits(seconds)}`;
}

export const deviceZone = (): string => Intl.DateTimeFormat().resolvedOptions().timeZone;
