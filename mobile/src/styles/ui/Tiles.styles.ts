import { StyleSheet } from 'react-native';
import { color, outlined, radius, space } from '../tokens.ts';

export const styles = StyleSheet.create({
  group: { gap: space.sm },
  across: { flexDirection: 'row' },
  tile: {
    ...outlined,
    backgroundColor: color.raised,
    borderRadius: radius.lg,
    paddingHorizontal: space.md,
    paddingVertical: space.cards,
    gap: 2,
  },
  narrowTile: { flex: 1, alignItems: 'center', paddingHorizontal: space.xs },
  chosen: { backgroundColor: color.action, borderColor: color.action },
});
