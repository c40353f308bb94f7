import { StyleSheet } from 'react-native';
import { color, radius, space } from '../tokens.ts';

export const styles = StyleSheet.create({
  group: { backgroundColor: color.raised, gap: 0, paddingVertical: space.sm },
  barred: { paddingVertical: space.cards },
  electives: { paddingTop: space.cards },
  typed: { backgroundColor: color.raised },
  chapter: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  mark: { width: 40, height: 40, borderRadius: radius.md },
  hours: { width: '28%' },
});
