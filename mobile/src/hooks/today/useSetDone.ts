import type { Task } from '@cma/core/api/records.ts';
import { useAccount } from '../useAccount.ts';

/** Ticks or unticks a task. A tick also ends the task's timer, which logs the focus so far. */
export function useSetDone() {
  const { tasks, timer } = useAccount();
  return (task: Task, done: boolean) => {
    void tasks.setDone(task, done);
    if (done && timer.state.getState().active?.task.id === task.id) void timer.stop();
  };
}
