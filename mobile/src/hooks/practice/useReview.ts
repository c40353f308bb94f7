import type { AttemptResult } from '@cma/core/api/practice.ts';
import { isRight } from '@cma/core/practice/scoring.ts';
import { useEffect, useState } from 'react';
import { useAppNavigation } from '../../navigation/useAppNavigation.ts';
import { DOUBLE_TAP_MS } from './useDoubleTapGuard.ts';

export function useReview({ id, questions }: AttemptResult) {
  const navigation = useAppNavigation();
  const [filter, setFilter] = useState<'all' | 'mistakes'>('all');
  const [reportingId, setReportingId] = useState<string | null>(null);

  // The result can appear under a finger that is still double-tapping Finish.
  const [settled, setSettled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);

  const numbered = questions.map((question, index) => ({ question, number: index + 1 }));
  const mistakes = numbered.filter(({ question }) => !isRight(question));
  return {
    settled,
    filter,
    setFilter,
    shown: filter === 'all' ? numbered : mistakes,
    mistakeCount: mistakes.length,
    reportingId,
    setReportingId,
    retryMistakes: () => navigation.navigate('RetryMistakes', { attemptId: id }),
  };
}
