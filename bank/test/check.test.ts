import { expect, test } from 'vitest';
import { blindQuestions } from '../lib/check/blind.ts';
import { contentFaults, floorOf } from '../lib/check/content.ts';
import { nearDuplicates } from '../lib/check/duplicates.ts';
import { chancesOf, guessingFaults } from '../lib/check/guessing.ts';
import { aBank, concept } from './support.ts';

const ten = (changes = {}) =>
  Object.fromEntries(
    [...'abcdefghij'].map((name) => [name, concept(`Which cost is fixed in plant ${name}${name}?`, changes)]),
  );
const faultsOf = ({ bank, topic }, floor = 10) => contentFaults(topic, bank.items(topic), bank.notes(topic), floor);

test('the floor follows the level and the marks', () => {
  expect([floorOf('foundation', 30), floorOf('intermediate', 2.5), floorOf('final', 25), floorOf('final', 3)]).toEqual([
    120, 20, 50, 10,
  ]);
});

test('a sound topic has no fault, and each kind of fault is named', () => {
  expect(faultsOf(aBank(ten()))).toEqual([]);
  const concepts = {
    ...ten(),
    law: concept('What does section 10 require?'),
    lost: concept('Where?', { section: 'none' }),
  };
  expect(faultsOf(aBank(concepts, { topic: { units: { one: 'One', two: 'Two' } } }), 20)).toEqual([
    'its size of 12 is under the floor of 20',
    'unit two has no item',
    'law: is a point of statute with no source or basis',
    'lost: the notes have no section "none"',
  ]);
});

test('near-duplicates are paired, and naming the same Act does not make two items alike', () => {
  const { bank, topic } = aBank({
    first: concept('Which factory cost stays fixed when output doubles?'),
    again: concept('When output doubles, which factory cost stays fixed?'),
    minor: concept('Under the Indian Contract Act, 1872, a minor pays?'),
    agent: concept('Under the Indian Contract Act, 1872, an agent owes?'),
  });
  expect(nearDuplicates(bank.items(topic))).toEqual([['sample/again', 'sample/first']]);
});

test('a key that is always the longest option is a fault', async () => {
  async function faults(changes) {
    const { bank, topic } = aBank(ten(changes));
    return guessingFaults(await Promise.all(bank.items(topic).map(chancesOf)));
  }
  expect(await faults({})).toEqual([]);
  expect(await faults({ answer: 'The rent of the factory' })).toEqual([
    expect.stringContaining('longest option scores 100.0%'),
  ]);
});

test('a solved item must be solved again when its wording or its key changes, but not its explanation', async () => {
  const first = aBank({ rates: concept('Which is fixed?') });
  const [{ fingerprint }] = await blindQuestions(first.bank, first.topic);
  async function isSolved(changes) {
    const { bank, topic } = aBank(
      { rates: concept('Which is fixed?', changes) },
      { files: { 'costing/sample/solved.txt': `${fingerprint} rates\n` } },
    );
    return (await blindQuestions(bank, topic))[0].solved;
  }
  const swapped = { answer: 'Wages', wrong: { Rates: 'No.', Power: 'Nor this.', Parts: 'Nor these.' } };
  expect(
    await Promise.all([{ explanation: 'Reworded.' }, { stem: 'Which is not fixed?' }, swapped].map(isSolved)),
  ).toEqual([true, false, false]);
});
