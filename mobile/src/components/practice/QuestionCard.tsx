import type { ReactNode, Ref } from 'react';
import { View } from 'react-native';
import { layout } from '../../styles/layout.ts';
import { styles } from '../../styles/practice/Question.styles.ts';
import { Card } from '../ui/Card.tsx';
import { Heading } from '../ui/Heading.tsx';
import { Txt } from '../ui/Txt.tsx';

interface Props {
  label: string;
  stem: string;
  /** Beside the label. */
  aside?: ReactNode;
  stemRef?: Ref<View>;
}

export function QuestionCard({ label, stem, aside, stemRef }: Props) {
  return (
    <Card style={styles.card}>
      <View style={layout.spread}>
        <Heading>{label}</Heading>
        {aside}
      </View>
      <View ref={stemRef} accessible tabIndex={-1} style={styles.stem}>
        <Txt kind="stem" selectable testID="stem">
          {stem}
        </Txt>
      </View>
    </Card>
  );
}
