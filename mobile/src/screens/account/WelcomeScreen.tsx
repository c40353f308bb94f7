import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/ui/Button.tsx';
import { FormField } from '../../components/ui/FormField.tsx';
import { Icon } from '../../components/ui/Icon.tsx';
import { Notice } from '../../components/ui/Notice.tsx';
import { Screen } from '../../components/ui/Screen.tsx';
import { Txt } from '../../components/ui/Txt.tsx';
import { useWelcome } from '../../hooks/useWelcome.ts';
import { styles } from '../../styles/account/Welcome.styles.ts';
import { layout } from '../../styles/layout.ts';

export function WelcomeScreen({ expired }: { expired: boolean }) {
  const { t } = useTranslation(['account', 'common']);
  const { control, submit, busy, error } = useWelcome();
  return (
    <Screen>
      <View style={styles.hero}>
        <View style={layout.row}>
          <View style={[layout.centered, styles.mark]}>
            <Icon name="checkmark-done" size={26} tone="onAction" />
          </View>
          <Txt kind="cardTitle">{t('common:appName')}</Txt>
        </View>
        <Txt kind="headline" role="heading">
          {t('headline')}
        </Txt>
        <Txt tone="secondary">{t('tagline')}</Txt>
      </View>
      {expired && <Notice text={t('expired')} />}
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
      <Button label={error ? t('common:tryAgain') : t('signIn')} busy={busy} onPress={submit} />
    </Screen>
  );
}
