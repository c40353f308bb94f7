import { useTranslation } from 'react-i18next';
import { useTestClock } from '../../hooks/practice/useAnswering.ts';
import type { AnswerSheet } from '../../store/practice/sheets.ts';
import { formatSeconds } from '../../utils/dates.ts';
import { formatMinutes } from '../../utils/duration.ts';
import { Txt } from '../ui/Txt.tsx';

const LAST_SECONDS = 300;

export function Pace({ sheet }: { sheet: AnswerSheet }) {
  const { t } = useTranslation('practice');
  const { taken, left, aim } = useTestClock(sheet);
  const pressed = left === null ? taken > aim : left <= LAST_SECONDS;
  return (
    <Txt kind="counter" tone={pressed ? 'warning' : 'secondary'} role="timer">
      {left === null
        ? t('test.pace', { taken: formatSeconds(taken), aim: formatMinutes(Math.round(aim / 60)) })
        : t('test.left', { time: formatSeconds(left) })}
    </Txt>
  );
}
