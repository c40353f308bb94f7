import { describe, expect, test } from 'vitest';
import { seeded } from '../../core/test/support/seeded.ts';
import { chooseItems, lengthsOf, poolOf } from '../lib/choose.ts';
import { chooseMockItems } from '../lib/mock.ts';
import { fakeItems, SEEDS } from './support.ts';

const idsOf = (items) => items.map(({ id }) => id);
const familiesIn = (items) => items.filter(({ kind }) => kind === 'family');
const mixed = (concepts, families, topic = {}) =>
  poolOf(topic, [...fakeItems('concept', concepts), ...fakeItems('family', families)], 'mixed');

test('only the lengths that the items can fill are offered', () => {
  expect([lengthsOf(mixed(12, 0)), lengthsOf(mixed(10, 1)), lengthsOf(mixed(4, 9))]).toEqual([
    [5, 10],
    [5, 10, 20],
    [5],
  ]);
  expect(() => chooseItems(mixed(12, 0), 20, new Map(), seeded(1))).toThrow('cannot fill');
});

test('a mixed test is at most half calculations, unless its topic is mostly so', () => {
  const counts = (topic) =>
    SEEDS.map((seed) => familiesIn(chooseItems(mixed(12, 20, topic), 10, new Map(), seeded(seed))).length);
  expect(Math.max(...counts({}))).toBe(5);
  expect(Math.max(...counts({ mostlyCalculations: true }))).toBe(10);
});

test('no family comes twice while another item is unused', () => {
  for (const seed of SEEDS) {
    expect(new Set(chooseItems(mixed(18, 3), 20, new Map(), seeded(seed))).size).toBe(20);
    expect(new Set(chooseItems(mixed(12, 3), 20, new Map(), seeded(seed))).size).toBe(15);
  }
});

test('unseen items come first, and then those seen longest ago', () => {
  const lastSeen = new Map([0, 1, 2, 3, 4, 5].map((index) => [`concept/${index}`, index]));
  for (const seed of SEEDS) {
    expect(idsOf(chooseItems(mixed(9, 0), 5, lastSeen, seeded(seed))).sort()).toEqual(
      [0, 1, 6, 7, 8].map((index) => `concept/${index}`),
    );
  }
});

describe('a mock', () => {
  const part = (chapterId, share, concepts, families = 0) => ({
    chapterId,
    share,
    topic: {},
    items: [...fakeItems('concept', concepts, chapterId), ...fakeItems('family', families, `${chapterId}-sums`)],
  });
  const countsOf = (parts, chosen) =>
    parts.map(({ chapterId }) => chosen.filter((placed) => placed.chapterId === chapterId).length);

  test('shares its questions by marks, and gives fractions by lot', () => {
    const parts = [part('a', 0.6, 30), part('b', 0.38, 30), part('c', 0.02, 30)];
    const draws = Array.from({ length: 1000 }, (_, seed) =>
      countsOf(parts, chooseMockItems(parts, 15, new Map(), seeded(seed))),
    );
    expect(new Set(draws.map(String))).toEqual(new Set(['9,6,0', '9,5,1']));
    expect(draws.filter(([, , small]) => small).length / 1000).toBeCloseTo(0.3, 1);
  });

  test('makes up for a chapter that runs out, repeats nothing, and is at most half calculations', () => {
    const parts = [part('a', 0.8, 3), part('b', 0.2, 6, 20)];
    for (const seed of SEEDS) {
      const items = chooseMockItems(parts, 15, new Map(), seeded(seed)).map(({ item }) => item);
      expect(new Set(items).size).toBe(15);
      expect(familiesIn(items).length).toBeLessThanOrEqual(7);
    }
    expect(chooseMockItems([part('a', 1, 14)], 15, new Map(), seeded(1))).toBeNull();
  });
});
