import type { InitialState } from '@react-navigation/native';
import { useState } from 'react';
import { useAccount } from './useAccount.ts';

/** Puts a student who closed the app in the middle of a test back on that test. */
export function useStartingRoutes(): InitialState | undefined {
  const { sheets } = useAccount();
  const [routes] = useState(() => {
    const attemptId = sheets.state.getState().onScreen;
    if (!attemptId || !sheets.get(attemptId)) return undefined;
    const tabs = { name: 'Tabs', params: { screen: 'Practice' } };
    return { routes: [tabs, { name: 'Attempt', params: { attemptId } }] };
  });
  return routes;
}
