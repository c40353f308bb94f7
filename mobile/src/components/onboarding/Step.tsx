import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { styles } from '../../styles/onboarding/Step.styles.ts';
import { Button, type ButtonProps } from '../ui/Button.tsx';
import { IconButton } from '../ui/IconButton.tsx';
import { Notice } from '../ui/Notice.tsx';
import { ProgressBar } from '../ui/ProgressBar.tsx';
import { Screen } from '../ui/Screen.tsx';
import { Txt } from '../ui/Txt.tsx';

const STEPS = 3;

interface Props {
  step: number;
  title: string;
  onBack?: () => void;
  action: ButtonProps;
  error?: string | null;
  /** Pinned above the action. */
  verdict?: ReactNode;
  children: ReactNode;
}

export function Step({ step, title, onBack, action, error, verdict, children }: Props) {
  const { t } = useTranslation(['onboarding', 'common']);
  const label = t('step', { step, steps: STEPS });
  const header = (
    <View style={styles.header}>
      <View style={[styles.labelRow, onBack && styles.withBack]}>
        {onBack && <IconButton icon="arrow-back" label={t('common:back')} onPress={onBack} />}
        <Txt kind="capital" tone="secondary">
          {label}
        </Txt>
      </View>
      <ProgressBar label={label} value={step} max={STEPS} height={3} />
    </View>
  );
  const footer = (
    <>
      {error ? <Notice tone="bad" text={error} /> : verdict}
      <Button {...action} />
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      <Txt kind="title" role="heading">
        {title}
      </Txt>
      {children}
    </Screen>
  );
}
