import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useAccount } from '../useAccount.ts';
import { useFetched } from '../useFetched.ts';

/** An attempt in whichever state it is: an answer sheet, a result, or not yet on the device. */
export function useAttempt(attemptId: string) {
  const { answering, sheets, results, outbox } = useAccount();
  const { error, retry } = useFetched(useCallback(() => answering.open(attemptId), [answering, attemptId]));
  return {
    sheet: useStore(sheets.state, (state) => state.sheets[attemptId]),
    result: useStore(results.state, (state) => state[attemptId]),
    stalled: useStore(outbox.state, (state) => state.stalled),
    resend: outbox.flush,
    error,
    retry,
  };
}
