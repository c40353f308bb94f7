import type { Task } from '@cma/core/api/records.ts';
import { isSameWork } from '../../utils/ticks.ts';
import { useAccount } from '../useAccount.ts';

/** Ticks a task or its first `minutes`, or unticks it. A tick also ends the timer on that work, which logs the focus so far. */
export function useSetDone() {
  const { tasks, timer } = useAccount();
  return (task: Task, done: boolean, minutes?: number) => {
    const { active } = timer.state.getState();
    if (done && active && isSameWork(active.task, task)) void timer.stop();
    void tasks.setDone(task, done, minutes);
  };
}
