import type { AttemptResult } from '@cma/core/api/practice.ts';
import { isRight } from '@cma/core/practice/scoring.ts';
import { useState } from 'react';
import { useAppNavigation } from '../../navigation/useAppNavigation.ts';
import { mistakesAfresh } from './useRetryMistakes.ts';

export function useResult({ id, questions }: AttemptResult) {
  const navigation = useAppNavigation();
  const [filter, setFilter] = useState<'all' | 'mistakes'>('all');
  const [reportingId, setReportingId] = useState<string | null>(null);

  const numbered = questions.map((question, index) => ({ question, number: index + 1 }));
  const mistakes = numbered.filter(({ question }) => !isRight(question));
  return {
    canRetry: mistakesAfresh(questions).length > 0,
    filter,
    setFilter,
    shown: filter === 'all' ? numbered : mistakes,
    mistakeCount: mistakes.length,
    reportingId,
    setReportingId,
    retryMistakes: () => navigation.navigate('RetryMistakes', { attemptId: id }),
  };
}
