import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { styles } from '../../styles/assistant/Chat.styles.ts';
import { layout } from '../../styles/layout.ts';
import { night } from '../../styles/tokens.ts';
import { Icon, type IconName } from '../ui/Icon.tsx';
import { Tappable } from '../ui/Tappable.tsx';
import { Txt } from '../ui/Txt.tsx';

interface Props extends Omit<ComponentProps<typeof Tappable>, 'children'> {
  label: string;
  icon?: IconName;
}

/** The conversation's small control: a pill on the dark page. */
export function Chip({ label, icon, ...control }: Props) {
  const chosen = control['aria-checked'] === true;
  return (
    <Tappable aria-label={label} {...control}>
      <View style={[layout.tightRow, styles.chip, chosen && styles.accented, control.disabled && styles.disabled]}>
        {icon && <Icon name={icon} size={14} color={night.text} />}
        <Txt kind="pill" tone="onAction" numberOfLines={1} style={layout.shrink}>
          {label}
        </Txt>
      </View>
    </Tappable>
  );
}
