import { useTranslation } from 'react-i18next';
import { formatMinutes } from '../../utils/duration.ts';
import { hoursThatFit, type Hours } from '../../utils/hoursThatFit.ts';
import { Button } from '../ui/Button.tsx';
import { Notice } from '../ui/Notice.tsx';

interface Props {
  minutes: number;
  remedy: ReturnType<typeof hoursThatFit>;
  busy?: boolean;
  onApply: (hours: Hours) => void;
}

/** The red warning that the syllabus does not fit before the exam. */
export function Shortfall({ minutes, remedy, busy, onApply }: Props) {
  const { t } = useTranslation('today');
  const advice = remedy ? t('shortfall.wouldFit', { hours: remedy.words }) : t('shortfall.noneWouldFit');
  return (
    <Notice tone="bad" text={t('shortfall.warning', { short: formatMinutes(minutes), remedy: advice })}>
      {remedy && (
        <Button
          kind="text"
          icon="checkmark"
          label={t('shortfall.apply', { hours: remedy.words })}
          busy={busy}
          onPress={() => onApply(remedy.hours)}
        />
      )}
    </Notice>
  );
}
