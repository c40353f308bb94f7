import type { Chapter } from '@cma/core/api/records.ts';
import { MOCK_PAPER } from '@cma/core/practice/mock.ts';
import { useStore } from 'zustand';
import { useAccount, useSnapshot } from '../useAccount.ts';

/** Gives the level, length and time of a mock on these chapters. A paper of the catalogue keeps its own level. */
export function useMockPaper() {
  const { user } = useSnapshot();
  const topics = useStore(useAccount().sources.state, ({ data }) => data?.topics);
  return (chapters: Chapter[]) => {
    const topicId = chapters.find((chapter) => chapter.fromCatalog && chapter.topicId)?.topicId;
    const level = topics?.find(({ id }) => id === topicId)?.level ?? user.level;
    return { level, ...MOCK_PAPER[level] };
  };
}
