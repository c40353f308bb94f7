import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useAccount } from '../useAccount.ts';
import { useFetched } from '../useFetched.ts';

/** An attempt in whichever state it is: an answer sheet, a result, or not yet on the device. */
export function useAttempt(attemptId: string) {
  const { answering, sheets, results, outbox } = useAccount();
  const sheet = useStore(sheets.state, (state) => state.sheets[attemptId]);
  const result = useStore(results.state, (state) => state[attemptId]);
  // A sheet can go while on screen, when another device has discarded its test. Asking again then gives the reason.
  const hasSheet = sheet !== undefined;
  const { error, retry } = useFetched(
    useCallback(async () => hasSheet || answering.open(attemptId), [answering, attemptId, hasSheet]),
  );
  return {
    sheet,
    result,
    stalled: useStore(outbox.state, (state) => state.stalled),
    resend: outbox.flush,
    error,
    retry,
  };
}
