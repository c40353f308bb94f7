import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useEmailForm } from '../../hooks/account/useSignIn.ts';
import { layout } from '../../styles/layout.ts';
import { Button } from '../ui/Button.tsx';
import { FormField } from '../ui/FormField.tsx';
import { Notice } from '../ui/Notice.tsx';

export function EmailForm() {
  const { t } = useTranslation(['account', 'common']);
  const { control, submit, byEmail, byProvider, provider, error } = useEmailForm();
  return (
    <View style={layout.stack}>
      <FormField
        control={control}
        name="email"
        label={t('email')}
        placeholder={t('emailPlaceholder')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      {error && <Notice tone="bad" text={error} />}
      <Button label={byEmail.error ? t('common:tryAgain') : t('signIn')} busy={byEmail.busy} onPress={submit} />
      {provider && (
        <Button kind="outline" label={t('social', { provider })} busy={byProvider.busy} onPress={byProvider.run} />
      )}
    </View>
  );
}
