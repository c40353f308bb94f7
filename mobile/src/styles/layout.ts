import { StyleSheet } from 'react-native';
import { color, size, space } from './tokens.ts';

/** Arrangements that every feature needs. */
export const layout = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.cards },
  tightRow: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  indented: { paddingLeft: space.lg },
  tight: { gap: space.xs },
  stack: { gap: space.cards },
  sections: { gap: space.lg },
  centered: { alignItems: 'center', justifyContent: 'center' },
  centeredText: { textAlign: 'center' },
  /** On a wide window the app is a centred column. */
  column: { width: '100%', maxWidth: size.column, alignSelf: 'center' },
  /** The content of a scrolling page or list. */
  page: { flexGrow: 1, paddingHorizontal: space.lg, paddingTop: space.sm, paddingBottom: space.lg },
  hairline: { borderBottomWidth: StyleSheet.hairlineWidth, borderBottomColor: color.outline },
});
