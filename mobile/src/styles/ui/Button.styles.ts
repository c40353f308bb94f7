import { StyleSheet } from 'react-native';
import { color, ink, outlined, radius, space } from '../tokens.ts';

export const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: space.sm, padding: space.md, borderRadius: radius.full },
  solid: { backgroundColor: color.action },
  danger: { backgroundColor: ink.bad },
  outline: { ...outlined, backgroundColor: color.raised, padding: space.md - 1 },
  text: { padding: 0, alignSelf: 'flex-start', maxWidth: '100%', borderRadius: radius.sm },
  disabled: { opacity: 0.35 },
  label: { flexShrink: 1, textAlign: 'center' },
});
