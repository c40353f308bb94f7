/** A calendar date as `YYYY-MM-DD`. Days compare as strings and belong to no time zone. */
export type Day = string;

const DAY_MS = 86_400_000;

export const addDays = (day: Day, days: number): Day =>
  new Date(Date.parse(day) + days * DAY_MS).toISOString().slice(0, 10);

/** Negative when `to` is the earlier day. */
export const daysBetween = (from: Day, to: Day): number => (Date.parse(to) - Date.parse(from)) / DAY_MS;

const A_MONDAY = '1900-01-01';

/** 0 for Monday, to 6 for Sunday. */
export const weekdayOf = (day: Day): number => daysBetween(A_MONDAY, day) % 7;

/** From `first` up to the day before `end`. */
export const daysUntil = (first: Day, end: Day): Day[] =>
  Array.from({ length: daysBetween(first, end) }, (_, index) => addDays(first, index));

/** Of two days, or of two instants. */
export const earlierOf = (one: string, other: string): string => (one < other ? one : other);
export const laterOf = (one: string, other: string): string => (one > other ? one : other);
