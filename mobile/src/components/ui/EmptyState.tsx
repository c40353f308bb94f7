import type { ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from '../../styles/layout.ts';
import type { Tint } from '../../styles/tokens.ts';
import { styles } from '../../styles/ui/EmptyState.styles.ts';
import { Disc } from './Disc.tsx';
import type { IconName } from './Icon.tsx';
import { Txt } from './Txt.tsx';

interface Props {
  icon: IconName;
  title: string;
  text: string;
  tone?: Tint;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, text, tone, children }: Props) {
  return (
    <View style={styles.state}>
      <Disc icon={icon} size={80} tone={tone} />
      <Txt kind="emptyTitle" role="heading" aria-level={2} style={layout.centeredText}>
        {title}
      </Txt>
      <Txt tone="secondary" style={layout.centeredText}>
        {text}
      </Txt>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}
