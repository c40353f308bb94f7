import { lengthsOf, poolOf, SURE_LENGTH } from '@cma/bank/choose.ts';
import { once } from '@cma/bank/once.ts';
import type { Topic } from '@cma/bank/topic.ts';
import type { Level } from '@cma/core/api/fields.ts';
import type { TopicRecord } from '@cma/core/api/practice.ts';
import type { TopicTests } from '@cma/core/api/topics.ts';
import { TEST_LENGTHS, TEST_MIXES } from '@cma/core/practice/question.ts';
import type { ChapterRow } from '../../database/repositories/chapters.ts';
import { bank } from '../bank.ts';
import { notFound } from '../refusal.ts';
import { titleMatcher } from './titleMatcher.ts';

type ChapterOrigin = Pick<ChapterRow, 'title' | 'catalogPaper' | 'catalogTopicId' | 'chosenTopicId'>;

/** A topic with fewer items is practised whole. */
const ITEMS_OF_A_LARGE_TOPIC = 40;

const matcher = once(() => titleMatcher(bank.topics()));

/** A typed chapter is matched on each read, so a topic added later reaches existing students. */
export function topicIdFor({ title, catalogPaper, catalogTopicId, chosenTopicId }: ChapterOrigin, level: Level) {
  const stored = catalogPaper === null ? chosenTopicId : catalogTopicId;
  if (stored !== null && bank.has(stored)) return stored;
  return catalogPaper === null ? matcher()(title, level) : null;
}

export const topicFor = (chapter: ChapterOrigin, level: Level) => bank.topic(topicIdFor(chapter, level) ?? '');

export function topicWithId(id: string): Topic {
  const topic = bank.topic(id);
  if (!topic) throw notFound('topic');
  return topic;
}

/** The bank's check holds every topic to these lengths, so no questions are read for this. */
export const topicRecords = once((): TopicRecord[] =>
  bank
    .topics()
    .map(({ id, title, level }) => ({
      id,
      title,
      level,
      lengths: TEST_LENGTHS.filter((length) => length <= SURE_LENGTH[level]),
    }))
    .sort((a, b) => a.title.localeCompare(b.title)),
);

export function testsOf(topic: Topic): TopicTests {
  const items = bank.items(topic);
  function mixesOf(unit?: string) {
    const { concepts, families } = poolOf(topic, items, 'mixed', unit);
    return TEST_MIXES.filter((mix) => mix === 'mixed' || (concepts.length > 0 && families.length > 0))
      .map((mix) => ({ mix, lengths: lengthsOf(poolOf(topic, items, mix, unit)) }))
      .filter(({ lengths }) => lengths.length > 0);
  }
  const units = Object.entries(items.length < ITEMS_OF_A_LARGE_TOPIC ? {} : topic.units)
    .map(([id, title]) => ({ id, title, mixes: mixesOf(id) }))
    .filter(({ mixes }) => mixes.length > 0);
  return { mixes: mixesOf(), units };
}
