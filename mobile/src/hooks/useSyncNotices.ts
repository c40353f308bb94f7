import { useStore } from 'zustand';
import { useAccount } from './useAccount.ts';
import { useOnline } from './useOnline.ts';

export function useSyncNotices() {
  const { outbox } = useAccount();
  const { entries, stalled } = useStore(outbox.state);
  const refusals = entries.flatMap(({ refusal }) => refusal ?? []);
  return { online: useOnline(), stalled, refusals, dismiss: outbox.dismissRefused };
}
