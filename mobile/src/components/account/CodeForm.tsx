import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCodeForm } from '../../hooks/account/useSignIn.ts';
import { layout } from '../../styles/layout.ts';
import { Button } from '../ui/Button.tsx';
import { FormField } from '../ui/FormField.tsx';
import { Notice } from '../ui/Notice.tsx';

export function CodeForm({ email }: { email: string }) {
  const { t } = useTranslation('account');
  const { control, submit, check, resend, printed, error, giveUp } = useCodeForm(email);
  return (
    <View style={layout.stack}>
      <FormField
        control={control}
        name="code"
        label={t('code.label')}
        hint={t(printed ? 'code.printed' : 'code.mailed', { email })}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={submit}
      />
      {error && <Notice tone="bad" text={error} />}
      <Button label={t('code.submit')} busy={check.busy} onPress={submit} />
      <View style={layout.spread}>
        <Button kind="text" label={t('code.resend')} busy={resend.busy} onPress={resend.run} />
        <Button kind="text" label={t('code.back')} onPress={giveUp} />
      </View>
    </View>
  );
}
