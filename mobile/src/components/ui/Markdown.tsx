import { memo, type ReactNode } from 'react';
import { ScrollView, Text, useWindowDimensions, View } from 'react-native';
import MarkdownDisplay, { type ASTNode, type RenderFunction, type RenderRules } from 'react-native-markdown-display';
import { layout } from '../../styles/layout.ts';
import { CELL_WIDTH, markdownLooks, styles } from '../../styles/ui/Markdown.styles.ts';
import { answerParser } from '../../utils/answerParser.ts';

/** A line of working that starts with + keeps its sign. */
function markerOf({ markup, index }: ASTNode, list: ASTNode | undefined): string {
  if (list?.type === 'ordered_list') return `${Number(list.attributes.start ?? 1) + index}${markup}`;
  return markup === '+' ? markup : '•';
}

function Cell(props: { children: ReactNode }) {
  const { fontScale } = useWindowDimensions();
  return <View {...props} style={[styles.cell, { width: CELL_WIDTH * fontScale }]} />;
}
const cell: RenderFunction = (node, children) => <Cell key={node.key}>{children}</Cell>;

const rules: RenderRules = {
  textgroup: (node, children, _parents, look) => (
    <Text key={node.key} selectable style={look.textgroup}>
      {children}
    </Text>
  ),
  // The library's own rule loses the numbers of a list that lies inside a bulleted one.
  list_item: (node, children, [list], look) => (
    <View key={node.key} style={styles.item}>
      <Text style={look.textgroup}>{markerOf(node, list)}</Text>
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
    <MarkdownDisplay markdownit={answerParser} rules={rules} style={markdownLooks[look]} mergeStyle={false}>
      {text}
    </MarkdownDisplay>
  );
});
