import { expect, test } from 'vitest';
import { breakSlots } from '../../src/timer/breakSlots.ts';
import { beginBreak, closeBlock, focusSoFar, pauseTimer, readTimer, runTimer } from '../../src/timer/timer.ts';

const at = (minutes) => minutes * 60_000;
const started = (minutes) => runTimer({ minutes, breakEveryMin: 50, breakMin: 10, block: null, breakSince: null }, 0);

test('T1: 20 minutes into a 50-minute timer, 30:00 is left and no break is to come', () => {
  expect(readTimer(started(50), at(20))).toMatchObject({ phase: 'running', secondsLeft: 1800, secondsToBreak: null });
  expect(readTimer(started(50), at(50))).toMatchObject({ phase: 'finished', secondsLeft: 0 });
});

test('T3: left for 9 hours, it has run one block and waits at the break', () => {
  expect(readTimer(started(120), at(540))).toMatchObject({ phase: 'breakDue', secondsLeft: 70 * 60 });
  expect(focusSoFar(started(120), at(540))).toEqual({ startedAt: 0, minutes: 50 });
});

test('a pause counts for nothing, and running twice is running once', () => {
  const paused = pauseTimer(started(120), at(10));
  expect(readTimer(paused, at(500))).toMatchObject({ phase: 'paused', secondsLeft: 110 * 60 });
  const resumed = runTimer(runTimer(paused, at(500)), at(503));
  expect(focusSoFar(resumed, at(505.9))).toEqual({ startedAt: 0, minutes: 15 });
});

test('a break counts down and then waits', () => {
  const resting = beginBreak(closeBlock(started(120)), at(60));
  expect(readTimer(resting, at(64))).toMatchObject({ phase: 'onBreak', breakSecondsLeft: 360 });
  expect(readTimer(resting, at(300))).toMatchObject({ phase: 'breakOver', secondsLeft: 70 * 60 });
  expect(focusSoFar(resting, at(300))).toBeNull();
});

test('a clock that is set back never adds time to the task', () => {
  expect(readTimer(started(50), at(-90)).secondsLeft).toBe(3000);
  expect(focusSoFar(started(50), at(-90))).toBeNull();
});

test.each([
  [[120], '2'],
  [[50], '0'],
  [[60, 20, 40], '1 0| 0'],
  [[50, 20, 20, 20], '0| 0 0| 0'],
  [[100, 20], '1| 0'],
])('breaks for tasks of %j minutes', (minutes, drawn) => {
  expect(
    breakSlots(minutes, 50)
      .map(({ within, after }) => `${within}${after ? '|' : ''}`)
      .join(' '),
  ).toBe(drawn);
});
