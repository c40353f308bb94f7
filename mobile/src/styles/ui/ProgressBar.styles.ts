import { StyleSheet } from 'react-native';
import { color, radius } from '../tokens.ts';

export const styles = StyleSheet.create({
  track: { backgroundColor: color.outline, borderRadius: radius.full, overflow: 'hidden' },
  bar: { backgroundColor: color.action, borderRadius: radius.full },
});
