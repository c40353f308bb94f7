import type { Chapter } from '@cma/core/api/records.ts';
import { useState } from 'react';
import { errorText } from '../../locales/i18n.ts';
import { useAccount } from '../useAccount.ts';
import { useAction } from '../useAction.ts';
import { useOnline } from '../useOnline.ts';
import { useOrderedSubjects } from './useOrderedSubjects.ts';

type Opened = { kind: 'chapter'; chapter?: Chapter } | { kind: 'removal' };

export function useSubjectChapters(subjectId: string, onRemoved: () => void) {
  const { syllabus } = useAccount();
  const subject = useOrderedSubjects().find(({ id }) => id === subjectId);
  const [opened, open] = useState<Opened | null>(null);
  const [markingIds, setMarkingIds] = useState<string[]>([]);
  const [error, setError] = useState<string | null>(null);

  /** Each chapter waits by itself, so that several can be ticked in a row. */
  async function toggleDone({ id, status }: Chapter) {
    setError(null);
    setMarkingIds((ids) => [...ids, id]);
    await syllabus.editChapter(id, { done: status !== 'done' }).catch((failure) => setError(errorText(failure)));
    setMarkingIds((ids) => ids.filter((other) => other !== id));
  }

  const removal = useAction(() => syllabus.removeSubject(subjectId).then(onRemoved));
  return { subject, opened, open, markingIds, toggleDone, error, removal, online: useOnline() };
}
