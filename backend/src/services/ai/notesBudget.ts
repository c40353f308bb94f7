import type { NoteSection } from '@cma/bank/notes.ts';

/** About 750 tokens. */
const BUDGET_CHARACTERS = 3000;

/** The sections that fit the budget for notes in a prompt, whole and in the order given. Empty when there are none. */
export function notesForPrompt(sections: NoteSection[]): string {
  let room = BUDGET_CHARACTERS;
  const texts = sections.map(({ title, markdown }) => `## ${title}\n${markdown}`);
  const kept = texts.filter((text) => text.length <= room && (room -= text.length) >= 0);
  return kept.length === 0
    ? ''
    : ['These notes have been checked. Where they bear on the matter, keep to them.', ...kept].join('\n\n');
}
