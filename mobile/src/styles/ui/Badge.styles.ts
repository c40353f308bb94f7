import { StyleSheet } from 'react-native';
import { radius } from '../tokens.ts';

export const styles = StyleSheet.create({
  badge: { borderRadius: radius.md, paddingHorizontal: 10, paddingVertical: 3, maxWidth: '100%' },
});
