import { useEffect } from 'react';
import type { ScreenProps } from '../../navigation/routes.ts';
import { useAccount } from '../useAccount.ts';

/** Gives a conversation opened with no thread a new one, in its address, so that a reload comes back to it. */
export function useThreadId({ route, navigation }: ScreenProps<'Chat'>): string | undefined {
  const { assistant } = useAccount();
  const threadId = route.params?.threadId;
  useEffect(() => {
    if (!threadId) navigation.setParams({ threadId: assistant.begin() });
  }, [assistant, navigation, threadId]);
  return threadId;
}
