import { StyleSheet } from 'react-native';
import { night, radius, size, space, typeScale } from '../tokens.ts';

const BUBBLE_RADIUS = 18;
const raised = { backgroundColor: night.raised, borderWidth: 1, borderColor: night.outline };

export const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: night.page },
  text: { color: night.text },
  quiet: { color: night.secondary },
  accented: { backgroundColor: night.bubble, borderColor: night.bubble },
  disabled: { opacity: 0.4 },

  header: { flexDirection: 'row', alignItems: 'center', minHeight: 60, paddingHorizontal: space.cards, gap: space.xs },
  tag: { maxWidth: '40%' },
  chip: { ...raised, borderRadius: radius.panel, paddingHorizontal: space.cards, paddingVertical: space.sm },
  notice: { ...raised, borderRadius: radius.sm, marginHorizontal: space.md, padding: space.sm },

  transcript: { flexGrow: 1, padding: space.md, gap: space.md },
  middle: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.cards, padding: space.md },
  bubble: {
    backgroundColor: night.raised,
    borderRadius: BUBBLE_RADIUS,
    paddingHorizontal: space.md,
    paddingVertical: space.cards,
  },
  own: { backgroundColor: night.bubble, alignSelf: 'flex-end', maxWidth: '85%' },
  waiting: { alignSelf: 'flex-start' },
  failure: { justifyContent: 'flex-end' },

  bar: {
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingTop: space.xs,
    paddingBottom: space.cards,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: night.outline,
  },
  modes: { flexDirection: 'row', gap: space.sm },
  fieldRow: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  field: {
    ...raised,
    ...typeScale.input,
    borderRadius: radius.xl,
    paddingHorizontal: space.md,
    paddingTop: 10,
    paddingBottom: 10,
  },
  fieldSizer: { opacity: 0, minHeight: size.target, overflow: 'hidden' },
  input: { position: 'absolute', width: '100%', height: '100%', color: night.text, textAlignVertical: 'top' },
  send: { borderRadius: radius.full },
});
