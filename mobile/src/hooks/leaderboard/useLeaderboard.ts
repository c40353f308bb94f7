import type { BoardScope } from '@cma/core/api/leaderboard.ts';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useStore } from 'zustand';
import { useAccount } from '../useAccount.ts';
import { useAction } from '../useAction.ts';
import { useOnline } from '../useOnline.ts';

/** How many rows a small phone shows without scrolling. */
const ROWS_IN_VIEW = 5;

export function useLeaderboard() {
  const [scope, setScope] = useState<BoardScope>('global');
  const { state, refresh } = useAccount().leaderboard.boards[scope];
  const { data: board, error } = useStore(state);
  const online = useOnline();
  useFocusEffect(
    useCallback(() => {
      if (online) void refresh();
    }, [online, refresh]),
  );

  const ownRowInView = board?.rows.slice(0, ROWS_IN_VIEW).some(({ isMe }) => isMe);
  return {
    scope,
    setScope,
    board,
    error,
    online,
    pinned: ownRowInView ? null : board?.me,
    refresh: useAction(refresh),
  };
}
