import { StyleSheet } from 'react-native';
import { space } from '../tokens.ts';

export const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, marginTop: space.cards },
  chip: { flexGrow: 1, minWidth: '28%', alignItems: 'center', padding: space.cards, borderRadius: 14 },
});
