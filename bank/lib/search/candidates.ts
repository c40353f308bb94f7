import type { SearchResult } from 'minisearch';
import type { Meaning } from './meanings.ts';
import type { Found, SectionIndex } from './sectionIndex.ts';
import { pairsOf } from './terms.ts';

export interface Candidate {
  found: Found;
  score: number;
  /** The message's words that the section holds, and those of them that it holds in a title or in bold. */
  met: Meaning[];
  named: Meaning[];
}

const boost = { title: 0.8, topic: 0.4, bold: 0.15, text: 1, asked: 1.1, pairs: 1 };
const OTHER_READING = 0.8;

/** Such as `80c` or `as11`. */
const isProvision = (term: string) => /\d[a-z]|[a-z]\d/.test(term);
const isNamed = ({ match }: SearchResult) =>
  Object.entries(match).every(
    ([term, fields]) => isProvision(term) || fields.some((field) => field !== 'text' && field !== 'asked'),
  );

/** Each word scores once in a section, by its best reading there. Words that stand together score again. */
export function candidatesFor({ index, sections }: SectionIndex, meanings: Meaning[]): Candidate[] {
  const candidates = new Map<unknown, Candidate>();
  const resultsOf = (terms: string[], at: number) =>
    index.search(terms.join(), { boost, combineWith: 'AND', boostTerm: () => (at ? OTHER_READING : 1) / terms.length });

  for (const meaning of meanings) {
    for (const result of meaning.readings.flatMap(resultsOf).sort((one, other) => other.score - one.score)) {
      const found = sections[Number(result.id)];
      const candidate: Candidate | undefined =
        candidates.get(result.id) ?? (found && { found, score: 0, met: [], named: [] });
      if (!candidate || candidate.met.includes(meaning)) continue;
      candidates.set(result.id, candidate);
      candidate.score += result.score;
      candidate.met.push(meaning);
      if (isNamed(result)) candidate.named.push(meaning);
    }
  }
  const pairs = meanings.flatMap(({ readings }, at) =>
    readings.flatMap((terms) =>
      (meanings[at + 1]?.readings ?? []).flatMap((next) => pairsOf([...terms.slice(-1), ...next.slice(0, 1)])),
    ),
  );
  for (const { id, score } of index.search([...new Set(pairs)].join(), { boost })) {
    const candidate = candidates.get(id);
    if (candidate) candidate.score += score;
  }
  return [...candidates.values()];
}
