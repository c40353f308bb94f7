import { StyleSheet } from 'react-native';
import { color, radius, space, tint } from '../tokens.ts';

export const styles = StyleSheet.create({
  card: { borderRadius: radius.panel, backgroundColor: color.raised, gap: space.sm },
  // It takes focus only to be read out, and is not a control.
  stem: { outlineWidth: 0, outlineStyle: 'solid' },
  unmarked: { position: 'absolute' },
  body: { gap: space.md },
  progress: { paddingHorizontal: space.lg, paddingBottom: space.sm, gap: space.sm },
  explanation: { ...tint.info, borderWidth: 1, borderRadius: radius.panel, padding: space.card, gap: space.cards },
  mistake: {
    gap: space.xs,
    paddingBottom: space.cards,
    borderBottomWidth: 1,
    borderBottomColor: tint.info.borderColor,
  },
  checked: { alignItems: 'flex-start', marginLeft: -10 },
  reviewed: { gap: space.cards, paddingBottom: space.lg },
});
