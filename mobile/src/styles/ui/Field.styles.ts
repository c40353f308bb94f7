import { StyleSheet } from 'react-native';
import { color, ink, outlined, radius, space, tint, typeScale } from '../tokens.ts';

export const styles = StyleSheet.create({
  frame: { gap: space.sm },
  box: {
    ...outlined,
    backgroundColor: color.field,
    borderRadius: radius.lg,
    minHeight: 52,
    paddingHorizontal: space.md,
    paddingVertical: space.cards,
  },
  text: { ...typeScale.input, color: ink.main },
  tall: { minHeight: 96, textAlignVertical: 'top' },
  faulty: { borderColor: tint.bad.borderColor },
});
