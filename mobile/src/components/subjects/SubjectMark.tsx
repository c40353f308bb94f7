import { View } from 'react-native';
import { layout } from '../../styles/layout.ts';
import { styles } from '../../styles/subjects/Subjects.styles.ts';
import { subjectColor } from '../../styles/tokens.ts';
import { Icon } from '../ui/Icon.tsx';

/** A book on a tile of the subject's colour. */
export function SubjectMark({ position }: { position: number }) {
  return (
    <View style={[layout.centered, styles.mark, { backgroundColor: subjectColor(position) }]}>
      <Icon name="book-outline" tone="onAction" />
    </View>
  );
}
