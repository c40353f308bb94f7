import { StyleSheet } from 'react-native';
import { color, radius, size, space } from '../tokens.ts';

/** Lines the box itself, not its target, up with the page's edge. */
const BOX_INSET = 12;

export const styles = StyleSheet.create({
  task: { flexDirection: 'row' },
  box: { width: size.target + space.xs, marginLeft: -BOX_INSET, alignItems: 'center' },
  opener: { flex: 1, paddingVertical: space.cards },
  struck: { textDecorationLine: 'line-through' },
  breakSlot: { gap: space.cards, paddingVertical: space.sm, paddingLeft: space.xs },
  ahead: { gap: space.sm, paddingTop: space.md },
  figures: { alignItems: 'baseline', columnGap: 0 },
  grow: { flexGrow: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  action: { flexGrow: 1, maxWidth: '100%' },
  timer: { backgroundColor: color.action, borderRadius: radius.xl, padding: space.card },
});
