import type { Chapter, Subject } from '@cma/core/api/records.ts';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useAccount, useSnapshot } from '../useAccount.ts';
import { useAction } from '../useAction.ts';

export type ChapterListRow =
  { id: string; subject: Subject; chapters: Chapter[]; open: boolean } | { id: string; chapter: Chapter };

export function usePracticeHome() {
  const { sources, history, overview } = useAccount();
  const [view, setView] = useState<'chapters' | 'results'>('chapters');
  useFocusEffect(
    useCallback(
      () => void Promise.all([sources.refresh(), history.refresh(), overview.refresh()]),
      [sources, history, overview],
    ),
  );
  return { view, setView };
}

/** The subjects, with the chapters of the open one under it. */
export function useChapterList() {
  const { subjects, chapters } = useSnapshot();
  const modelConnected = useStore(useAccount().sources.state, ({ data }) => data?.modelConnected);
  const [openId, setOpenId] = useState(subjects.length === 1 ? subjects[0]?.id : undefined);

  const rows = useMemo(
    () =>
      subjects.flatMap((subject): ChapterListRow[] => {
        const own = chapters.filter(({ subjectId }) => subjectId === subject.id);
        const open = subject.id === openId;
        return [
          { id: subject.id, subject, chapters: own, open },
          ...(open ? own.map((chapter) => ({ id: chapter.id, chapter })) : []),
        ];
      }),
    [subjects, chapters, openId],
  );
  return {
    rows,
    builtInOnly: modelConnected === false,
    toggle: (id: string) => setOpenId(id === openId ? undefined : id),
  };
}

export function usePastResults() {
  const { history } = useAccount();
  return { ...useStore(history.state), retry: history.refresh, older: useAction(history.showOlder) };
}
