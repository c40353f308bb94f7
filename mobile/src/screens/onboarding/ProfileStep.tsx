import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SignOut } from '../../components/account/SignOut.tsx';
import { LevelTiles } from '../../components/onboarding/LevelTiles.tsx';
import { Step } from '../../components/onboarding/Step.tsx';
import { FormField } from '../../components/ui/FormField.tsx';
import { useProfileStep } from '../../hooks/onboarding/useOnboarding.ts';
import type { StepProps } from '../../navigation/routes.ts';

export function ProfileStep({ navigation }: StepProps<'Profile'>) {
  const { t } = useTranslation(['onboarding', 'common']);
  const { control, chooseLevel, next } = useProfileStep(() => navigation.navigate('Subjects'));
  return (
    <Step step={1} title={t('profile.title')} action={{ label: t('common:continue'), onPress: next }}>
      <Controller
        control={control}
        name="level"
        render={({ field, fieldState }) => (
          <LevelTiles value={field.value} onChange={chooseLevel} error={fieldState.error?.message} />
        )}
      />
      <FormField
        control={control}
        name="displayName"
        label={t('profile.name')}
        hint={t('profile.nameHint')}
        autoComplete="nickname"
        onSubmitEditing={next}
      />
      <SignOut kind="text" />
    </Step>
  );
}
