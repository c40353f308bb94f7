import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CodeForm } from '../../components/account/CodeForm.tsx';
import { EmailForm } from '../../components/account/EmailForm.tsx';
import { Icon } from '../../components/ui/Icon.tsx';
import { Notice } from '../../components/ui/Notice.tsx';
import { Screen } from '../../components/ui/Screen.tsx';
import { Txt } from '../../components/ui/Txt.tsx';
import { useCodeSentTo } from '../../hooks/account/useSignIn.ts';
import type { Farewell } from '../../store/session.ts';
import { styles } from '../../styles/account/Welcome.styles.ts';
import { layout } from '../../styles/layout.ts';

export function WelcomeScreen({ farewell }: { farewell: Farewell }) {
  const { t } = useTranslation(['account', 'common']);
  const codeSentTo = useCodeSentTo();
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
      {farewell && <Notice tone={farewell === 'deleted' ? 'info' : 'warning'} text={t(`farewell.${farewell}`)} />}
      {codeSentTo ? <CodeForm email={codeSentTo} /> : <EmailForm />}
    </Screen>
  );
}
