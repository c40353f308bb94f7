import type { BoardScope } from '@cma/core/api/leaderboard.ts';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useStore } from 'zustand';
import { useAccount } from '../useAccount.ts';
import { useAction } from '../useAction.ts';
import { useOnline } from '../useOnline.ts';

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

  const isListed = board?.rows.some(({ isMe }) => isMe);
  return {
    scope,
    setScope,
    board,
    error,
    online,
    pinned: isListed ? null : board?.me,
    refresh: useAction(refresh),
  };
}
