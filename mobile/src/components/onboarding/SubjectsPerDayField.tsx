import { SUBJECTS_PER_DAY } from '@cma/core/api/fields.ts';
import type { User } from '@cma/core/api/records.ts';
import { useTranslation } from 'react-i18next';
import { FieldFrame } from '../ui/FieldFrame.tsx';
import { Pills } from '../ui/Pills.tsx';

type Count = User['subjectsPerDay'];

export function SubjectsPerDayField(props: { value: Count; onChange: (count: Count) => void }) {
  const { t } = useTranslation('onboarding');
  const choices = SUBJECTS_PER_DAY.map((count) => ({ value: count, label: t('schedule.subjects', { count }) }));
  return (
    <FieldFrame label={t('schedule.subjectsPerDay')} hint={t('schedule.subjectsHint', { count: props.value })}>
      <Pills label={t('schedule.subjectsPerDay')} choices={choices} {...props} />
    </FieldFrame>
  );
}
