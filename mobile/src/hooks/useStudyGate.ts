import { useStore } from 'zustand';
import { useAccount } from './useAccount.ts';

/** Where a signed-in account stands. */
export function useStudyGate() {
  const { study } = useAccount();
  const stage = useStore(study.state, ({ data }) => {
    if (!data) return 'loading';
    return data.snapshot ? 'ready' : 'onboarding';
  });
  const error = useStore(study.state, (state) => (state.data || state.refreshing ? null : state.error));
  return { stage, error, retry: study.sync };
}
