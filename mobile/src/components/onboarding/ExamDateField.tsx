import { addDays, type Day } from '@cma/core/calendar/day.ts';
import { LIMITS } from '@cma/core/limits.ts';
import { useTranslation } from 'react-i18next';
import { localDay } from '../../utils/dates.ts';
import { DateField } from '../ui/DateField';

export function ExamDateField({
  value,
  onChange,
  error,
}: {
  value: Day;
  onChange: (day: Day) => void;
  error?: string;
}) {
  const { t } = useTranslation('onboarding');
  return (
    <DateField
      label={t('schedule.examDate')}
      hint={t('schedule.examDateHint')}
      error={error && !value ? t('schedule.examDateMissing') : error}
      value={value}
      earliest={addDays(localDay(new Date()), LIMITS.examDaysAhead.min)}
      onChange={onChange}
    />
  );
}
