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

const FIELDS = [
  { name: 'title', weight: 0.8, names: true },
  { name: 'topic', weight: 0.4, names: true },
  { name: 'bold', weight: 0.25, names: true },
  { name: 'text', weight: 1, names: false },
  { name: 'asked', weight: 1.4, names: false },
] as const;
const OTHER_READING = 0.8;

/** Such as `80c` or `as11`. */
const isProvision = (term: string) => /\d[a-z]|[a-z]\d/.test(term);

/** By section, the score of the word's best reading there. */
function hitsOf({ fields }: SectionIndex, { readings }: Meaning) {
  const best = new Map<number, { score: number; isNamed: boolean }>();
  for (const [at, terms] of readings.entries()) {
    const hits: typeof best = new Map();
    const share = at === 0 ? 1 : OTHER_READING;
    for (const { name, weight, names } of FIELDS) {
      for (const [id, score] of fields[name].find(terms)) {
        const hit = hits.get(id) ?? { score: 0, isNamed: names || terms.every(isProvision) };
        hit.score += (share * weight * score) / Math.sqrt(terms.length);
        hits.set(id, hit);
      }
    }
    for (const [id, hit] of hits) if (hit.score > (best.get(id)?.score ?? 0)) best.set(id, hit);
  }
  return best;
}

/** Each word scores once in a section. Words that stand together in a title or in bold score again. */
export function candidatesFor(notes: SectionIndex, meanings: Meaning[]): Candidate[] {
  const candidates = new Map<number, Candidate>();
  for (const meaning of meanings) {
    for (const [id, { score, isNamed }] of hitsOf(notes, meaning)) {
      const found = notes.sections[id];
      if (!found) continue;
      const candidate: Candidate = candidates.get(id) ?? { found, score: 0, met: [], named: [] };
      candidates.set(id, candidate);
      candidate.score += score;
      candidate.met.push(meaning);
      if (isNamed) candidate.named.push(meaning);
    }
  }
  const pairs = meanings.flatMap(({ readings }, at) =>
    readings.flatMap((terms) =>
      (meanings[at + 1]?.readings ?? []).flatMap((next) => pairsOf([...terms.slice(-1), ...next.slice(0, 1)])),
    ),
  );
  for (const [id, score] of [...new Set(pairs)].flatMap((pair) => notes.fields.pairs.find([pair]))) {
    const candidate = candidates.get(id);
    if (candidate) candidate.score += score;
  }
  return [...candidates.values()];
}
