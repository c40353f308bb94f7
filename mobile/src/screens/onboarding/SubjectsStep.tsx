import { useTranslation } from 'react-i18next';
import { Step } from '../../components/onboarding/Step.tsx';
import { PaperPicker } from '../../components/subjects/PaperPicker.tsx';
import { TypedSubjects } from '../../components/subjects/TypedSubjects.tsx';
import { useSubjectsStep } from '../../hooks/onboarding/useOnboarding.ts';
import type { StepProps } from '../../navigation/routes.ts';

export function SubjectsStep({ navigation }: StepProps<'Subjects'>) {
  const { t } = useTranslation(['onboarding', 'common']);
  const { level, next, nothingChosen } = useSubjectsStep(() => navigation.navigate('Schedule'));
  return (
    <Step
      step={2}
      title={t('subjects.title')}
      onBack={navigation.goBack}
      error={nothingChosen ? t('subjects.none') : null}
      action={{ label: t('common:continue'), onPress: next }}
    >
      <PaperPicker level={level} />
      <TypedSubjects />
    </Step>
  );
}
