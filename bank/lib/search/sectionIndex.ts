import { setImmediate as yieldToOthers } from 'node:timers/promises';
import Sqlite from 'better-sqlite3';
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

/** One of SQLite's full-text tables, which take far less memory than an index made of JavaScript maps. */
function newField(database: Sqlite.Database, name: string) {
  database.exec(`create virtual table ${name} using fts5(terms, content='', tokenize="ascii tokenchars '_'")`);
  const insert = database.prepare(`insert into ${name} (rowid, terms) values (?, ?)`);
  const select = database
    .prepare<[string], [id: number, score: number]>(`select rowid, -bm25(${name}) from ${name} where terms match ?`)
    .raw();
  return {
    add: (id: number, terms: string[]) => insert.run(id, terms.join(' ')),
    /** The sections that hold every term. A term is only letters and digits, so in quotes it is never syntax. */
    find: (terms: string[]) => select.all(terms.map((term) => `"${term}"`).join(' ')),
  };
}

/** Every section of every topic's notes, by the roots of its words. Other requests are served between topics. */
export async function indexSections(bank: Bank) {
  const sections: Found[] = [];
  const holders = new Map<string, number>();
  const named = new Set<string>();
  const vocabulary = newVocabulary(bank.wordings());
  const database = new Sqlite(':memory:');
  const field = (name: string) => newField(database, name);
  const fields = {
    title: field('title'),
    topic: field('topic'),
    bold: field('bold'),
    text: field('text'),
    asked: field('asked'),
    pairs: field('pairs'),
  };

  function add(found: Found, doubts: string[]) {
    const { title, markdown } = found.section;
    const names = [title, ...boldIn(markdown)];
    const [titled = [], ...bold] = names.map(termsOf);
    const terms = new Map([
      [fields.title, titled],
      [fields.topic, termsOf(found.topic.title)],
      [fields.bold, bold.flat()],
      [fields.text, termsOf(markdown)],
      [fields.asked, doubts.flatMap(termsOf)],
    ]);
    const id = sections.push(found) - 1;
    for (const [into, own] of terms) into.add(id, own);
    fields.pairs.add(id, [titled, ...bold].flatMap(pairsOf));

    vocabulary.learnText([title, markdown, ...doubts].join('\n'));
    for (const name of names) vocabulary.learnName(name);
    for (const term of [titled, ...bold].flat()) named.add(term);
    for (const term of new Set([...terms.values()].flat())) holders.set(term, (holders.get(term) ?? 0) + 1);
  }

  const addTopic = database.transaction((topic: Topic) => {
    const doubts = bank.doubts(topic);
    for (const section of bank.notes(topic)) add({ topic, section }, doubts[section.id] ?? []);
  });
  for (const topic of bank.topics()) {
    await yieldToOthers();
    addTopic(topic);
  }
  return {
    fields,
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
