import { Platform, StyleSheet } from 'react-native';
import { color, font, ink, night, radius, space, typeScale } from '../tokens.ts';

export const COLUMN = { padding: 2 * space.sm + 2, perCharacter: 8.2, mostCharacters: 22 };

export const styles = StyleSheet.create({
  item: { flexDirection: 'row', gap: space.sm },
  table: { flexDirection: 'column', flexGrow: 1 },
  cell: { padding: space.sm },
});

/** By the Markdown library's names. It passes text styles down from a node to the text inside it. */
function lookOf(colors: { text: string; outline: string; page: string }) {
  const text = { ...typeScale.body, color: colors.text };
  const rule = { borderBottomWidth: StyleSheet.hairlineWidth, borderColor: colors.outline };
  const code = { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }), backgroundColor: colors.page };
  return StyleSheet.create({
    line: text,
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
    thead: { fontFamily: font[600], backgroundColor: colors.page },
    tr: { ...rule, flexDirection: 'row' },
  });
}

export const markdownLooks = {
  night: lookOf(night),
  page: lookOf({ text: ink.main, outline: color.outline, page: color.muted }),
};
