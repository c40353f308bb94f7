import { StyleSheet } from 'react-native';
import { color, outlined, radius, shadow, space } from '../tokens.ts';

export const styles = StyleSheet.create({
  card: {
    ...outlined,
    ...shadow,
    backgroundColor: color.page,
    borderRadius: radius.xl,
    padding: space.card,
    gap: space.cards,
  },
});
