import type { Task } from '../api/records.ts';

/**
 * A span of one line of minutes. A chapter has a line for its study, one for its practice and one for each round of
 * revision, so tasks with the same span are the same work whatever their dates.
 */
export interface Work<ChapterId = string> extends Pick<Task, 'type' | 'round' | 'fromMinute' | 'minutes'> {
  chapterId: ChapterId;
}
export type AnyWork = Work<string | null>;

export const minutesOf = (work: readonly { minutes: number }[]): number =>
  work.reduce((sum, { minutes }) => sum + minutes, 0);

export const workOf = <Id>({ chapterId, type, round, fromMinute, minutes }: Work<Id>): Work<Id> => ({
  chapterId,
  type,
  round,
  fromMinute,
  minutes,
});

/** What is left after the first `minutes`. */
export const restOf = (work: Work, minutes: number): Work => ({
  ...work,
  fromMinute: work.fromMinute + minutes,
  minutes: work.minutes - minutes,
});

const lineOf = ({ chapterId, type, round }: AnyWork) => `${chapterId} ${type} ${round}`;

/** The union of some work. */
export function coverOf(first: readonly AnyWork[] = []) {
  const lines = new Map<string, [from: number, to: number][]>();

  function add(work: AnyWork): void {
    const [from, to] = [work.fromMinute, work.fromMinute + work.minutes];
    const spans = lines.get(lineOf(work));
    if (!spans) return void lines.set(lineOf(work), [[from, to]]);
    // Most work carries on from the last span.
    const last = spans.at(-1);
    if (last && last[0] <= from && from <= last[1]) return void (last[1] = Math.max(last[1], to));
    const joined = [from, to, ...spans.filter(([start, end]) => end >= from && start <= to).flat()];
    lines.set(lineOf(work), [
      ...spans.filter(([, end]) => end < from),
      [Math.min(...joined), Math.max(...joined)],
      ...spans.filter(([start]) => start > to),
    ]);
  }

  /** The parts of `work` that lie outside the union. */
  function gapsIn<Id extends string | null>(work: Work<Id>): Work<Id>[] {
    const to = work.fromMinute + work.minutes;
    const gaps: Work<Id>[] = [];
    let from = work.fromMinute;
    for (const [start, end] of [...(lines.get(lineOf(work)) ?? []), [to, to] as const]) {
      const minutes = Math.min(start, to) - from;
      if (minutes > 0) gaps.push({ ...workOf(work), fromMinute: from, minutes });
      from = Math.max(from, end);
    }
    return gaps;
  }

  first.filter(({ minutes }) => minutes > 0).forEach(add);
  return { add, gapsIn, minutesIn: (work: AnyWork) => work.minutes - minutesOf(gapsIn(work)) };
}

export type Cover = ReturnType<typeof coverOf>;
