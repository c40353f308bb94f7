import { StyleSheet } from 'react-native';
import { space, tint } from '../tokens.ts';

export const styles = StyleSheet.create({
  outOf: { letterSpacing: 0 },
  passLine: { position: 'absolute', top: -4, bottom: -4, width: 2, backgroundColor: tint.warning.borderColor },
  marks: { paddingVertical: space.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, marginTop: space.cards },
  chip: { flexGrow: 1, minWidth: '28%', alignItems: 'center', padding: space.cards, borderRadius: 14 },
});
