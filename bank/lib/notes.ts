/** One point of a topic's notes. It stands alone, so that it can be quoted. */
export interface NoteSection {
  id: string;
  title: string;
  markdown: string;
}

const HEADING = /^## (.+?) \{#([a-z][a-z0-9-]*)\}\s*$/;

/** Notes are Markdown, in sections that each begin `## Title {#id}`. */
export function parseNotes(filename: string, text: string): NoteSection[] {
  return text
    .trim()
    .split(/^(?=## )/m)
    .map((section) => {
      const [heading = '', ...lines] = section.split(/\r?\n/);
      const [, title, id] = HEADING.exec(heading) ?? [];
      if (!title || !id) throw new Error(`${filename}: "${heading}" is not a heading of the form "## Title {#id}"`);
      // The app shows a leading hyphen as written, since in an answer it may be a minus.
      return {
        id,
        title,
        markdown: lines
          .join('\n')
          .trim()
          .replace(/^( *)- /gm, '$1* '),
      };
    });
}
