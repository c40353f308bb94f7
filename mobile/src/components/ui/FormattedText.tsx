import { useFetched } from '../../hooks/useFetched.ts';
import { markdownLooks } from '../../styles/ui/Markdown.styles.ts';
import type { MarkdownProps } from './Markdown.tsx';
import { Txt } from './Txt.tsx';

const loadFormatting = () => import('./Markdown.tsx');

/** Plain text until the formatter has loaded, which in a browser takes a connection. */
export function FormattedText(props: MarkdownProps) {
  const { data: formatting } = useFetched(loadFormatting);
  return formatting ? (
    <formatting.Markdown {...props} />
  ) : (
    <Txt style={markdownLooks[props.look].textgroup}>{props.text}</Txt>
  );
}
