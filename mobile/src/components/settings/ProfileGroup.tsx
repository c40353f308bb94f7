import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { SettingsControl } from '../../hooks/settings/useSettings.ts';
import { useHoursFields } from '../../hooks/useHoursFields.ts';
import { layout } from '../../styles/layout.ts';
import { ExamDateField } from '../onboarding/ExamDateField.tsx';
import { HoursFields } from '../onboarding/HoursFields.tsx';
import { LevelTiles } from '../onboarding/LevelTiles.tsx';
import { SubjectsPerDayField } from '../onboarding/SubjectsPerDayField.tsx';
import { FormField } from '../ui/FormField.tsx';
import { Txt } from '../ui/Txt.tsx';
import { Group } from './Group.tsx';

export function ProfileGroup({ control }: { control: SettingsControl }) {
  const { t } = useTranslation(['settings', 'onboarding']);
  const hoursFields = useHoursFields();
  return (
    <Group heading={t('study')}>
      <View style={layout.sections}>
        <FormField control={control} name="displayName" label={t('onboarding:profile.name')} autoComplete="nickname" />
        <Controller
          control={control}
          name="level"
          render={({ field }) => <LevelTiles value={field.value} onChange={field.onChange} />}
        />
        <Controller
          control={control}
          name="examDate"
          render={({ field: { value, onChange }, fieldState: { error } }) => (
            <ExamDateField value={value} onChange={onChange} error={error?.message} />
          )}
        />
        <HoursFields {...hoursFields} />
        <Controller
          control={control}
          name="subjectsPerDay"
          render={({ field }) => <SubjectsPerDayField value={field.value ?? 1} onChange={field.onChange} />}
        />
      </View>
      <Txt kind="caption" tone="secondary">
        {t('replanNote')}
      </Txt>
    </Group>
  );
}
