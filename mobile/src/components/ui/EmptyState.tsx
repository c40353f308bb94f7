import type { ReactNode } from 'react';
import { View } from 'react-native';
import { styles } from '../../styles/ui/EmptyState.styles.ts';
import { Statement, type StatementProps } from './Statement.tsx';

/** Its children say what to do next. */
export function EmptyState({ children, ...statement }: StatementProps & { children?: ReactNode }) {
  return (
    <View style={styles.state}>
      <Statement {...statement} discSize={80} />
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}
