import type { Chapter } from '../api/records.ts';
import type { Snapshot } from '../api/sync.ts';
import { addDays, daysBetween, earlierOf, weekdayOf, type Day } from '../calendar/day.ts';
import { toMinutes } from '../calendar/hours.ts';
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
  const minutesOf = (list: Chapter[]) => list.reduce((sum, { estHours }) => sum + toMinutes(estHours), 0);
  const doneMinutes = minutesOf(chapters.filter(({ status }) => status === 'done'));
  const totalMinutes = minutesOf(chapters);
  // Rounding must not say 100 while a chapter is left.
  return {
    percent: Math.min(percentOf(doneMinutes, totalMinutes), doneMinutes < totalMinutes ? 99 : 100),
    doneMinutes,
    totalMinutes,
  };
}

const minutesBetween = (studyDays: StudyDays, first: Day, last: Day): number =>
  studyDays.reduce((sum, { date, minutes }) => (date >= first && date <= last ? sum + minutes : sum), 0);

export type Forecast =
  { kind: 'finished' | 'noData' | 'distant' } | { kind: 'dated'; date: Day; minutesPerDay: number };

/** Today + remaining ÷ speed, rounded up, where speed is the daily mean of the `overDays` that end today. */
function forecastOver(overDays: number, studyDays: StudyDays, remainingMinutes: number, today: Day): Forecast {
  if (remainingMinutes === 0) return { kind: 'finished' };
  const studied = minutesBetween(studyDays, addDays(today, 1 - overDays), today);
  if (studied === 0) return { kind: 'noData' };
  const days = Math.ceil((remainingMinutes * overDays) / studied);
  if (days > FORECAST_YEARS * 365.25) return { kind: 'distant' };
  return { kind: 'dated', date: addDays(today, days), minutesPerDay: Math.max(1, Math.round(studied / overDays)) };
}

/** `fortnight` is over the last 14 days. So is `forecast`, except that it leaves out days before a new student began. */
export function forecastFinish(
  { studyDays, remainingMinutes, joinedOn }: Pick<Snapshot, 'studyDays' | 'remainingMinutes' | 'joinedOn'>,
  today: Day,
) {
  const overDays = Math.min(SPEED_DAYS, daysBetween(earlierOf(joinedOn, studyDays[0]?.date ?? today), today) + 1);
  return {
    overDays,
    isNew: overDays < SPEED_DAYS,
    forecast: forecastOver(overDays, studyDays, remainingMinutes, today),
    fortnight: forecastOver(SPEED_DAYS, studyDays, remainingMinutes, today),
  };
}

export interface StudyWeek {
  monday: Day;
  minutes: number;
}

/** The last 12 weeks, this one last. Weeks before the first with any study are left off, down to 4. */
export function studyWeeks(studyDays: StudyDays, today: Day): StudyWeek[] {
  const thisMonday = addDays(today, -weekdayOf(today));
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
