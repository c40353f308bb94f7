import { StyleSheet } from 'react-native';
import { color, space } from '../tokens.ts';

export const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: color.page },
  /** At large text a footer with a notice would otherwise take the whole screen. */
  footerFrame: { flexGrow: 0, flexShrink: 0, maxHeight: '45%' },
  footer: { paddingHorizontal: space.lg, paddingTop: space.cards, paddingBottom: space.md, gap: space.sm },
});
