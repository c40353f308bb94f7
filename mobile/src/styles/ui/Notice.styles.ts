import { StyleSheet } from 'react-native';
import { radius, space } from '../tokens.ts';

export const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: space.sm, padding: space.cards, borderWidth: 1, borderRadius: radius.sm },
});
