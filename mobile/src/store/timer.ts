import { asPlanned, planApi, timedSession } from '@cma/core/api/plan.ts';
import type { Plan, Task } from '@cma/core/api/records.ts';
import type { Snapshot } from '@cma/core/api/sync.ts';
import { workOf } from '@cma/core/plan/work.ts';
import { timedBy, withoutOverlap } from '@cma/core/timer/sessions.ts';
import {
  beginBreak,
  closeBlock,
  focusSoFar,
  isBlockOver,
  pauseTimer,
  runTimer,
  type FocusTimer,
} from '@cma/core/timer/timer.ts';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { Stored } from '../services/storage/storedValues.ts';
import { isSameWork } from '../utils/ticks.ts';
import type { AccountParts } from './accountParts.ts';
import type { AccountServices } from './accountServices.ts';

type ActiveTimer = NonNullable<Stored<'timer'>>;

type Sessions = Snapshot['sessions'];

const withSession = (sessions: Sessions, { task, ...added }: z.output<typeof timedSession>): Sessions =>
  sessions.some(({ id }) => id === added.id) ? sessions : [...sessions, { ...added, work: task ? workOf(task) : null }];

/** The one Focus Timer, and the sessions that it logs. */
export function createTimer({ api, storage, newId, now }: AccountServices, { outbox, study }: AccountParts) {
  const saved = storage.slot('timer');
  const state = createStore<{ active: ActiveTimer | null }>(() => ({ active: null }));

  const queueSession = outbox.channel('session', timedSession, async (session) => {
    await api(planApi.logSession, { body: session });
    await study.update(({ sessions }) => ({ sessions: withSession(sessions, session) }));
    void study.sync();
  });

  /** The minutes logged on a task's work, sent or not, under whichever task they were timed. */
  function loggedMinutes(task: Task): number {
    const sessions = outbox.unsent('session', timedSession).reduce(withSession, study.current()?.sessions ?? []);
    const own = sessions
      .map((session) => (session.taskId === task.id ? { ...session, work: asPlanned(task) } : session))
      .filter(({ work }) => work?.chapterId === asPlanned(task).chapterId);
    return timedBy(withoutOverlap(own)).minutesIn(asPlanned(task));
  }

  /** The same, with the block that is under way. */
  function timedMinutes(task: Task): number {
    const { active } = state.getState();
    const running = active && isSameWork(active.task, task) ? focusSoFar(active.timer, now().getTime()) : null;
    return Math.min(asPlanned(task).minutes, loggedMinutes(task) + (running?.minutes ?? 0));
  }

  /** Shows `next` at once, and stores it only after `logged` is stored, so that a crash between them loses nothing. */
  async function put(next: ActiveTimer | null, logged?: Promise<void>) {
    state.setState({ active: next });
    await logged;
    await saved.write(state.getState().active);
  }

  async function logBlock({ task, timer, sessionId: id }: ActiveTimer) {
    const focus = focusSoFar(timer, now().getTime());
    if (!focus) return;
    const startedAt = new Date(focus.startedAt).toISOString();
    await queueSession(id, { id, taskId: task.id, task: asPlanned(task), startedAt, minutes: focus.minutes });
  }

  /** Logs a block that has run its length. */
  async function settle() {
    const { active } = state.getState();
    if (!active || !isBlockOver(active.timer, now().getTime())) return;
    await put({ ...active, timer: closeBlock(active.timer), sessionId: newId() }, logBlock(active));
  }

  const step = (change: (timer: FocusTimer, at: number) => FocusTimer) => async () => {
    const settling = settle();
    const { active } = state.getState();
    if (active) await put({ ...active, timer: change(active.timer, now().getTime()) }, settling);
  };

  /** Ends the timer and logs the focus so far. */
  async function stop() {
    const { active } = state.getState();
    if (active) await put(null, logBlock(active));
  }

  /** What is not yet timed of a task, or all of it for another go. */
  function minutesToTime(task: Task): number {
    const { minutes } = asPlanned(task);
    const left = minutes - loggedMinutes(task);
    return left > 0 ? left : minutes;
  }

  return {
    state,
    loggedMinutes,
    timedMinutes,
    minutesToTime,
    settle,
    stop,
    pause: step(pauseTimer),
    resume: step(runTimer),
    takeBreak: step(beginBreak),

    async load() {
      state.setState({ active: await saved.read() });
    },

    /** Stops and logs another task's timer, if there is one. */
    async start(task: Task, { breakEveryMin, breakMin }: Plan) {
      if (state.getState().active?.task.id === task.id) return;
      const stopping = stop();
      const fresh = { minutes: minutesToTime(task), breakEveryMin, breakMin, block: null, breakSince: null };
      await put({ task, timer: runTimer(fresh, now().getTime()), sessionId: newId() }, stopping);
    },
  };
}
