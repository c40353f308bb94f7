import { fileURLToPath } from 'node:url';
import { shuffleOptions } from '@cma/core/practice/order.ts';
import { expect, test } from 'vitest';
import { seeded } from '../../core/test/support/seeded.ts';
import { openBank } from '../lib/bank.ts';
import { drawFaults } from '../lib/check/families.ts';
import { conceptQuestion, pose } from '../lib/pose.ts';
import { isConcept } from '../lib/topic.ts';
import { aBank, concept, SEEDS } from './support.ts';

test('an item has a lasting id, and cites its Act with the year to which it was checked', () => {
  const { bank } = aBank({
    act: concept('A?', { source: 'contract 2(h)' }),
    two: concept('B?', { source: 'contract 11 and 12' }),
    rule: concept('C?', { basis: 'Ind AS 2' }),
  });
  expect(['act', 'two', 'rule'].map((name) => bank.item(`sample/${name}`).citation)).toEqual([
    'Indian Contract Act, 1872, section 2(h). Law checked to 2019.',
    'Indian Contract Act, 1872, sections 11 and 12. Law checked to 2019.',
    'Ind AS 2. Not checked against its text.',
  ]);
  expect([bank.item('sample/gone'), bank.item('../sample/act'), bank.topic('..')]).toEqual([
    undefined,
    undefined,
    undefined,
  ]);
});

test('a faulty file is not read until it is needed, and its error names the file and the item', () => {
  const { bank, topic } = aBank({ rent: concept('A?', { wrong: { Wages: 'No.' } }) });
  expect(bank.topics().map(({ title }) => title)).toEqual(['Sample']);
  expect(() => bank.items(topic)).toThrow(/concepts\.yaml: rent > wrong: Give three wrong options/);
});

test('"All of these" stays last, also as the key', () => {
  const { bank } = aBank({ all: concept('Which is a cost?', { answer: 'All of these' }) });
  for (const seed of SEEDS) {
    const { options, correctIndex } = shuffleOptions(conceptQuestion(bank.item('sample/all')), seeded(seed));
    expect([options[3], correctIndex]).toEqual(['All of these', 3]);
  }
});

test('every item of the real bank can be set, and a family gives its key first and adds up', async () => {
  const bank = openBank(fileURLToPath(new URL('../src', import.meta.url)));
  for (const item of bank.topics().flatMap(bank.ownItems)) {
    const question = await pose(item, seeded(item.id));
    if (isConcept(item)) expect(question.options[question.correctIndex], item.id).toBe(item.concept.answer);
    else expect(drawFaults(question), item.id).toEqual([]);
  }
});
