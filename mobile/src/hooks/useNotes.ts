import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useAccount } from './useAccount.ts';
import { useOnline } from './useOnline.ts';

export function useNotes(topicId: string) {
  const { notes } = useAccount();
  const online = useOnline();
  useEffect(() => void notes.open(topicId), [notes, topicId, online]);
  return { ...useStore(notes.stateOf(topicId)), retry: () => void notes.open(topicId) };
}
