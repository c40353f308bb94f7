import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { layout } from '../../styles/layout.ts';
import { styles } from '../../styles/ui/Header.styles.ts';
import { Icon, type IconName } from './Icon.tsx';
import { IconButton } from './IconButton.tsx';
import { Txt } from './Txt.tsx';

interface Props {
  title: string;
  /** A tab has an icon, and any other screen a way back. */
  icon?: IconName;
  onBack?: () => void;
  /** On the right. */
  children?: ReactNode;
}

export function Header({ title, icon, onBack, children }: Props) {
  const { t } = useTranslation();
  return (
    <View style={[styles.header, onBack && styles.withBack]}>
      {onBack && <IconButton icon="arrow-back" label={t('back')} onPress={onBack} />}
      {icon && <Icon name={icon} />}
      <Txt
        kind={onBack ? 'cardTitle' : 'title'}
        role="heading"
        numberOfLines={1}
        maxFontSizeMultiplier={1.5}
        style={[layout.fill, icon && styles.afterIcon]}
      >
        {title}
      </Txt>
      {children}
    </View>
  );
}
