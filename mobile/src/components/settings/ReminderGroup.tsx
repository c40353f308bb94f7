import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useReminder } from '../../hooks/settings/useReminder.ts';
import type { SettingsControl } from '../../hooks/settings/useSettings.ts';
import { Button } from '../ui/Button.tsx';
import { Notice } from '../ui/Notice.tsx';
import { SwitchRow } from '../ui/SwitchRow.tsx';
import { Group } from './Group.tsx';
import { TimeField } from './TimeField';

interface Props {
  control: SettingsControl;
  online: boolean;
  /** Called before the switch is sent, to drop a time that was not saved. */
  onSwitch: () => void;
}

export function ReminderGroup({ control, online, onSwitch }: Props) {
  const { t } = useTranslation('settings');
  const { on, turn, mend, hint } = useReminder();
  const error = turn.error ?? mend.error;

  function change(wanted: boolean) {
    onSwitch();
    void turn.run(wanted);
  }

  return (
    <Group heading={t('reminder.heading')}>
      <SwitchRow
        title={t('reminder.title')}
        detail={t('reminder.detail')}
        value={on}
        disabled={!online}
        onChange={change}
      />
      <Controller
        control={control}
        name="reminderTime"
        render={({ field, fieldState }) => (
          <>
            {field.value !== null && (
              <TimeField
                label={t('reminder.time')}
                value={field.value}
                onChange={field.onChange}
                error={fieldState.error?.message}
              />
            )}
          </>
        )}
      />
      {hint === 'unsupported' && <Notice tone="info" text={t('reminder.hint.unsupported')} />}
      {hint && hint !== 'unsupported' && (
        <Notice icon="notifications-off-outline" text={t(`reminder.hint.${hint}`)}>
          <Button kind="text" label={t(`reminder.mend.${hint}`)} busy={mend.busy} onPress={mend.run} />
        </Notice>
      )}
      {error && <Notice tone="bad" text={error} />}
    </Group>
  );
}
