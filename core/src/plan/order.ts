import type { OrderMode } from '../api/fields.ts';
import { accuracyOf, difficultyOf, type PlanChapter } from './chapter.ts';

/** Above any accuracy, so that unpractised chapters follow practised ones. */
const UNPRACTISED = 2;

const hardestFirst = (one: PlanChapter, other: PlanChapter): number =>
  difficultyOf(other) - difficultyOf(one) || (accuracyOf(one) ?? UNPRACTISED) - (accuracyOf(other) ?? UNPRACTISED);

/** The items in the order of `ids`. Those left out follow as they were, and unknown ids are ignored. */
export function arranged<Item extends { id: string }>(items: readonly Item[], ids: readonly string[]): Item[] {
  const places = new Map([...new Set(ids)].map((id, place) => [id, place]));
  const placeOf = ({ id }: Item) => places.get(id) ?? places.size;
  return [...items].sort((one, other) => placeOf(one) - placeOf(other));
}

/**
 * Subjects and chapters, given in syllabus order, in the order of a mode. `customIds` lists ids of both kinds.
 * Only the hardest order mixes subjects, each of which then stands where its hardest chapter does.
 */
export function inOrder<S extends { id: string }, C extends PlanChapter>(
  { subjects, chapters }: { subjects: S[]; chapters: C[] },
  mode: OrderMode,
  customIds: readonly string[],
): { subjects: S[]; chapters: C[] } {
  if (mode === 'syllabus') return { subjects, chapters };
  if (mode === 'hardest') {
    const sorted = [...chapters].sort(hardestFirst);
    const subjectIds = sorted.map(({ subjectId }) => subjectId);
    return { subjects: arranged(subjects, subjectIds), chapters: sorted };
  }
  const [ownSubjects, ownChapters] = [arranged(subjects, customIds), arranged(chapters, customIds)];
  return {
    subjects: ownSubjects,
    chapters: ownSubjects.flatMap(({ id }) => ownChapters.filter(({ subjectId }) => subjectId === id)),
  };
}
