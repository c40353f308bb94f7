import { StyleSheet } from 'react-native';
import { color, outlined, radius, size, space, tint } from '../tokens.ts';

export const styles = StyleSheet.create({
  day: { paddingTop: space.lg },
  task: { paddingVertical: space.cards },
  dot: { width: 8, height: 8, borderRadius: radius.full },
  exam: { marginTop: space.sm, padding: space.card, borderRadius: radius.lg, borderWidth: 1, ...tint.accent },
  afterExam: { paddingTop: space.md },
  spaced: { marginTop: space.cards },
  tick: { alignItems: 'flex-start' },
  movable: {
    ...outlined,
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: space.cards,
    paddingRight: space.sm,
    borderRadius: radius.lg,
    backgroundColor: color.raised,
  },
  handle: { width: size.target, minHeight: size.target, marginBottom: space.cards },
  arrows: { flexDirection: 'row', alignItems: 'center' },
});
