import { readFileSync } from 'node:fs';
import { floorOf } from '@cma/bank/check/content.ts';
import { SYLLABUS_FILE } from '../../backend/src/config/paths.ts';
import { bank } from '../../backend/src/services/bank.ts';
import { readCatalogCsv } from '../../backend/src/services/catalog/csv.ts';

export interface Selected {
  /** Paper and position, such as `5.12`, or `-` for a topic that no chapter uses. */
  place: string;
  topicId: string;
  floor: number;
}

/** The chapters named by paper (`5`), by place (`5.12`) or by topic id. No name selects the whole bank. */
export function select(names: string[]): Selected[] {
  const chapters = readCatalogCsv(readFileSync(SYLLABUS_FILE, 'utf8')).flatMap(({ paper, level, chapters }) =>
    chapters.map(({ position, topicId, weight }) => ({
      place: `${paper}.${position}`,
      topicId: topicId ?? '',
      floor: floorOf(level, (weight ?? 0) / 100),
    })),
  );
  const spare = bank.ids().filter((id) => !chapters.some(({ topicId }) => topicId === id));
  const all = [...chapters, ...spare.map((topicId) => ({ place: '-', topicId, floor: 0 }))];
  if (names.length === 0) return all;
  return names.flatMap((name) => {
    const named = all.filter(({ place, topicId }) => [place, place.split('.')[0], topicId].includes(name));
    if (named.length === 0) throw new Error(`"${name}" is no paper, chapter or topic`);
    return named;
  });
}

export const selectTopics = (names: string[]) => select(names).flatMap(({ topicId }) => bank.topic(topicId) ?? []);
