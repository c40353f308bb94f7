import { useState } from 'react';
import { session } from '../../store/session.ts';
import { useAccount } from '../useAccount.ts';
import { useAction } from '../useAction.ts';

export const DELETE_WORD = 'DELETE';

async function leaveBy(way: 'signOut' | 'deleteAccount') {
  const current = session.state.getState();
  if (current.status === 'signedIn') await current[way]();
}

export function useSignOut() {
  const { outbox, countUnsent } = useAccount();
  const [unsent, setUnsent] = useState(0);
  const ask = useAction(async () => {
    await outbox.flush();
    const left = countUnsent();
    if (left > 0) setUnsent(left);
    else await leaveBy('signOut');
  });
  return { ask, unsent, stay: () => setUnsent(0), anyway: useAction(() => leaveBy('signOut')) };
}

export function useDeletion() {
  const [typed, setTyped] = useState('');
  return {
    typed,
    setTyped,
    confirmed: typed.trim() === DELETE_WORD,
    remove: useAction(() => leaveBy('deleteAccount')),
  };
}
