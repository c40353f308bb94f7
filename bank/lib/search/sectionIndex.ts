import { setImmediate as yieldToOthers } from 'node:timers/promises';
import MiniSearch from 'minisearch';
import type { Bank } from '../bank.ts';
import type { NoteSection } from '../notes.ts';
import { isConcept, type Topic } from '../topic.ts';
import { pairsOf, termsOf } from './terms.ts';
import { newVocabulary } from './vocabulary.ts';

export interface Found {
  topic: Topic;
  section: NoteSection;
}

export interface IndexedSection extends Found {
  /** The terms of each sentence, and of each question that the section teaches: `,term,term,`. */
  sentences: string[];
}

/** The terms that a section sets in bold or in capitals. */
const boldIn = (markdown: string): string[] => markdown.match(/(?<=\*\*)\b[^*\n]+(?=\*\*)|\b[A-Z]{3,}\b/g) ?? [];

/** The questions that a section teaches put its points as cases, in the words that a doubt is likely to use. */
const askedOf = (bank: Bank, { topic, section }: Found): string[] =>
  bank
    .ownItems(topic)
    .flatMap((item) =>
      isConcept(item) && item.section === section.id ? `${item.concept.stem} ${item.concept.answer}` : [],
    );

/** Every section of every topic's notes, by the roots of its words. Other requests are served between topics. */
export async function indexSections(bank: Bank) {
  const sections: IndexedSection[] = [];
  const holders = new Map<string, number>();
  const named = new Set<string>();
  const vocabulary = newVocabulary(bank.wordings());
  const index = new MiniSearch({
    fields: ['title', 'topic', 'bold', 'text', 'asked', 'pairs'],
    tokenize: (terms) => terms.split(','),
    processTerm: (term) => term,
  });

  function add(found: Found) {
    const { title, markdown } = found.section;
    const names = [title, ...boldIn(markdown)];
    const questions = askedOf(bank, found);
    const [text, asked] = [markdown.split(/(?<=[.?])\s|\n/).map(termsOf), questions.map(termsOf)];
    const [titled = [], ...bold] = names.map(termsOf);
    const fields = {
      title: titled,
      topic: termsOf(found.topic.title),
      bold: bold.flat(),
      text: text.flat(),
      asked: asked.flat(),
      pairs: [titled, ...bold].flatMap(pairsOf),
    };
    vocabulary.learnText([title, markdown, ...questions].join('\n'));
    for (const name of names) vocabulary.learnName(name);
    for (const term of [...fields.title, ...fields.bold]) named.add(term);
    for (const term of new Set(Object.values(fields).flat())) holders.set(term, (holders.get(term) ?? 0) + 1);
    const sentences = [...text, ...asked]
      .filter((terms) => terms.length > 0)
      .map((terms) => ['', ...titled, ...terms, ''].join());
    index.add({ id: sections.push({ ...found, sentences }) - 1, ...fields });
  }

  for (const topic of bank.topics()) {
    await yieldToOthers();
    for (const section of bank.notes(topic)) add({ topic, section });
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
