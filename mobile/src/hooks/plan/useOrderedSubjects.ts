import { useMemo } from 'react';
import { useSnapshot } from '../useAccount.ts';

/** The subjects, each with its chapters. The server sends both in the order in force. */
export function useOrderedSubjects() {
  const { subjects, chapters } = useSnapshot();
  return useMemo(
    () =>
      subjects.map((subject) => ({
        ...subject,
        chapters: chapters.filter(({ subjectId }) => subjectId === subject.id),
      })),
    [subjects, chapters],
  );
}
