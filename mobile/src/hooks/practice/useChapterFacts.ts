import type { Chapter } from '@cma/core/api/records.ts';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useAccount } from '../useAccount.ts';

/** Gives the line under a chapter's title: "15 marks · seen 34 of 60 · 20 of 30 right so far". */
export function useChapterFacts(): (chapter: Chapter) => string {
  const { t } = useTranslation('practice');
  const { sources, overview } = useAccount();
  const builtInOnly = useStore(sources.state, ({ data }) => data?.modelConnected === false);
  const coverage = useStore(overview.state, ({ data }) => data?.coverage);

  function standing({ practice, topicId, fromCatalog }: Chapter): string {
    if (practice.total > 0) return t('home.accuracy', practice);
    if (!builtInOnly || topicId) return t('home.unpractised');
    return t(fromCatalog ? 'home.needsModel' : 'home.needsTopic');
  }
  return (chapter) => {
    const seen = coverage?.find(({ topicId }) => topicId === chapter.topicId);
    const marks = chapter.weightPercent && t('home.marks', { count: Math.round(chapter.weightPercent * 10) / 10 });
    return [marks, seen && t('home.seen', seen), standing(chapter)].filter(Boolean).join(' · ');
  };
}
