import type { TestSetUp } from '../practice/useTestSetUp.ts';
import { useAccount } from '../useAccount.ts';
import { useTasks } from '../useTasks.ts';

function whyNoTest({ offered, creation: { state, online, freeTestUsed }, needsModel, choices, topic }: TestSetUp) {
  if (state?.status === 'working') return null;
  if (!online) return 'offline';
  if (freeTestUsed) return 'limit';
  if (state?.status === 'failed' || (!offered.data && offered.error)) return 'failed';
  return offered.data && (needsModel || (choices.source === 'builtIn' && !topic)) ? 'noTopic' : null;
}

/** The way to finish a practice task when no test can be had. Null while one can, and for a task already done. */
export function useFromABook(taskId: string, setUp: TestSetUp) {
  const { tasks } = useAccount();
  const task = useTasks().find(({ id }) => id === taskId);
  const reason = whyNoTest(setUp);
  if (!reason || !task || task.status === 'done') return null;
  return { reason, tick: () => void tasks.setDone(task, true) } as const;
}
