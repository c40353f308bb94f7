import { StyleSheet } from 'react-native';
import { color, radius, space } from '../tokens.ts';

export const styles = StyleSheet.create({
  row: { paddingVertical: space.cards },
  text: { flex: 1, gap: 2 },
  track: { width: 48, padding: 3, borderRadius: radius.full, backgroundColor: color.track },
  trackOn: { backgroundColor: color.action, alignItems: 'flex-end' },
  thumb: { width: 22, height: 22, borderRadius: radius.full, backgroundColor: color.raised },
  disabled: { opacity: 0.35 },
});
