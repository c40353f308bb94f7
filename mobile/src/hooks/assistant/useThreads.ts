import { threadTitle } from '@cma/core/api/assistant.ts';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useAppNavigation } from '../../navigation/useAppNavigation.ts';
import { unsentTexts } from '../../store/assistant/unsent.ts';
import { formatInstant } from '../../utils/dates.ts';
import { useAccount, useSnapshot } from '../useAccount.ts';
import { useOnline } from '../useOnline.ts';

export interface ListedThread {
  id: string;
  title: string;
  detail: string;
}

export function useThreads() {
  const { t } = useTranslation('assistant');
  const { assistant } = useAccount();
  const { subjects } = useSnapshot();
  const navigation = useAppNavigation();
  const online = useOnline();
  const { data, error } = useStore(assistant.threads.state);
  const unsent = useStore(assistant.state);
  const [removing, setRemoving] = useState<ListedThread | null>(null);
  const { refresh } = assistant.threads;
  useFocusEffect(
    useCallback(() => {
      if (online) void refresh();
    }, [online, refresh]),
  );

  const rows = new Map<string, ListedThread>();
  for (const { threadId: id, text } of unsentTexts(unsent)) {
    if (!rows.has(id)) rows.set(id, { id, title: threadTitle(text), detail: t('unsent') });
  }
  for (const { id, title, subjectId, updatedAt } of data?.threads ?? []) {
    const subject = subjects.find((tagged) => tagged.id === subjectId)?.title;
    rows.set(id, { id, title, detail: [subject, formatInstant(updatedAt)].filter(Boolean).join(' · ') });
  }

  return {
    rows: [...rows.values()],
    loaded: data !== null,
    noModel: data?.modelConnected === false,
    online,
    error,
    refresh,
    removing,
    setRemoving,
    remove: assistant.remove,
    open: (threadId = assistant.begin()) => navigation.navigate('Chat', { threadId }),
  };
}
