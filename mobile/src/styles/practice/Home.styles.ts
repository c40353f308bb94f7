import { StyleSheet } from 'react-native';
import { color, space } from '../tokens.ts';

export const styles = StyleSheet.create({
  subject: { marginTop: space.cards },
  chapter: { paddingHorizontal: space.sm },
  inHand: { backgroundColor: color.action, borderColor: color.action },
  source: { flexDirection: 'row' },
  topic: { paddingVertical: space.xs },
  older: { paddingTop: space.md, gap: space.sm },
});
