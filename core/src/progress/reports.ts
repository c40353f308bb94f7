import type { Chapter } from '../api/records.ts';
import type { Snapshot } from '../api/sync.ts';
import { addDays, daysBetween, type Day } from '../calendar/day.ts';
import { percentOf, standingOf } from '../practice/scoring.ts';

type StudyDays = Snapshot['studyDays'];

const SPEED_DAYS = 14;
/** A slow fortnight and a long syllabus can give a date past the calendar's end. */
export const FORECAST_YEARS = 10;
const WEEKS_SHOWN = { min: 4, max: 12 };

export interface SyllabusShare {
  percent: number;
  doneMinutes: number;
  totalMinutes: number;
}

/** Done chapters' hours over all their hours. A chapter that is part done counts for nothing. */
export function syllabusShare(chapters: Chapter[]): SyllabusShare {
  // Whole minutes add up exactly, where hours such as 0.7 do not.
  const minutesOf = (list: Chapter[]) => list.reduce((sum, { estHours }) => sum + Math.round(estHours * 60), 0);
  const doneMinutes = minutesOf(chapters.filter(({ status }) => status === 'done'));
  const totalMinutes = minutesOf(chapters);
  return { percent: percentOf(doneMinutes, totalMinutes), doneMinutes, totalMinutes };
}

const minutesBetween = (studyDays: StudyDays, first: Day, last: Day): number =>
  studyDays.reduce((sum, { date, minutes }) => (date >= first && date <= last ? sum + minutes : sum), 0);

export type Forecast =
  { kind: 'finished' | 'noData' | 'distant' } | { kind: 'dated'; date: Day; minutesPerDay: number };

/** Today + remaining ÷ speed, rounded up, where speed is the daily mean of the 14 days that end today. */
export function forecastFinish(studyDays: StudyDays, remainingMinutes: number, today: Day): Forecast {
  if (remainingMinutes === 0) return { kind: 'finished' };
  const studied = minutesBetween(studyDays, addDays(today, 1 - SPEED_DAYS), today);
  if (studied === 0) return { kind: 'noData' };
  const days = Math.ceil((remainingMinutes * SPEED_DAYS) / studied);
  if (days > FORECAST_YEARS * 365.25) return { kind: 'distant' };
  return { kind: 'dated', date: addDays(today, days), minutesPerDay: Math.max(1, Math.round(studied / SPEED_DAYS)) };
}

export interface StudyWeek {
  monday: Day;
  minutes: number;
}

const A_MONDAY = '2001-01-01';

/** The last 12 weeks, this one last. Weeks before the first with any study are left off, down to 4. */
export function studyWeeks(studyDays: StudyDays, today: Day): StudyWeek[] {
  const thisMonday = addDays(today, -(daysBetween(A_MONDAY, today) % 7));
  const weeks = Array.from({ length: WEEKS_SHOWN.max }, (_, index) => {
    const monday = addDays(thisMonday, 7 * (index + 1 - WEEKS_SHOWN.max));
    return { monday, minutes: minutesBetween(studyDays, monday, addDays(monday, 6)) };
  });
  return weeks.slice(weeks.findIndex(({ minutes }, index) => minutes > 0 || index === weeks.length - WEEKS_SHOWN.min));
}

const accuracyOf = ({ practice }: Chapter) => practice.correct / practice.total;

/** Practised chapters of one standing: strengths best first, weaknesses worst first. */
export const chaptersStanding = (chapters: Chapter[], standing: 'strong' | 'weak'): Chapter[] =>
  chapters
    .filter(({ practice: { correct, total } }) => total > 0 && standingOf(correct, total) === standing)
    .sort((one, other) => (standing === 'weak' ? 1 : -1) * (accuracyOf(one) - accuracyOf(other)));
