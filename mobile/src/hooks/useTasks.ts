import type { Task } from '@cma/core/api/records.ts';
import { useSyncExternalStore } from 'react';
import { useAccount } from './useAccount.ts';

/** The snapshot's tasks with the unsent ticks laid over them. */
export function useTasks(): Task[] {
  const { tasks } = useAccount();
  return useSyncExternalStore(tasks.subscribe, tasks.current);
}
