import { asPlanned, planApi } from '@cma/core/api/plan.ts';
import type { Task } from '@cma/core/api/records.ts';
import { createStore } from 'zustand/vanilla';
import { t } from '../locales/i18n.ts';
import { formatDay, localDay, studentDay } from '../utils/dates.ts';
import { tick, withTick, type Progress } from '../utils/ticks.ts';
import type { AccountParts } from './accountParts.ts';
import type { AccountServices } from './accountServices.ts';
import { Undeliverable } from './outbox.ts';

const NOTHING: Progress = { tasks: [], scoreDays: [] };

/**
 * The tasks as the student has left them. A tick is in the outbox until the server confirms it, and is written into
 * the stored snapshot before it leaves there, so at no moment, restarts included, is it in neither.
 */
export function createTasks({ api, now }: AccountServices, { outbox, study }: AccountParts) {
  const state = createStore<Progress>(() => NOTHING);
  let lastTickAt = 0;

  const queueTick = outbox.channel('tick', tick, async (sent) => {
    const { task, done, at, minutes } = sent;
    const completions = [{ taskId: task.id, task: asPlanned(task), done, at, minutes }];
    const { outcomes } = await api(planApi.complete, { body: { completions } });
    const outcome = outcomes[0]?.outcome ?? 'unknown';
    if (outcome === 'future' || outcome === 'unknown') {
      void study.sync();
      const named = { title: task.chapterTitle, date: formatDay(task.date, 'short') };
      throw new Undeliverable(t(`refused.${outcome}`, { ns: 'today', ...named }));
    }
    // An `outdated` tick stays on show too, until the sync brings the later write, which may well agree with it.
    await study.update((snapshot) => withTick(snapshot, sent));
    void study.sync();
  });

  function redraw() {
    const { tasks, scoreDays } = outbox.unsent('tick', tick).reduce(withTick, study.current() ?? NOTHING);
    state.setState({ tasks, scoreDays });
  }
  study.state.subscribe(({ data }, before) => data !== before.data && redraw());
  outbox.state.subscribe(({ entries }, before) => entries !== before.entries && redraw());

  /** The snapshot's tasks with the unsent ticks laid over them. */
  const current = (): Task[] => state.getState().tasks;

  return {
    state,
    current,
    subscribe: (listener: () => void): (() => void) => state.subscribe(listener),

    /** Ticks all of a task or its first `minutes`, or unticks it, at once on screen. Resolves when that is stored on the device. */
    async setDone(task: Task, done: boolean, minutes?: number) {
      const shown = current().find(({ id }) => id === task.id);
      const wanted = done ? (minutes ?? asPlanned(task).minutes) : 0;
      if (shown && (shown.status === 'done' ? shown.minutes : 0) === wanted) return;
      // The latest write wins, so this one must be later than all that it answers, whatever the device's clock says.
      const at = Math.max(now().getTime(), lastTickAt + 1, shown?.doneAt ? Date.parse(shown.doneAt) + 1 : 0);
      lastTickAt = at;
      const on = studentDay(localDay(now()), study.current()?.today);
      await queueTick(task.id, { task: shown ?? task, done, minutes, at: new Date(at).toISOString(), on });
    },
  };
}
