import type { Subject, Task } from '@cma/core/api/records.ts';
import { useSnapshot } from './useAccount.ts';

/** Gives a task's subject. */
export function useSubjectOf(): (task: Task) => Subject | undefined {
  const { subjects, chapters } = useSnapshot();
  return ({ chapterId }) => {
    const subjectId = chapters.find(({ id }) => id === chapterId)?.subjectId;
    return subjects.find(({ id }) => id === subjectId);
  };
}
