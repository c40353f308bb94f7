import { apportion } from '@cma/core/practice/mock.ts';
import { shuffled, type Random } from '@cma/core/random.ts';
import { inTurn, type LastSeen } from './choose.ts';
import type { Placed } from './pose.ts';
import { isConcept, type Item, type Topic } from './topic.ts';

interface Part {
  chapterId: string;
  share: number;
  topic: Pick<Topic, 'mostlyCalculations'>;
  items: Item[];
}

/**
 * The items of a mock paper, none twice, or null if there are too few. Chapters get their share, and the others make up
 * for one that runs out. At most half are calculations, apart from those of topics that are mostly so.
 */
export function chooseMockItems(parts: Part[], count: number, lastSeen: LastSeen, random: Random): Placed[] | null {
  const chapters = apportion(parts, count, random).map((part) => ({
    ...part,
    items: inTurn(part.items, lastSeen, random),
  }));
  const chosen = new Map<string, Placed>();
  let calculationsLeft = Math.floor(count / 2);

  function takeOne({ chapterId, topic, items }: Part): boolean {
    const isRationed = (item: Item) => !isConcept(item) && !topic.mostlyCalculations;
    const item = items.find((each) => !chosen.has(each.id) && (calculationsLeft > 0 || !isRationed(each)));
    if (!item || chosen.size === count) return false;
    if (isRationed(item)) calculationsLeft -= 1;
    chosen.set(item.id, { item, chapterId });
    return true;
  }

  shuffled(
    chapters.flatMap((chapter) => Array<Part>(chapter.quota).fill(chapter)),
    random,
  ).forEach(takeOne);
  let withMore: Part[] = chapters;
  while (chosen.size < count && withMore.length > 0) withMore = withMore.filter(takeOne);
  return chosen.size < count ? null : shuffled([...chosen.values()], random);
}
