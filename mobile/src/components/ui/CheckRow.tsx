import { View } from 'react-native';
import { layout } from '../../styles/layout.ts';
import { styles } from '../../styles/ui/Row.styles.ts';
import { Icon } from './Icon.tsx';
import { RowText, type RowTextProps } from './RowText.tsx';
import { Tappable } from './Tappable.tsx';

const MARKS = { checkbox: ['square-outline', 'checkbox'], radio: ['radio-button-off', 'radio-button-on'] } as const;

interface Props extends RowTextProps {
  role?: keyof typeof MARKS;
  checked: boolean;
  onPress: () => void;
}

export function CheckRow({ role = 'checkbox', checked, onPress, ...text }: Props) {
  return (
    <Tappable role={role} aria-checked={checked} onPress={onPress} style={styles.row}>
      <View style={layout.row}>
        <Icon name={MARKS[role][checked ? 1 : 0]} size={24} tone={checked ? 'main' : 'faint'} />
        <RowText {...text} />
      </View>
    </Tappable>
  );
}
