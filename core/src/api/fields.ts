import { z } from 'zod';
import { daysBetween, type Day } from '../calendar/day.ts';
import { LIMITS } from '../limits.ts';

export const LEVELS = ['foundation', 'intermediate', 'final'] as const;
export const level = z.enum(LEVELS, 'Choose your exam level');
export type Level = z.infer<typeof level>;

export const ORDER_MODES = ['syllabus', 'hardest', 'custom'] as const;
export const orderMode = z.enum(ORDER_MODES, 'Choose an order');
export type OrderMode = z.infer<typeof orderMode>;

export const day = z.iso.date('Enter a date as YYYY-MM-DD');
export const instant = z.iso.datetime({ offset: true, error: 'Enter a time in ISO 8601 form' });

const characters = (text: string) => [...text].length;

/** No field takes more, even with every character a surrogate pair and spaces to spare. */
const LONGEST_TEXT = 4 * LIMITS.messageLength;
/** Unicode's own bound for a safe stream. Normalising a longer run takes time by its square. */
const MARKS_IN_A_RUN = /\p{M}{31}/u;
const CANNOT_BE_SHOWN = 'Remove the characters that cannot be shown';

/**
 * Typed text that both databases can store: no NUL or other control code, and no half of a surrogate pair.
 * Text that would be costly to work on is refused before any later check sees it.
 */
export const storableText = (missing: string, max: number) =>
  z
    .string(missing)
    .max(LONGEST_TEXT, { error: `Use at most ${max} characters`, abort: true })
    .refine((text) => !/(?![\t\n\r])[\p{Cc}\p{Cs}]/u.test(text) && !MARKS_IN_A_RUN.test(text), {
      error: CANNOT_BE_SHOWN,
      abort: true,
    });

/** Messaging apps put these around what is copied. Unclosed, they would turn the text beside it. */
const DIRECTION_EMBEDDINGS = /[\u202a-\u202c\u2066-\u2069]/g;
const DIRECTION_OVERRIDES = /[\u202d\u202e]/;
const visibleIn = (text: string) =>
  text
    .replace(/[\p{Cf}\p{Default_Ignorable_Code_Point}\u2800]/gu, '')
    .replace(/(^| )\p{M}+/gu, '$1')
    .trim();

/** One line of text in any script, with stray spaces taken out. */
const line = (min: number, max: number, tooShort: string) =>
  storableText(tooShort, max)
    .overwrite((text) => text.normalize('NFC').replace(DIRECTION_EMBEDDINGS, '').replace(/\s+/g, ' ').trim())
    .refine((text) => !DIRECTION_OVERRIDES.test(text), CANNOT_BE_SHOWN)
    .refine((text) => characters(visibleIn(text)) >= min, tooShort)
    .refine((text) => characters(text) <= max, `Use at most ${max} characters`);

export const displayName = line(
  LIMITS.displayName.min,
  LIMITS.displayName.max,
  `Enter a name of at least ${LIMITS.displayName.min} characters`,
);
export const title = line(1, LIMITS.titleLength, 'Enter a title');

export const email = z
  .string('Enter your email')
  .trim()
  .max(254, { error: 'Use at most 254 characters', abort: true })
  .toLowerCase()
  .pipe(z.email('Enter one email address, such as you@example.com'));

/** Hours as a number, or as people type them: `2.5`, `2,5`, ` 3 `. */
function hours({ min, max }: { min: number; max: number }) {
  const message = `Enter hours from ${min} to ${max}`;
  const typed = z
    .string()
    .trim()
    .max(20, { error: message, abort: true })
    .regex(/^(?:\d+[.,]?|\d*[.,]\d{1,2})$/, message)
    .transform((text) => Number(text.replace(',', '.')));
  return z.union([z.number(message), typed], message).pipe(z.number().min(min, message).max(max, message));
}

export const chapterHours = hours(LIMITS.chapterHours);
const inHalves = (range: { min: number; max: number }) =>
  hours(range).refine((value) => Number.isInteger(value / LIMITS.dailyHours.step), 'Enter whole or half hours');
export const dailyHours = inHalves(LIMITS.dailyHours);

/** Monday first. Null means `dailyHours` every day. */
export const weekHours = z
  .array(inHalves({ ...LIMITS.dailyHours, min: 0 }), 'Give the hours for each day, Monday first')
  .length(7, 'Give the hours for each day, Monday first')
  .refine((week) => week.some((value) => value > 0), 'Give some hours to at least one day')
  .nullable();

export const SUBJECTS_PER_DAY = [1, 2, 3] as const;
export const subjectsPerDay = z.literal(SUBJECTS_PER_DAY, 'Choose 1, 2 or 3 subjects a day');

const DIFFICULTY_RANGE = 'Choose a difficulty from 1 to 5';
export const difficulty = z.int(DIFFICULTY_RANGE).min(1, DIFFICULTY_RANGE).max(5, DIFFICULTY_RANGE);

function isTimeZone(timeZone: string): boolean {
  try {
    // `Intl.supportedValuesOf` leaves out names in daily use, such as Asia/Kolkata.
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}
export const timeZone = z.string().max(64, { abort: true }).refine(isTimeZone, 'Give a time zone such as Asia/Kolkata');

/** Why an exam date cannot be chosen on the student's `today`, or null when it can. */
export function examDateProblem(examDate: Day, today: Day): string | null {
  const ahead = daysBetween(today, examDate);
  if (ahead < LIMITS.examDaysAhead.min) return `Choose a date at least ${LIMITS.examDaysAhead.min} days from today`;
  return ahead > LIMITS.examDaysAhead.max ? 'Choose a date within 3 years' : null;
}
