import type { Level } from '@cma/core/api/fields.ts';
import { TEST_LENGTHS, type TestLength, type TestMix } from '@cma/core/practice/question.ts';
import { shuffled, type Random } from '@cma/core/random.ts';
import { isConcept, type Item, type Topic } from './topic.ts';

/** The items that a test may use, and the greatest share of it that may be calculations. */
export interface Pool {
  concepts: Item[];
  families: Item[];
  calculationShare: number;
}

/** The mixed test that every topic of a level can fill. It is also the least size of a topic. */
export const SURE_LENGTH: Record<Level, TestLength> = { foundation: 20, intermediate: 20, final: 10 };

/** When each item was last seen, as any number that grows with time. */
export type LastSeen = ReadonlyMap<string, number>;

export function poolOf(topic: Pick<Topic, 'mostlyCalculations'>, all: Item[], mix: TestMix, unit?: string): Pool {
  const items = all.filter((item) => unit === undefined || item.unit === unit);
  return {
    concepts: mix === 'calculations' ? [] : items.filter(isConcept),
    families: mix === 'theory' ? [] : items.filter((item) => !isConcept(item)),
    calculationShare: mix === 'calculations' || topic.mostlyCalculations || !items.some(isConcept) ? 1 : 0.5,
  };
}

const mostCalculations = ({ families, calculationShare }: Pool, count: number) =>
  families.length === 0 ? 0 : Math.floor(count * calculationShare);

/** A family can come again with new figures, and a concept cannot. */
export const lengthsOf = (pool: Pool): TestLength[] =>
  TEST_LENGTHS.filter((length) => pool.concepts.length + mostCalculations(pool, length) >= length);

/** A concept counts 1 towards a topic's size, and a family 3. */
export const weightOf = (item: Item): number => (isConcept(item) ? 1 : 3);

/** Unseen items first, drawn by lot in proportion to their weight, and then those seen longest ago. */
export function inTurn(items: Item[], lastSeen: LastSeen, random: Random): Item[] {
  return items
    .map((item) => ({ item, seen: lastSeen.get(item.id) ?? -1, lot: random() ** (1 / weightOf(item)) }))
    .sort((a, b) => a.seen - b.seen || b.lot - a.lot)
    .map(({ item }) => item);
}

/** The items of one test. A family comes twice only once every other item has been used. */
export function chooseItems(pool: Pool, count: number, lastSeen: LastSeen, random: Random): Item[] {
  const queue = inTurn([...pool.concepts, ...pool.families], lastSeen, random);
  const families = queue.filter((item) => !isConcept(item));
  const allowed = mostCalculations(pool, count);
  const surplus = new Set<Item>(families.slice(allowed));
  const repeats = Array.from({ length: allowed }, () => families)
    .flat()
    .slice(families.length, allowed);
  const chosen = [...queue.filter((item) => !surplus.has(item)), ...repeats].slice(0, count);
  if (chosen.length < count) throw new RangeError(`These items cannot fill a test of ${count}`);
  return shuffled(chosen, random);
}
