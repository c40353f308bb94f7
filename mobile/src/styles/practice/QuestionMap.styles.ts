import { StyleSheet } from 'react-native';
import { color, outlined, radius, space } from '../tokens.ts';

export const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  cell: {
    ...outlined,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    minWidth: '18%',
    minHeight: 52,
    borderRadius: radius.md,
    backgroundColor: color.field,
  },
  answered: { backgroundColor: color.action, borderColor: color.action },
});
