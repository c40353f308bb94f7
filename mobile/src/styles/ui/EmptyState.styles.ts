import { StyleSheet } from 'react-native';
import { space } from '../tokens.ts';

export const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.cards, paddingVertical: space.lg },
  actions: { alignSelf: 'stretch', gap: space.cards, marginTop: space.cards },
});
