import { StyleSheet } from 'react-native';
import { color, outlined, radius, space } from '../tokens.ts';

export const styles = StyleSheet.create({
  pill: {
    alignItems: 'center',
    ...outlined,
    backgroundColor: color.muted,
    borderRadius: radius.panel,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  chosen: { backgroundColor: color.action, borderColor: color.action },
});
