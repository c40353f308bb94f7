import { memo, type ReactNode } from 'react';
import { ScrollView, Text, useWindowDimensions, View } from 'react-native';
import MarkdownDisplay, { type ASTNode, type RenderFunction, type RenderRules } from 'react-native-markdown-display';
import { layout } from '../../styles/layout.ts';
import { COLUMN, markdownLooks, styles } from '../../styles/ui/Markdown.styles.ts';
import { markdownParser, markerOf } from '../../utils/markdown/parser.ts';

const contentOf = ({ content, children }: ASTNode): string => children.map(contentOf).join('') || content;

/** The library's types leave out `sourceInfo`, which holds an item's number as it was written. */
const numberOf = (node: ASTNode) => ('sourceInfo' in node ? String(node.sourceInfo) : '');

function Cell({ width, children }: { width: number; children: ReactNode }) {
  const { fontScale } = useWindowDimensions();
  return <View style={[styles.cell, { width: width * fontScale, flexGrow: width }]}>{children}</View>;
}

const widthsByTable = new WeakMap<ASTNode, number[]>();

/** Each column is as wide as its longest word needs, and wider for long text. A narrow table then grows to fill the page. */
function widthsOf(table: ASTNode): number[] {
  const widths: number[] = [];
  for (const row of table.children.flatMap(({ children }) => children)) {
    for (const [column, text] of row.children.map(contentOf).entries()) {
      const characters = Math.max(
        ...text.split(' ').map((word) => word.length),
        Math.min(text.length / 3, COLUMN.mostCharacters),
      );
      widths[column] = Math.max(widths[column] ?? 0, COLUMN.padding + COLUMN.perCharacter * characters);
    }
  }
  widthsByTable.set(table, widths);
  return widths;
}

const cell: RenderFunction = (node, children, parents) => {
  const table = parents.find(({ type }) => type === 'table');
  const widths = table && (widthsByTable.get(table) ?? widthsOf(table));
  return (
    <Cell key={node.key} width={widths?.[node.index] ?? COLUMN.padding}>
      {children}
    </Cell>
  );
};

const rules: RenderRules = {
  textgroup: (node, children, _parents, look) => (
    <Text key={node.key} selectable style={look.line}>
      {children}
    </Text>
  ),
  // The library's own rule loses the numbers of a list that lies inside a bulleted one.
  list_item: (node, children, _parents, look) => (
    <View key={node.key} style={styles.item}>
      <Text style={look.line}>{markerOf(node.markup, numberOf(node), contentOf(node))}</Text>
      <View style={[layout.fill, layout.tight]}>{children}</View>
    </View>
  ),
  table: (node, children) => (
    <ScrollView key={node.key} horizontal tabIndex={0} testID="table" contentContainerStyle={styles.table}>
      {children}
    </ScrollView>
  ),
  th: cell,
  td: cell,
};

export interface MarkdownProps {
  text: string;
  look: keyof typeof markdownLooks;
}

export const Markdown = memo(function Markdown({ text, look }: MarkdownProps) {
  return (
    <MarkdownDisplay markdownit={markdownParser} rules={rules} style={markdownLooks[look]} mergeStyle={false}>
      {text}
    </MarkdownDisplay>
  );
});
