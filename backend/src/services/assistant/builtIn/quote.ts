import type { Found } from '@cma/bank/search/sectionIndex.ts';
import type { Topic } from '@cma/bank/topic.ts';
import type { Inquiry } from '../inquiry.ts';

export interface BuiltInAnswer {
  text: string;
  /** The topic that the app offers notes and a test on. */
  topicId: string | null;
}

export const NOTHING_FITS: BuiltInAnswer = {
  text: 'The built-in notes have nothing on that. Ask about a topic in your CMA papers, by its name if you can.',
  topicId: null,
};

/** Plain text inside Markdown, so that a title or a line of working is never taken for markup. */
export const literal = (text: string): string => text.replace(/[\\`*|<&#$]/g, (mark) => `&#${mark.charCodeAt(0)};`);

export const bulleted = (lines: string[]): string => lines.map((line) => `* ${line}`).join('\n');

export const inParagraphs = (...parts: (string | false | undefined)[]): string => parts.filter(Boolean).join('\n\n');

/** The student's own title for the topic's chapter, or else the topic's with its level. */
function chapterName({ chapters }: Inquiry, { id, title, level }: Topic): string {
  const own = chapters.find(({ topicId }) => topicId === id);
  return literal(own?.title ?? `${title} (${level.charAt(0).toUpperCase()}${level.slice(1)})`);
}

export const fromNotesOn = (inquiry: Inquiry, topic: Topic): string =>
  `From the built-in notes on **${chapterName(inquiry, topic)}**:`;

export const quoted = (inquiry: Inquiry, found: Found[]): string =>
  inParagraphs(
    ...found.flatMap(({ topic, section }, index) => [
      topic !== found[index - 1]?.topic && fromNotesOn(inquiry, topic),
      `### ${section.title}`,
      section.markdown,
    ]),
  );
