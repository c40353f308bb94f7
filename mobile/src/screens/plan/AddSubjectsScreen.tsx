import { LEVELS } from '@cma/core/api/fields.ts';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DiscardDialog } from '../../components/plan/DiscardDialog.tsx';
import { SaveBar } from '../../components/plan/SaveBar.tsx';
import { PaperPicker } from '../../components/subjects/PaperPicker.tsx';
import { TypedSubjects } from '../../components/subjects/TypedSubjects.tsx';
import { Header } from '../../components/ui/Header.tsx';
import { Pills } from '../../components/ui/Pills.tsx';
import { Screen } from '../../components/ui/Screen.tsx';
import { useAddSubjects } from '../../hooks/plan/useAddSubjects.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { layout } from '../../styles/layout.ts';

export function AddSubjectsScreen({ navigation }: ScreenProps<'AddSubjects'>) {
  const { t } = useTranslation(['plan', 'common']);
  const { form, level, setLevel, heldIds, count, guard, busy, error, add } = useAddSubjects();
  return (
    <Screen
      header={<Header title={t('subjects.add')} onBack={navigation.goBack} />}
      footer={
        <SaveBar label={t('add.confirm', { count })} disabled={count === 0} busy={busy} error={error} onPress={add} />
      }
    >
      <FormProvider {...form}>
        <View style={layout.stack}>
          <Pills
            label={t('add.level')}
            choices={LEVELS.map((value) => ({ value, label: t(`common:level.${value}`) }))}
            value={level}
            onChange={setLevel}
          />
          <PaperPicker level={level} heldIds={heldIds} />
        </View>
        <TypedSubjects />
      </FormProvider>
      {guard.asking && <DiscardDialog onAnswer={guard.answer} />}
    </Screen>
  );
}
