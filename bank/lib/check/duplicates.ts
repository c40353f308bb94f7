import type { ConceptItem } from '../topic.ts';

const NEAR = 0.75;
const FILLER = new Set(
  'a an the of in is are to for and or by on as at it its be what which who these following called known under'.split(
    ' ',
  ),
);

const wordsOf = ({ concept }: ConceptItem) =>
  new Set(
    `${concept.stem} ${concept.answer}`
      // Many stems name the same Act, which makes them no more alike.
      .replace(/(?:\p{Lu}[\p{L}'-]* (?:and |of |on )?)+(?:Act|Code|Rules|Wages), \d{4}/gu, '')
      .toLowerCase()
      .match(/[\p{L}\p{N}]+/gu)
      ?.filter((word) => !FILLER.has(word)),
  );

/** Pairs of concepts whose stems and answers share three quarters of their words. */
export function nearDuplicates(concepts: ConceptItem[]): [string, string][] {
  const holders = new Map<string, { id: string; size: number }[]>();
  return concepts.flatMap((concept) => {
    const words = wordsOf(concept);
    const entry = { id: concept.id, size: words.size };
    const shared = new Map<typeof entry, number>();
    for (const word of words) {
      const earlier = holders.get(word) ?? [];
      for (const other of earlier) shared.set(other, (shared.get(other) ?? 0) + 1);
      earlier.push(entry);
      holders.set(word, earlier);
    }
    return [...shared]
      .filter(([other, both]) => both / (other.size + entry.size - both) >= NEAR)
      .map(([other]): [string, string] => [entry.id, other.id]);
  });
}
