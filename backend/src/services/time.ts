import type { Day } from '@cma/core/calendar/day.ts';
import { Temporal } from 'temporal-polyfill';
import type { Instant } from '../database/tables/columns.ts';
import { refusal } from './refusal.ts';

export const DAY_MS = 86_400_000;

export const later = (instant: Instant, ms: number): Instant => new Date(Date.parse(instant) + ms).toISOString();

/** A time given by a device, whose clock may be wrong, held within the span in which the event can have happened. */
export const heldBetween = (at: string, earliest: Instant, latest: Instant): Instant =>
  new Date(Math.max(Date.parse(earliest), Math.min(Date.parse(at), Date.parse(latest)))).toISOString();

/** A device's time as it is stored. Years that are not of four digits would not compare as text. */
export const toInstant = (at: string): Instant => heldBetween(at, '1970-01-02T00:00:00Z', '9999-01-01T00:00:00Z');

/** Not always midnight: some zones skip it when their clocks change. */
export const startOfDay = (tz: string, day: Day): Instant =>
  new Date(Temporal.PlainDate.from(day).toZonedDateTime(tz).epochMilliseconds).toISOString();

/** The date in a zone. Refuses the few names, such as the ambiguous IST, that Intl takes and Temporal does not. */
export function dayIn(tz: string, instant: Instant): Day {
  const moment = Temporal.Instant.from(instant);
  try {
    return moment.toZonedDateTimeISO(tz).toPlainDate().toString();
  } catch {
    throw refusal('invalid_input', 'Give a time zone such as Asia/Kolkata', 'tz');
  }
}
