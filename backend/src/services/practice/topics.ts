import type { Level } from '@cma/core/api/fields.ts';
import type { TopicRecord } from '@cma/core/api/practice.ts';
import type { ChapterRow } from '../../database/repositories/chapters.ts';
import { ALL_TOPICS } from './builtIn/allTopics.ts';
import { lengthsOf } from './builtIn/assemble.ts';
import type { Topic } from './builtIn/topic.ts';

type ChapterOrigin = Pick<ChapterRow, 'title' | 'catalogPaper' | 'catalogTitle' | 'chosenTopicId'>;

/** A title's letters and digits, so that case, spacing, punctuation and "&" for "and" make no difference. */
const plain = (title: string) =>
  title
    .toLowerCase()
    .replaceAll('&', 'and')
    .replace(/[^\p{L}\p{M}\p{N}]/gu, '');

const placeOf = (paper: string, title: string) => `${paper}/${plain(title)}`;

function indexBy(list: Topic[], keysOf: (topic: Topic) => string[]) {
  const index = new Map<string, Topic[]>();
  for (const topic of list)
    for (const key of new Set(keysOf(topic))) index.set(key, [...(index.get(key) ?? []), topic]);
  return (key: string) => index.get(key) ?? [];
}

/** A chapter's topic is looked up on each read and never stored, so a topic added later reaches existing students. */
export function indexTopics(list: Topic[]) {
  const byId = indexBy(list, ({ id }) => [id]);
  const byPlace = indexBy(list, ({ chapters }) => chapters.map(({ paper, title }) => placeOf(paper, title)));
  const byTitle = indexBy(list, ({ title, aliases = [], chapters }) =>
    [title, ...aliases, ...chapters.map((chapter) => chapter.title)].map(plain),
  );

  function matchTitle(title: string, level: Level): Topic | undefined {
    const matches = byTitle(plain(title));
    const atLevel = matches.filter((topic) => topic.level === level);
    const best = atLevel.length > 0 ? atLevel : matches;
    return best.length === 1 ? best[0] : undefined;
  }

  return {
    withId: (id: string) => byId(id).at(0),
    forChapter({ title, catalogPaper, catalogTitle, chosenTopicId }: ChapterOrigin, level: Level): Topic | undefined {
      if (catalogPaper !== null) return byPlace(placeOf(catalogPaper, catalogTitle ?? title)).at(0);
      return byId(chosenTopicId ?? '').at(0) ?? matchTitle(title, level);
    },
    records: (): TopicRecord[] =>
      list.map((topic) => ({ id: topic.id, title: topic.title, level: topic.level, lengths: lengthsOf(topic) })),
  };
}

export const topics = indexTopics(ALL_TOPICS);
