import { View } from 'react-native';
import { layout } from '../../styles/layout.ts';
import type { IconName } from './Icon.tsx';
import { IconButton } from './IconButton.tsx';
import { Txt } from './Txt.tsx';

interface Props {
  /** The value as it is shown. */
  text: string;
  less: { label: string; onPress?: () => void };
  more: { label: string; onPress?: () => void };
  kind?: 'figure' | 'row';
}

/** A value between two buttons. One with nothing to do is disabled. */
export function Stepper({ text, less, more, kind = 'figure' }: Props) {
  const button = (icon: IconName, { label, onPress }: Props['less']) => (
    <IconButton ringed repeats icon={icon} label={label} disabled={!onPress} onPress={() => onPress?.()} />
  );
  return (
    <View style={layout.row}>
      {button('remove', less)}
      <Txt kind={kind} aria-live="polite" style={[layout.fill, layout.centeredText]}>
        {text}
      </Txt>
      {button('add', more)}
    </View>
  );
}
