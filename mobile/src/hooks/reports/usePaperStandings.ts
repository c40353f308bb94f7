import { paperReadiness } from '@cma/core/progress/readiness.ts';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useOrderedSubjects } from '../plan/useOrderedSubjects.ts';
import { useAccount } from '../useAccount.ts';

/** How each paper stands in practice. Empty until the device has had the figures once. */
export function usePaperStandings() {
  const { readiness } = useAccount();
  const subjects = useOrderedSubjects();
  const known = useStore(readiness.state, ({ data }) => data);
  useFocusEffect(useCallback(() => void readiness.refresh(), [readiness]));
  if (!known) return [];
  return subjects
    .filter(({ chapters }) => chapters.length > 0)
    .map((subject) => ({
      ...subject,
      ...paperReadiness(subject.chapters, known.recent),
      mocks: known.mocks.filter(({ subjectId }) => subjectId === subject.id),
    }));
}

export type PaperStanding = ReturnType<typeof usePaperStandings>[number];
