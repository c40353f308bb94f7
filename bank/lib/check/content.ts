import type { Level } from '@cma/core/api/fields.ts';
import { isReadable } from '@cma/core/practice/checks/readable.ts';
import { dependsOnOrder, movableOptions } from '@cma/core/practice/checks/references.ts';
import { lengthsOf, poolOf, SURE_LENGTH, weightOf } from '../choose.ts';
import type { NoteSection } from '../notes.ts';
import { conceptQuestion } from '../pose.ts';
import { isConcept, nameOf, topicIdOf, type ConceptItem, type Item, type Topic } from '../topic.ts';

const SIZE_FOR_A_MARK: Record<Level, number> = { foundation: 4, intermediate: 3, final: 2 };
const LEAST_WORDS_OF_NOTES = 270;
const CITES_STATUTE = /\b(?:Act|Code), \d{4}|\b(?:[Ss]ection|Article) \d/;

export const floorOf = (level: Level, weightPercent: number): number =>
  Math.max(SURE_LENGTH[level], Math.round(SIZE_FOR_A_MARK[level] * weightPercent));

export const sizeOf = (items: Item[]): number => items.reduce((size, item) => size + weightOf(item), 0);

const found = (faults: (string | false)[]) => faults.filter((fault) => fault !== false);
const repeated = (things: { id: string }[]) => things.map(({ id }) => id).filter((id, at, ids) => ids.indexOf(id) < at);

function isStuck(item: ConceptItem): boolean {
  const question = conceptQuestion(item);
  return dependsOnOrder(question, movableOptions(question.options));
}

function itemFaults(topic: Topic, item: Item, notes: NoteSection[]): string[] {
  const isStatute =
    topic.statute || (isConcept(item) && CITES_STATUTE.test(`${item.concept.stem} ${item.concept.explanation}`));
  return found([
    !(item.unit in topic.units) && `topic.yaml has no unit "${item.unit}"`,
    !notes.some(({ id }) => id === item.section) && `the notes have no section "${item.section}"`,
    isStatute && item.citation === null && 'is a point of statute with no source or basis',
    isConcept(item) && isStuck(item) && 'seems to name an option by its letter or place, so it cannot be shuffled',
  ]).map((fault) => `${nameOf(item.id)}: ${fault}`);
}

/** Every section needs its doubts, or the search finds it only by the notes' own words. */
export const doubtFaults = (doubts: Record<string, string[]>, notes: NoteSection[]): string[] =>
  found([
    ...notes.map(({ id }) => !(id in doubts) && `doubts.yaml lacks section ${id}`),
    ...Object.keys(doubts).map(
      (key) => !notes.some(({ id }) => id === key) && `doubts.yaml: the notes have no section "${key}"`,
    ),
  ]);

/** What is wrong with a topic's size, units, items and notes. */
export function contentFaults(topic: Topic, items: Item[], notes: NoteSection[], floor: number): string[] {
  const size = sizeOf(items);
  const least = SURE_LENGTH[topic.level];
  const borrowed = sizeOf(items.filter(({ id }) => topicIdOf(id) !== topic.id));
  const words = notes.flatMap(({ markdown }) => markdown.split(/\s+/)).length;
  return found([
    size < floor && `its size of ${size} is under the floor of ${floor}`,
    borrowed > size / 3 && 'over a third of its size is borrowed',
    !lengthsOf(poolOf(topic, items, 'mixed')).includes(least) && `too few concepts for a mixed test of ${least}`,
    ...Object.keys(topic.units).map((unit) => !items.some((item) => item.unit === unit) && `unit ${unit} has no item`),
    ...[...repeated(items), ...repeated(notes)].map((id) => `${id}: this id is used twice`),
    ...items.flatMap((item) => itemFaults(topic, item, notes)),
    words < LEAST_WORDS_OF_NOTES && `its notes have only ${words} words`,
    ...notes.map(({ id, markdown }) => !(markdown && isReadable(markdown)) && `section ${id} is empty or holds LaTeX`),
  ]);
}
