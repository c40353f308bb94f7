import type { AttemptResult } from '@cma/core/api/practice.ts';
import { MARKS_A_QUESTION, marksByChapter } from '@cma/core/practice/mock.ts';
import { useSnapshot } from '../useAccount.ts';

export function useMockMarks({ questions, correct, questionCount }: AttemptResult) {
  const { chapters: held } = useSnapshot();
  const { chapters, weakest } = marksByChapter(questions);
  const named = (row: (typeof chapters)[number]) => ({ ...row, chapter: held.find(({ id }) => id === row.chapterId) });
  return {
    marks: correct * MARKS_A_QUESTION,
    outOf: questionCount * MARKS_A_QUESTION,
    chapters: chapters
      .map(named)
      .sort((a, b) => (a.chapter?.position ?? held.length) - (b.chapter?.position ?? held.length)),
    weakest: weakest.map(named).flatMap(({ chapter }) => chapter ?? []),
  };
}
