import { StyleSheet } from 'react-native';
import { size } from '../tokens.ts';

export const styles = StyleSheet.create({
  target: { minHeight: size.target, minWidth: size.target, justifyContent: 'center' },
  shieldLayer: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'box-none' },
  pressed: { opacity: 0.6 },
});
