import { View } from 'react-native';
import { layout } from '../../styles/layout.ts';
import { styles } from '../../styles/ui/Row.styles.ts';
import { RowText, type RowTextProps } from './RowText.tsx';
import { Tappable } from './Tappable.tsx';

interface Props extends RowTextProps {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the switch, so its label is part of the target. */
export function SwitchRow({ value, onChange, disabled, ...text }: Props) {
  return (
    <Tappable role="switch" aria-checked={value} disabled={disabled} onPress={() => onChange(!value)}>
      <View style={layout.row}>
        <RowText {...text} />
        <View style={[styles.track, value && styles.trackOn, disabled && styles.disabled]}>
          <View style={styles.thumb} />
        </View>
      </View>
    </Tappable>
  );
}
