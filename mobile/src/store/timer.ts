import { planApi, timedSession } from '@cma/core/api/plan.ts';
import { taskRecord, type Plan, type Task } from '@cma/core/api/records.ts';
import type { Snapshot } from '@cma/core/api/sync.ts';
import {
  beginBreak,
  closeBlock,
  focusSoFar,
  focusTimer,
  isBlockOver,
  pauseTimer,
  runTimer,
  type FocusTimer,
} from '@cma/core/timer/timer.ts';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { AccountParts, AccountServices } from './accountServices.ts';

/**
 * It keeps its own copy of the task, so that a replan cannot stop it. `sessionId` is chosen before the block that it
 * will log, so a block that is logged again after a crash is stored once.
 */
const activeTimer = z.object({ task: taskRecord, timer: focusTimer, sessionId: z.uuid() });
type ActiveTimer = z.infer<typeof activeTimer>;

type Sessions = Snapshot['sessions'];

const withSession = (sessions: Sessions, added: Sessions[number]): Sessions =>
  sessions.some(({ id }) => id === added.id) ? sessions : [...sessions, added];

/** The one Focus Timer, and the sessions that it logs. */
export function createTimer({ api, storage, newId, now }: AccountServices, { outbox, study }: AccountParts) {
  const saved = storage.slot('timer', activeTimer.nullable());
  const state = createStore<{ active: ActiveTimer | null }>(() => ({ active: null }));

  const queueSession = outbox.channel('session', timedSession, async (session) => {
    await api(planApi.logSession, { body: session });
    await study.update(({ sessions }) => ({ sessions: withSession(sessions, session) }));
    void study.sync();
  });

  /** Minutes logged on a task, sent or not. */
  const loggedMinutes = (taskId: string): number =>
    outbox
      .unsent('session', timedSession)
      .reduce(withSession, study.current()?.sessions ?? [])
      .reduce((sum, session) => (session.taskId === taskId ? sum + session.minutes : sum), 0);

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
    await queueSession(id, { id, taskId: task.id, startedAt, minutes: focus.minutes });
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
  function minutesToTime({ id, minutes }: Task): number {
    const left = minutes - loggedMinutes(id);
    return left > 0 ? left : minutes;
  }

  return {
    state,
    loggedMinutes,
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
