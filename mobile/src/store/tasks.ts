import { completion, planApi } from '@cma/core/api/plan.ts';
import { taskRecord, type Task } from '@cma/core/api/records.ts';
import { day } from '@cma/core/api/fields.ts';
import { createStore } from 'zustand/vanilla';
import type { AccountParts, AccountServices } from './accountServices.ts';

const queuedTick = completion.omit({ taskId: true }).extend({ task: taskRecord, on: day });

export function createTasks({ api }: AccountServices, { outbox, study }: AccountParts) {
  const state = createStore<{ tasks: Task[] }>(() => ({ tasks: [] }));
  outbox.channel('tick', queuedTick, async ({ task, done, at }) => {
    await api(planApi.complete, { body: { completions: [{ taskId: task.id, done, at }] } });
  });

  function redraw() {
    const ticks = new Map(outbox.unsent('tick', queuedTick).map((tick) => [tick.task.id, tick]));
    const tasks = (study.state.getState().data?.snapshot?.tasks ?? []).map((task): Task => {
      const tick = ticks.get(task.id);
      return tick ? { ...task, status: tick.done ? 'done' : 'pending' } : task;
    });
    state.setState({ tasks });
  }
  study.state.subscribe((now, before) => now.data !== before.data && redraw());
  outbox.state.subscribe(redraw);

  return {
    state,
    /** The snapshot's tasks with the unsent ticks laid over them. */
    current: (): Task[] => state.getState().tasks,
    subscribe: (listener: () => void): (() => void) => state.subscribe(listener),
  };
}
