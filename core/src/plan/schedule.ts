import { addDays, daysBetween, type Day } from '../calendar/day.ts';
import { LIMITS } from '../limits.ts';
import type { PlanChapter } from './chapter.ts';
import { minutesOf, pack, workLeft, type Work } from './packing.ts';
import { chaptersToRevise, packRevision, revisionStart, type Revised } from './revision.ts';

/** Tasks are written this far past the exam. The shortfall also counts what lies beyond. */
const DAYS_PAST_EXAM = 365;

export interface ScheduleInput {
  /** Exam day at the latest. */
  today: Day;
  examDate: Day;
  dailyMinutes: number;
  /** In the order of study. */
  chapters: readonly PlanChapter[];
  /** The minutes of today's ticked tasks. */
  doneToday: number;
  /** The revise tasks ticked so far in the week of revision. */
  revised: readonly Revised[];
}

export interface Schedule {
  /** By date, and then in the order to do them. */
  tasks: (Work & { date: Day })[];
  shortfallMinutes: number;
  /** With a shortfall, the fewest daily minutes that a student can choose and that would fit, if any would. */
  dailyMinutesToFit: number | null;
}

const dated = (days: Work[][], first: Day) =>
  days.flatMap((day, index) => {
    const date = addDays(first, index);
    return day.map((work) => ({ ...work, date }));
  });

function fewestThatFit(above: number, fits: (dailyMinutes: number) => boolean): number | null {
  const { max, step } = LIMITS.dailyHours;
  for (let minutes = above + step * 60; minutes <= max * 60; minutes += step * 60) if (fits(minutes)) return minutes;
  return null;
}

/** Study and practice up to the week of revision, that week, a free exam day, and then whatever did not fit. */
export function schedule({ today, examDate, dailyMinutes, chapters, doneToday, revised }: ScheduleInput): Schedule {
  const work = workLeft(chapters);
  const studyDayCount = Math.max(0, daysBetween(today, revisionStart(examDate)));
  const roomOn = (index: number, daily: number) => (index === 0 ? Math.max(0, daily - doneToday) : daily);
  const packAt = (daily: number) => pack(work, studyDayCount, (index) => roomOn(index, daily));
  const { days, rest } = packAt(dailyMinutes);

  const firstRevisionDay = addDays(today, studyDayCount);
  const revisionDays = Array.from({ length: daysBetween(firstRevisionDay, examDate) }, (_, index) => ({
    date: addDays(firstRevisionDay, index),
    room: roomOn(studyDayCount + index, dailyMinutes),
  }));
  const revision = packRevision(chaptersToRevise(chapters, days.flat()), revisionDays, { dailyMinutes, revised });
  const overflow = pack(rest, DAYS_PAST_EXAM, () => dailyMinutes).days;

  const total = minutesOf(work);
  const fits = (daily: number) => daily * studyDayCount >= total && packAt(daily).rest.length === 0;
  return {
    tasks: [...dated(days, today), ...dated(revision, firstRevisionDay), ...dated(overflow, addDays(examDate, 1))],
    shortfallMinutes: minutesOf(rest),
    dailyMinutesToFit: rest.length > 0 ? fewestThatFit(dailyMinutes, fits) : null,
  };
}
