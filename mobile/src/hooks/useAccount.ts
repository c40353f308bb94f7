import type { Snapshot } from '@cma/core/api/sync.ts';
import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { Account } from '../store/account.ts';

export const AccountContext = createContext<Account | null>(null);

/** The signed-in account's stores. */
export function useAccount(): Account {
  const account = useContext(AccountContext);
  if (!account) throw new Error('useAccount is for screens behind sign-in');
  return account;
}

export function useSnapshot(): Snapshot {
  const snapshot = useStore(useAccount().study.state, ({ data }) => data?.snapshot);
  if (!snapshot) throw new Error('useSnapshot is for screens behind onboarding');
  return snapshot;
}
