import { StyleSheet } from 'react-native';
import { color, ink, radius, space, tint } from '../tokens.ts';

export const styles = StyleSheet.create({
  list: { gap: 10 },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.cards,
    padding: 14,
    borderWidth: 2,
    borderRadius: radius.lg,
  },
  tile: { minWidth: 28, minHeight: 28, paddingHorizontal: space.xs, borderRadius: radius.sm },
});

const plain = {
  box: { backgroundColor: color.field, borderColor: color.outline },
  tile: { backgroundColor: color.outline },
  letter: 'main',
} as const;

/** Marked tiles take the darker text colour, because a white letter on the outline's colour is too faint. */
export const looks = {
  waiting: { ...plain, text: 'main' },
  rest: { ...plain, text: 'secondary' },
  chosen: {
    box: { backgroundColor: color.actionTint, borderColor: color.action },
    tile: { backgroundColor: color.action },
    letter: 'onAction',
    text: 'main',
  },
  right: { box: tint.good, tile: { backgroundColor: ink.good }, letter: 'onAction', text: 'good' },
  wrong: { box: tint.bad, tile: { backgroundColor: ink.bad }, letter: 'onAction', text: 'bad' },
} as const;
