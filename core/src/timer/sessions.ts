import { coverOf, type AnyWork, type Cover } from '../plan/work.ts';

const MINUTE_MS = 60_000;

export interface Stretch {
  startedAt: string;
  minutes: number;
  /** Stored by release 0.1.0, which counted it whole. */
  asCounted?: number;
}

/** In order of time, each cut down to the minutes that no earlier one holds. */
export function withoutOverlap<T extends Stretch>(stretches: readonly T[]): T[] {
  let reached = -Infinity;
  return stretches
    .map((stretch) => ({ stretch, start: Date.parse(stretch.startedAt) }))
    .sort((one, other) => one.start - other.start || other.stretch.minutes - one.stretch.minutes)
    .flatMap(({ stretch, start }) => {
      const shared = stretch.asCounted ? 0 : Math.max(0, Math.round((reached - start) / MINUTE_MS));
      reached = Math.max(reached, start + stretch.minutes * MINUTE_MS);
      if (shared === 0) return stretch;
      if (shared >= stretch.minutes) return [];
      return {
        ...stretch,
        startedAt: new Date(start + shared * MINUTE_MS).toISOString(),
        minutes: stretch.minutes - shared,
      };
    });
}

/** The work that these sessions have timed. Each takes the first minutes of its task's span that are not timed yet. */
export function timedBy(sessions: readonly { minutes: number; work: AnyWork | null }[]): Cover {
  const timed = coverOf();
  for (const { minutes, work } of sessions) {
    let left = minutes;
    for (const gap of work ? timed.gapsIn(work) : []) {
      if (left > 0) timed.add({ ...gap, minutes: Math.min(left, gap.minutes) });
      left -= gap.minutes;
    }
  }
  return timed;
}
