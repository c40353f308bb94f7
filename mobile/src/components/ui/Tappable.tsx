import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { tapOnce } from '../../hooks/useTapShield.ts';
import { styles } from '../../styles/ui/Tappable.styles.ts';
import { pressOnSpace } from './spaceKey';

interface Props extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress: () => void;
  /** Meant to be tapped again and again, as a stepper is. Anything else takes a double tap as one. */
  repeats?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: a role, a 44-point target, and a sign that it was pressed. */
export function Tappable({ role = 'button', style, onPress, repeats, ...rest }: Props) {
  return (
    <Pressable
      role={role}
      {...(rest.disabled ? {} : pressOnSpace(role, onPress))}
      {...rest}
      onPress={(event) => (repeats ? onPress() : tapOnce(event, onPress))}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}
