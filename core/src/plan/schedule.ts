import { addDays, daysBetween, daysUntil, laterOf, weekdayOf, type Day } from '../calendar/day.ts';
import { toHours } from '../calendar/hours.ts';
import { LIMITS } from '../limits.ts';
import type { PlanChapter } from './chapter.ts';
import { onDay, studyIn, type DatedWork, type OpenDay } from './days.ts';
import { packLastWeek } from './lastWeek.ts';
import { studyQueue, type StudyQueue } from './packing.ts';
import { chaptersToRevise, revisionStart } from './revision.ts';
import { packSpareDays } from './spareDays.ts';
import { coverOf, minutesOf, type Cover, type Work } from './work.ts';

/** Tasks are written this far past the exam. The shortfall also counts what lies beyond. */
const DAYS_PAST_EXAM = 365;
const MOST_MINUTES = LIMITS.dailyHours.max * 60;
const STEP_MINUTES = LIMITS.dailyHours.step * 60;

export interface ScheduleInput {
  /** Exam day at the latest. */
  today: Day;
  examDate: Day;
  /** Monday first. */
  weekMinutes: readonly number[];
  subjectsPerDay: number;
  sitting: number;
  /** In the order of study. */
  chapters: readonly PlanChapter[];
  /** All work that is done, or that stays where it is. */
  settled: readonly Work[];
  /** The tasks of today that it comes from. */
  begunToday: readonly Work[];
  /** The student has stopped for today, so nothing is added to it. */
  todayClosed: boolean;
}

export interface Fit {
  shortfallMinutes: number;
  /** With a shortfall, the fewest minutes on every day that would fit, if any would. */
  dailyMinutesToFit: number | null;
  /** The same, as minutes added to each day that has some. */
  extraMinutesToFit: number | null;
}

export const fitInHours = ({ dailyMinutesToFit, extraMinutesToFit }: Omit<Fit, 'shortfallMinutes'>) => ({
  hoursToFit: dailyMinutesToFit && toHours(dailyMinutesToFit),
  extraHoursToFit: extraMinutesToFit && toHours(extraMinutesToFit),
});

export const withExtraMinutes = (weekMinutes: readonly number[], extra: number): number[] =>
  weekMinutes.map((minutes) => minutes && Math.min(MOST_MINUTES, minutes + extra));

function openDays({ today, weekMinutes, begunToday, todayClosed }: ScheduleInput, first: Day, end: Day): OpenDay[] {
  const firstWeekday = weekdayOf(first);
  return daysUntil(first, end).map((date, index) => {
    const minutes = weekMinutes[(firstWeekday + index) % 7] ?? 0;
    if (date !== today) return { date, room: minutes, begun: [] };
    return { date, room: todayClosed ? 0 : Math.max(0, minutes - minutesOf(begunToday)), begun: begunToday };
  });
}

const packStudy = (study: StudyQueue, days: readonly OpenDay[]) =>
  days.flatMap((day) => (study.left() > 0 ? onDay(day, study.takeDay(day.room, studyIn(day.begun))) : []));

/** Everything before the exam but the spare days' revision, which has no bearing on the shortfall. */
function packToExam(input: ScheduleInput, done: Cover) {
  const { today, examDate, chapters, subjectsPerDay } = input;
  const weekStart = laterOf(today, revisionStart(examDate));
  const study = studyQueue(chapters, done, subjectsPerDay);
  const days = openDays(input, today, weekStart);
  const studyTasks = packStudy(study, days);
  const toRevise = chaptersToRevise(chapters, studyTasks);
  const week = { ...input, done, days: openDays(input, weekStart, examDate), study: days.length === 0 ? study : null };
  return { study, days, studyTasks, toRevise, lastWeek: packLastWeek(toRevise, week) };
}

function fitOf(input: ScheduleInput, done: Cover, shortfallMinutes: number): Fit {
  if (shortfallMinutes === 0) return { shortfallMinutes, dailyMinutesToFit: null, extraMinutesToFit: null };
  const owed = studyQueue(input.chapters, done, 1).left();
  const weeks = Math.ceil(daysBetween(input.today, input.examDate) / 7);
  function fewest(weekAt: (minutes: number) => number[]): number | null {
    for (let minutes = STEP_MINUTES; minutes <= MOST_MINUTES; minutes += STEP_MINUTES) {
      const weekMinutes = weekAt(minutes);
      const couldFit = weekMinutes.reduce((sum, day) => sum + day * weeks, 0) >= owed;
      if (couldFit && packToExam({ ...input, weekMinutes }, done).study.left() === 0) return minutes;
    }
    return null;
  }
  return {
    shortfallMinutes,
    dailyMinutesToFit: fewest((minutes) => input.weekMinutes.map(() => minutes)),
    extraMinutesToFit: fewest((extra) => withExtraMinutes(input.weekMinutes, extra)),
  };
}

/**
 * Study and practice, revision in the days to spare, the last week, a free exam day, and then whatever did not fit.
 * The tasks are by date, and then in the order to do them.
 */
export function schedule(input: ScheduleInput): Fit & { tasks: DatedWork[] } {
  const { examDate, sitting } = input;
  const done = coverOf(input.settled);
  const { study, days, studyTasks, toRevise, lastWeek } = packToExam(input, done);
  const fit = fitOf(input, done, study.left());
  if (study.left() > 0) {
    const afterExam = openDays(input, addDays(examDate, 1), addDays(examDate, 1 + DAYS_PAST_EXAM));
    return { ...fit, tasks: [...studyTasks, ...lastWeek, ...packStudy(study, afterExam)] };
  }
  const spare = days.filter(({ date, begun }) => date > (studyTasks.at(-1)?.date ?? '') && studyIn(begun).length === 0);
  return { ...fit, tasks: [...studyTasks, ...packSpareDays(toRevise, spare, done, sitting), ...lastWeek] };
}
