import { StyleSheet } from 'react-native';
import { color, space } from '../tokens.ts';

export const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: color.page },
  footer: { paddingHorizontal: space.lg, paddingTop: space.cards, paddingBottom: space.md, gap: space.sm },
});
