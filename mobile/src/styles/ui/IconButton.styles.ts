import { StyleSheet } from 'react-native';
import { color, outlined, radius } from '../tokens.ts';

export const styles = StyleSheet.create({
  button: { alignItems: 'center', borderRadius: radius.full },
  ringed: { ...outlined, minWidth: 52, minHeight: 52, backgroundColor: color.raised },
  disabled: { opacity: 0.35 },
});
