import { markdownLooks } from '../../styles/ui/Markdown.styles.ts';
import { lazily } from './lazily.tsx';
import type { MarkdownProps } from './Markdown.tsx';
import { Txt } from './Txt.tsx';

const BOLD_MARKS = /\B\*\*(?=\S)|(?<=\S)\*\*\B/g;

/** Plain text until the formatter has loaded, which in a browser takes a connection. */
export const FormattedText = lazily<MarkdownProps>(
  async () => ({ default: (await import('./Markdown.tsx')).Markdown }),
  ({ look, text }) => <Txt style={markdownLooks[look].line}>{text.replace(BOLD_MARKS, '')}</Txt>,
);
