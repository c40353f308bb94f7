import type { ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from '../../styles/layout.ts';
import { styles } from '../../styles/ui/Row.styles.ts';
import { Icon } from './Icon.tsx';
import { RowText, type RowTextProps } from './RowText.tsx';
import { Tappable } from './Tappable.tsx';

interface Props extends RowTextProps {
  onPress: () => void;
  /** Shown before the arrow. */
  children?: ReactNode;
  ruled?: boolean;
}

/** A row that opens something. */
export function LinkRow({ onPress, children, ruled, ...text }: Props) {
  return (
    <Tappable onPress={onPress} style={[styles.row, ruled && layout.hairline]}>
      <View style={layout.row}>
        <RowText {...text} />
        {children}
        <Icon name="chevron-forward" size={18} tone="faint" />
      </View>
    </Tappable>
  );
}
