import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AccountActions } from '../../components/account/AccountActions.tsx';
import { DiscardDialog } from '../../components/plan/DiscardDialog.tsx';
import { EditNotices } from '../../components/plan/EditNotices.tsx';
import { SaveBar } from '../../components/plan/SaveBar.tsx';
import { ProfileGroup } from '../../components/settings/ProfileGroup.tsx';
import { ReminderGroup } from '../../components/settings/ReminderGroup.tsx';
import { SubscriptionGroup } from '../../components/settings/SubscriptionGroup.tsx';
import { VisibilityGroup } from '../../components/settings/VisibilityGroup.tsx';
import { Header } from '../../components/ui/Header.tsx';
import { Screen } from '../../components/ui/Screen.tsx';
import { useSettings } from '../../hooks/settings/useSettings.ts';
import type { ScreenProps } from '../../navigation/routes.ts';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useTranslation();
  const { form, control, edited, busy, error, online, guard, save, dropTime } = useSettings();
  const footer =
    edited || busy ? (
      <SaveBar label={t('save')} busy={busy} error={error} onPress={save} />
    ) : (
      !online && <EditNotices error={null} />
    );
  return (
    <Screen header={<Header title={t('settings')} onBack={navigation.goBack} />} footer={footer}>
      <FormProvider {...form}>
        <ProfileGroup control={control} />
      </FormProvider>
      <ReminderGroup control={control} online={online} onSwitch={dropTime} />
      <VisibilityGroup online={online} />
      <SubscriptionGroup online={online} />
      <AccountActions />
      {guard.asking && <DiscardDialog onAnswer={guard.answer} />}
    </Screen>
  );
}
