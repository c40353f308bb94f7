import { StyleSheet } from 'react-native';
import { color, radius, space } from '../tokens.ts';

export const styles = StyleSheet.create({
  hero: { flexGrow: 1, justifyContent: 'center', gap: space.md, paddingVertical: space.xl },
  mark: { width: 48, height: 48, borderRadius: radius.lg, backgroundColor: color.action },
});
