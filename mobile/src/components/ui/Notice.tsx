import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement.ts';
import { layout } from '../../styles/layout.ts';
import { tint } from '../../styles/tokens.ts';
import { styles } from '../../styles/ui/Notice.styles.ts';
import { Icon, type IconName } from './Icon.tsx';
import { Txt } from './Txt.tsx';

const ICONS = { warning: 'alert-circle-outline', bad: 'warning-outline', info: 'information-circle-outline' } as const;

interface Props {
  text: string;
  tone?: keyof typeof ICONS;
  icon?: IconName;
  /** An action under the text. */
  children?: ReactNode;
}

export function Notice({ text, tone = 'warning', icon = ICONS[tone], children }: Props) {
  useAnnouncement(tone === 'bad' && text);
  return (
    <View role={tone === 'bad' ? 'alert' : 'status'} style={[styles.notice, tint[tone]]}>
      <Icon name={icon} size={18} tone={tone} />
      <View style={layout.fill}>
        <Txt kind="detail" tone={tone}>
          {text}
        </Txt>
        {children}
      </View>
    </View>
  );
}
