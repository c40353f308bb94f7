import type { OpenAttempt } from '@cma/core/api/practice.ts';
import { EXAM_PACE_SECONDS } from '@cma/core/practice/scoring.ts';
import { useTranslation } from 'react-i18next';
import { useSecondsTaken } from '../../hooks/practice/useAnswering.ts';
import { formatSeconds } from '../../utils/dates.ts';
import { Txt } from '../ui/Txt.tsx';

export function Pace({ attempt }: { attempt: OpenAttempt }) {
  const { t } = useTranslation('practice');
  const taken = useSecondsTaken(attempt.id);
  const allowed = attempt.questionCount * EXAM_PACE_SECONDS[attempt.level];
  return (
    <Txt kind="counter" tone={taken > allowed ? 'warning' : 'secondary'} role="timer">
      {t('test.pace', { taken: formatSeconds(taken), allowed: formatSeconds(allowed) })}
    </Txt>
  );
}
