import { ActivityIndicator } from 'react-native';
import { ink, type Ink } from '../../styles/tokens.ts';
import { styles } from '../../styles/ui/Button.styles.ts';
import { Icon, type IconName } from './Icon.tsx';
import { Tappable } from './Tappable.tsx';
import { Txt } from './Txt.tsx';

const TONES = { solid: 'onAction', outline: 'main', danger: 'onAction', text: 'main' } as const satisfies Record<
  string,
  Ink
>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  kind?: keyof typeof TONES;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
}

export function Button({ label, onPress, kind = 'solid', icon, busy = false, disabled = false }: ButtonProps) {
  const tone = TONES[kind];
  return (
    <Tappable
      onPress={onPress}
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.button, styles[kind], disabled && styles.disabled]}
    >
      {busy ? <ActivityIndicator color={ink[tone]} aria-hidden /> : icon && <Icon name={icon} size={18} tone={tone} />}
      <Txt kind="strong" tone={tone} style={styles.label}>
        {label}
      </Txt>
    </Tappable>
  );
}
