import { View } from 'react-native';
import { styles } from '../../styles/ui/Row.styles.ts';
import { Txt } from './Txt.tsx';

export interface RowTextProps {
  title: string;
  detail?: string;
}

export function RowText({ title, detail }: RowTextProps) {
  return (
    <View style={styles.text}>
      <Txt kind="row">{title}</Txt>
      {detail ? (
        <Txt kind="detail" tone="secondary">
          {detail}
        </Txt>
      ) : null}
    </View>
  );
}
