import { StyleSheet } from 'react-native';
import { space } from '../tokens.ts';

export const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 60,
    paddingLeft: space.lg,
    paddingRight: space.cards,
  },
  withBack: { paddingLeft: space.cards },
  afterIcon: { marginLeft: space.sm },
});
