import { StyleSheet } from 'react-native';
import { color, radius, size, space } from '../tokens.ts';

export const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    bottom: size.tabBar + space.xl,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    backgroundColor: color.toast,
    borderRadius: radius.xl,
    paddingHorizontal: space.card,
    paddingVertical: space.cards,
  },
});
