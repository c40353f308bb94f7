import { StyleSheet } from 'react-native';
import { color, outlined, radius, space } from '../tokens.ts';

export const styles = StyleSheet.create({
  list: { gap: space.sm },
  row: {
    ...outlined,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.cards,
    borderRadius: radius.xl,
    paddingVertical: space.cards,
    paddingHorizontal: space.md,
  },
  own: { backgroundColor: color.action, borderColor: color.action },
  rank: { minWidth: space.lg, alignItems: 'center' },
  /** The points drop under the name once large text leaves it less than this. */
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 110 },
});
