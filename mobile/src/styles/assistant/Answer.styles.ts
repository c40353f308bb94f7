import { Platform, StyleSheet } from 'react-native';
import { font, night, radius, space, typeScale } from '../tokens.ts';

export const CELL_WIDTH = 128;

const text = { ...typeScale.body, color: night.text };
const rule = { borderBottomWidth: StyleSheet.hairlineWidth, borderColor: night.outline };
const code = { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }), backgroundColor: night.page };

export const styles = StyleSheet.create({
  text,
  item: { flexDirection: 'row', gap: space.sm },
  table: { flexDirection: 'column' },
  cell: { padding: space.sm },
});

/** By the Markdown library's names. It passes text styles down from a node to the text inside it. */
export const markdownStyles = StyleSheet.create({
  body: { ...text, gap: space.sm },
  heading1: typeScale.cardTitle,
  heading2: typeScale.cardTitle,
  heading3: typeScale.row,
  heading4: typeScale.strong,
  heading5: typeScale.strong,
  heading6: typeScale.strong,
  paragraph: {},
  strong: { fontFamily: font[700] },
  bullet_list: { gap: space.xs },
  ordered_list: { gap: space.xs },
  hr: rule,
  code_inline: code,
  fence: { ...code, padding: space.sm, borderRadius: radius.sm },
  thead: { fontFamily: font[600], backgroundColor: night.page },
  tr: { ...rule, flexDirection: 'row' },
});
