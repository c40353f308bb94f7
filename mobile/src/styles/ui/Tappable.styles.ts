import { StyleSheet } from 'react-native';
import { size } from '../tokens.ts';

export const styles = StyleSheet.create({
  target: { minHeight: size.target, minWidth: size.target, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
});
