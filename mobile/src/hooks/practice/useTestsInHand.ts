import type { AttemptSummary } from '@cma/core/api/practice.ts';
import { useStore } from 'zustand';
import type { AnswerSheet } from '../../store/practice/sheets.ts';
import { useAccount } from '../useAccount.ts';
import { useOrderTitle } from './useCreation.ts';

export interface TestInHand {
  attempt: AttemptSummary;
  /** Missing for a test that is open on another device only. */
  sheet?: AnswerSheet;
}

/** Tests that wait for the student, the latest first, and the one being created or that could not be. */
export function useTestsInHand() {
  const { sheets, results, generation, overview, answering, outbox } = useAccount();
  const here = useStore(sheets.state, (state) => state.sheets);
  const scored = useStore(results.state);
  const onServer = useStore(overview.state, ({ data }) => data?.open);
  const discarded = useStore(outbox.state, () => answering.beingDiscarded().join());
  const creation = useStore(generation.state);
  const title = useOrderTitle();

  const elsewhere = (onServer ?? []).filter(({ id }) => !here[id] && !scored[id] && !discarded.includes(id));
  const tests: TestInHand[] = [
    ...Object.values(here).map((sheet) => ({ attempt: sheet.attempt, sheet })),
    ...elsewhere.map((attempt) => ({ attempt })),
  ];
  return {
    tests: tests.sort((a, b) => b.attempt.startedAt.localeCompare(a.attempt.startedAt)),
    creating: title && (creation.status === 'working' || creation.status === 'failed') ? { ...creation, title } : null,
    discard: (id: string) => void answering.discard(id),
  };
}
