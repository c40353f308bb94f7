import { useEffect, useState } from 'react';
import type { TestSetUp } from '../practice/useTestSetUp.ts';
import { useAccount, useSnapshot } from '../useAccount.ts';
import { useTasks } from '../useTasks.ts';

function whyNoTest({ online, offered, creation, needsModel, choices, topic }: TestSetUp, limitReached: boolean) {
  if (creation?.status === 'working') return null;
  if (!online) return 'offline';
  if (limitReached) return 'limit';
  if (creation?.status === 'failed' || (!offered.data && offered.error)) return 'failed';
  return offered.data && (needsModel || (choices.source === 'builtIn' && !topic)) ? 'noTopic' : null;
}

/** The way to finish a practice task when no test can be had. Null while one can, and for a task already done. */
export function useFromABook(taskId: string, setUp: TestSetUp) {
  const { tasks, subscription } = useAccount();
  const task = useTasks().find(({ id }) => id === taskId);
  const [limitReached, setLimitReached] = useState(false);

  useEffect(
    () => subscription.state.subscribe(({ reason }) => reason === 'practice' && setLimitReached(true)),
    [subscription],
  );

  const onFreeTier = useSnapshot().entitlement.tier === 'free';
  const reason = whyNoTest(setUp, limitReached && onFreeTier);
  if (!reason || !task || task.status === 'done') return null;
  return { reason, tick: () => void tasks.setDone(task, true) } as const;
}
