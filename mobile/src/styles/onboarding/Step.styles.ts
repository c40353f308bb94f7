import { StyleSheet } from 'react-native';
import { size, space } from '../tokens.ts';

export const styles = StyleSheet.create({
  header: { paddingHorizontal: space.lg, paddingTop: space.sm, paddingBottom: space.md },
  labelRow: { flexDirection: 'row', alignItems: 'center', minHeight: size.target },
  withBack: { marginLeft: -space.cards },
});
