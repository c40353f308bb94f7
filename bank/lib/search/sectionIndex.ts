import { setImmediate as yieldToOthers } from 'node:timers/promises';
import MiniSearch from 'minisearch';
import type { Bank } from '../bank.ts';
import type { NoteSection } from '../notes.ts';
import type { Topic } from '../topic.ts';
import { pairsOf, termsOf } from './terms.ts';
import { newVocabulary } from './vocabulary.ts';

export interface Found {
  topic: Topic;
  section: NoteSection;
}

/** The terms that a section sets in bold or in capitals. */
const boldIn = (markdown: string): string[] => markdown.match(/(?<=\*\*)\b[^*\n]+(?=\*\*)|\b[A-Z]{3,}\b/g) ?? [];

/** Every section of every topic's notes, by the roots of its words. Other requests are served between topics. */
export async function indexSections(bank: Bank) {
  const sections: Found[] = [];
  const holders = new Map<string, number>();
  const named = new Set<string>();
  const vocabulary = newVocabulary(bank.wordings());
  const index = new MiniSearch({
    fields: ['title', 'topic', 'bold', 'text', 'asked', 'pairs'],
    tokenize: (terms) => terms.split(','),
    processTerm: (term) => term,
  });

  function add(found: Found, doubts: string[]) {
    const { title, markdown } = found.section;
    const names = [title, ...boldIn(markdown)];

    const [titled = [], ...bold] = names.map(termsOf);
    const fields = {
      title: titled,
      topic: termsOf(found.topic.title),
      bold: bold.flat(),
      text: termsOf(markdown),
      asked: doubts.flatMap(termsOf),
      pairs: [titled, ...bold].flatMap(pairsOf),
    };
    vocabulary.learnText([title, markdown, ...doubts].join('\n'));
    for (const name of names) vocabulary.learnName(name);
    for (const term of [...fields.title, ...fields.bold]) named.add(term);
    for (const term of new Set(Object.values(fields).flat())) holders.set(term, (holders.get(term) ?? 0) + 1);
    index.add({ id: sections.push(found) - 1, ...fields });
  }

  for (const topic of bank.topics()) {
    await yieldToOthers();
    const doubts = bank.doubts(topic);
    for (const section of bank.notes(topic)) add({ topic, section }, doubts[section.id] ?? []);
  }
  return {
    index,
    sections,
    vocabulary,
    isKnown: (term: string) => holders.has(term),
    /** Whether any section is about the term, or it only comes up in passing. */
    isNamed: (term: string) => named.has(term),
    /** How much a term narrows the search. */
    rarityOf: (term: string) => Math.log(sections.length / ((holders.get(term) ?? 0) + 1)),
  };
}

export type SectionIndex = Awaited<ReturnType<typeof indexSections>>;
