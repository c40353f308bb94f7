import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useAppNavigation } from '../../navigation/useAppNavigation.ts';
import { targetOf, type TestWish } from '../../store/practice/generation.ts';
import { useAccount, useSnapshot } from '../useAccount.ts';
import { useOnline } from '../useOnline.ts';
import { useTier } from '../useSubscription.ts';
import { useToday } from '../useToday.ts';

/** The making of a test on one chapter or paper. Its screen gives way to the test once that comes. */
export function useCreation(targetId: string) {
  const { generation, sheets, overview } = useAccount();
  const navigation = useAppNavigation();
  const focused = useIsFocused();
  const state = useStore(generation.state);
  const own = state.status !== 'idle' && targetOf(state.order) === targetId ? state : null;
  const usedOn = useStore(overview.state, ({ data }) => data?.freeTestUsedOn);
  const today = useToday();
  const { tier } = useTier().entitlement;

  useEffect(() => void overview.refresh(), [overview]);
  useEffect(() => () => generation.clearOutcome(targetId), [generation, targetId]);
  useEffect(() => {
    if (!focused || own?.status !== 'delivered') return;
    // A test that came while the student was elsewhere may have been taken since.
    if (sheets.get(own.order.id)) navigation.replace('Attempt', { attemptId: own.order.id });
    else generation.clearOutcome(targetId);
  }, [focused, own, navigation, sheets, generation, targetId]);

  return {
    // One test is created at a time, so another chapter's shows here too, where it can be cancelled.
    state: state.status === 'working' ? state : own,
    title: useOrderTitle(),
    isOwn: own !== null,
    online: useOnline(),
    freeTestUsed: tier === 'free' && usedOn === today,
    start: (wish: TestWish) => void generation.start(wish),
    cancel: generation.cancel,
    offerPro: generation.offerPro,
    dismiss: () => generation.clearOutcome(targetId),
    resume: (attemptId: string) => navigation.replace('Attempt', { attemptId }),
  };
}

export type Creation = ReturnType<typeof useCreation>;

/** The title of the chapter or paper that the last test was asked for on. */
export function useOrderTitle(): string | undefined {
  const { subjects, chapters } = useSnapshot();
  const targetId = useStore(useAccount().generation.state, (state) => state.status !== 'idle' && targetOf(state.order));
  return [...subjects, ...chapters].find(({ id }) => id === targetId)?.title;
}
