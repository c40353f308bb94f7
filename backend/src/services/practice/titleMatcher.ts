import type { Topic } from '@cma/bank/topic.ts';
import type { Level } from '@cma/core/api/fields.ts';

type Titled = Pick<Topic, 'id' | 'title' | 'aliases' | 'level'>;

/** "Chapter 4:", "Ch. 4 -", "Unit IV", "4.2", "(4)" or "iv." before a title. */
const NUMBERING =
  /^\W*(?:(?:chapter|chap|ch|unit|module|lesson|topic|part|study note)\W*(?:no\W*)?(?:\d+(?:\.\d+)*|[ivx]+\b)|\d+(?:\.\d+)*|(?:[ivx]+|[a-z])[.)] )/;

/** A title's letters and digits, so that numbering, case, spacing, punctuation and "&" for "and" make no difference. */
const plain = (title: string) =>
  title
    .toLowerCase()
    .replace(NUMBERING, '')
    .replaceAll('&', 'and')
    .replace(/[^\p{L}\p{M}\p{N}]/gu, '');

/** Gives the id of the one topic that a typed title means, looking first at the student's level. */
export function titleMatcher(topics: Titled[]) {
  const byTitle = new Map<string, Titled[]>();
  for (const topic of topics) {
    for (const key of new Set([topic.title, ...topic.aliases].map(plain))) {
      byTitle.set(key, [...(byTitle.get(key) ?? []), topic]);
    }
  }
  return (title: string, level: Level): string | null => {
    const matches = byTitle.get(plain(title)) ?? [];
    const atLevel = matches.filter((topic) => topic.level === level);
    const [best, rival] = atLevel.length > 0 ? atLevel : matches;
    return best && !rival ? best.id : null;
  };
}
