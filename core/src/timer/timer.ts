import { z } from 'zod';

const MINUTE_MS = 60_000;

/**
 * A focus timer. It counts nothing: all that it shows is worked out from its timestamps, so it is right after the
 * background or a restart. It stops by itself at the end of each block, so one left running logs a block at most.
 */
export const focusTimer = z.object({
  /** Focus minutes left when this block began. */
  minutes: z.int().min(0),
  breakEveryMin: z.int().min(1),
  breakMin: z.int(),
  /** The block under way. Null at a break, and at the end. `runningSince` is null during a pause. */
  block: z.object({ startedAt: z.number(), bankedMs: z.number(), runningSince: z.number().nullable() }).nullable(),
  /** When the break was taken. Null until then. */
  breakSince: z.number().nullable(),
});
export type FocusTimer = z.infer<typeof focusTimer>;

export type TimerPhase = 'running' | 'paused' | 'breakDue' | 'onBreak' | 'breakOver' | 'finished';

export interface TimerReading {
  phase: TimerPhase;
  /** Focus time left in the whole task. */
  secondsLeft: number;
  /** Null when no break comes before the end. */
  secondsToBreak: number | null;
  breakSecondsLeft: number;
}

const blockMs = ({ minutes, breakEveryMin }: FocusTimer) => Math.min(minutes, breakEveryMin) * MINUTE_MS;
/** A clock that was set back counts as standing still. */
const since = (start: number | null, now: number) => (start === null ? 0 : Math.max(0, now - start));
const toSeconds = (ms: number) => Math.ceil(ms / 1000);

const focusedMs = (timer: FocusTimer, now: number) =>
  timer.block ? Math.min(blockMs(timer), timer.block.bankedMs + since(timer.block.runningSince, now)) : 0;

export const isBlockOver = (timer: FocusTimer, now: number): boolean =>
  timer.block !== null && focusedMs(timer, now) === blockMs(timer);

/** The whole minutes of focus in the block under way, or null when there is not one yet. */
export function focusSoFar(timer: FocusTimer, now: number): { startedAt: number; minutes: number } | null {
  const minutes = Math.floor(focusedMs(timer, now) / MINUTE_MS);
  return timer.block && minutes > 0 ? { startedAt: timer.block.startedAt, minutes } : null;
}

/** Puts a block that has run its length behind it. */
export const closeBlock = (timer: FocusTimer): FocusTimer => ({
  ...timer,
  minutes: timer.minutes - blockMs(timer) / MINUTE_MS,
  block: null,
});

/** Goes on after a pause, or begins the next block. */
export function runTimer(timer: FocusTimer, now: number): FocusTimer {
  if (timer.minutes === 0) return timer;
  const block = timer.block ?? { startedAt: now, bankedMs: 0, runningSince: null };
  return { ...timer, block: { ...block, runningSince: block.runningSince ?? now }, breakSince: null };
}

export const pauseTimer = (timer: FocusTimer, now: number): FocusTimer =>
  timer.block ? { ...timer, block: { ...timer.block, bankedMs: focusedMs(timer, now), runningSince: null } } : timer;

export const beginBreak = (timer: FocusTimer, now: number): FocusTimer =>
  timer.block ? timer : { ...timer, breakSince: timer.breakSince ?? now };

function phaseOf({ block, minutes, breakSince }: FocusTimer, breakMsLeft: number): TimerPhase {
  if (block) return block.runningSince === null ? 'paused' : 'running';
  if (minutes === 0) return 'finished';
  if (breakSince === null) return 'breakDue';
  return breakMsLeft > 0 ? 'onBreak' : 'breakOver';
}

export function readTimer(stored: FocusTimer, now: number): TimerReading {
  const timer = isBlockOver(stored, now) ? closeBlock(stored) : stored;
  const focused = focusedMs(timer, now);
  const breakMsLeft = Math.max(0, timer.breakMin * MINUTE_MS - since(timer.breakSince, now));
  return {
    phase: phaseOf(timer, breakMsLeft),
    secondsLeft: toSeconds(timer.minutes * MINUTE_MS - focused),
    secondsToBreak: timer.minutes > timer.breakEveryMin ? toSeconds(blockMs(timer) - focused) : null,
    breakSecondsLeft: toSeconds(breakMsLeft),
  };
}

/** When the timer will next move on by itself, and to what. Null while it waits for the student. */
export function nextSignal(timer: FocusTimer): { at: number; phase: TimerPhase } | null {
  const { block, breakSince, breakMin } = timer;
  const [from, length] = block
    ? [block.runningSince, blockMs(timer) - block.bankedMs]
    : [breakSince, breakMin * MINUTE_MS];
  return from === null ? null : { at: from + length, phase: readTimer(timer, from + length).phase };
}
