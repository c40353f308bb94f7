import type { Day } from '../calendar/day.ts';
import { minutesOf, type Work } from './work.ts';

export interface OpenDay {
  date: Day;
  /** Minutes still free. */
  room: number;
  /** What it holds already. Only today holds any. */
  begun: readonly Work[];
}

export type DatedWork = Work & { date: Day };

export const onDay = ({ date }: OpenDay, work: Work[]): DatedWork[] => work.map((each) => ({ ...each, date }));

export const studyIn = (work: readonly Work[]): Work[] => work.filter(({ type }) => type !== 'revise');

/** The minutes that the days had before anything was begun. */
export const wholeMinutesOf = (days: readonly OpenDay[]): number =>
  days.reduce((sum, { room, begun }) => sum + room + minutesOf(begun), 0);
