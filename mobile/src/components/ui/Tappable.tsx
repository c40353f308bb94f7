import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { styles } from '../../styles/ui/Tappable.styles.ts';
import { pressOnSpace } from './spaceKey';

interface Props extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: a role, a 44-point target, and a sign that it was pressed. */
export function Tappable({ role = 'button', style, ...rest }: Props) {
  return (
    <Pressable
      role={role}
      {...(rest.disabled ? {} : pressOnSpace(role, rest.onPress))}
      {...rest}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}
