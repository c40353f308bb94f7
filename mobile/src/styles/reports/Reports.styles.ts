import { StyleSheet } from 'react-native';
import { chart, radius, space } from '../tokens.ts';

export const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: space.cards },
  figure: { flexGrow: 1, flexShrink: 1, minWidth: '45%', gap: 2 },
  panel: { backgroundColor: chart.panel, borderRadius: radius.lg, overflow: 'hidden' },
  /** A bar's number, ringed in its colour. */
  key: { minWidth: 30, padding: 3, alignItems: 'center', borderWidth: 3, borderRadius: radius.full },
});
