// Checks the bank, or the papers, chapters and topics named, and exits 1 on any fault.
import { parseArgs } from 'node:util';
import { blindQuestions } from '@cma/bank/check/blind.ts';
import { contentFaults, doubtFaults, sizeOf } from '@cma/bank/check/content.ts';
import { nearDuplicates } from '@cma/bank/check/duplicates.ts';
import { familyFaults } from '@cma/bank/check/families.ts';
import { asPercent, chancesOf, guessingFaults, guessingScores, type Chances } from '@cma/bank/check/guessing.ts';
import { isConcept, nameOf, type Item } from '@cma/bank/topic.ts';
import { bank } from '../../backend/src/services/bank.ts';
import { select, type Selected } from './selection.ts';

const { values, positionals } = parseArgs({ allowPositionals: true, options: { draft: { type: 'boolean' } } });
const DRAWS = values.draft ? 150 : 1000;

const checked = new Map<Item, Chances>();
let faultCount = 0;

function report(faults: string[]) {
  faultCount += faults.length;
  for (const fault of faults) console.log(`  FAULT ${fault}`);
}

async function check({ place, topicId, floor }: Selected): Promise<string[]> {
  const topic = bank.topic(topicId);
  if (!topic) return [`${place} has no topic "${topicId}"`];
  const [items, own] = [bank.items(topic), bank.ownItems(topic)];
  const faults = [
    ...contentFaults(topic, items, bank.notes(topic), floor),
    ...doubtFaults(bank.doubts(topic), bank.notes(topic)),
    ...(await familyFaults(bank, topic, DRAWS)),
  ];
  for (const item of own) checked.set(item, await chancesOf(item));
  const chances = own.flatMap((item) => checked.get(item) ?? []);
  const [best] = guessingScores(chances);
  console.log(
    `${place} ${topicId}: size ${sizeOf(items)} of ${floor}, ${own.length} own items, best guess ${asPercent(best?.score ?? 0)} (${best?.way})`,
  );

  const unsolved = values.draft ? [] : (await blindQuestions(bank, topic)).filter(({ solved }) => !solved);
  const names = unsolved.map(({ itemId }) => nameOf(itemId)).join(', ');
  return [...faults, ...guessingFaults(chances), ...(names ? [`not yet solved without the key: ${names}`] : [])];
}

for (const chapter of select(positionals)) {
  report(await check(chapter).catch((error: unknown) => [`${chapter.topicId}: ${String(error)}`]));
}

const concepts = [...checked.keys()].filter(isConcept);
const chances = [...checked.values()];
console.log(`\n${checked.size} items: ${concepts.length} concepts and ${checked.size - concepts.length} families.`);
console.log(
  `Guessing: ${guessingScores(chances)
    .map(({ way, score }) => `${way} ${asPercent(score)}`)
    .join(', ')}.`,
);
report([
  ...nearDuplicates(concepts).map((pair) => `near-duplicates: ${pair.join(' and ')}`),
  ...guessingFaults(chances),
]);
console.log(`Faults: ${faultCount}.`);
process.exitCode = faultCount > 0 ? 1 : 0;
