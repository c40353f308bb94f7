// Prints the items that have yet to be solved without their keys.
import { blindQuestions } from '@cma/bank/check/blind.ts';
import { bank } from '../../backend/src/services/bank.ts';
import { selectTopics } from './selection.ts';

for (const topic of selectTopics(process.argv.slice(2))) {
  const unsolved = (await blindQuestions(bank, topic)).filter(({ solved }) => !solved);
  if (unsolved.length > 0) console.log(`# ${topic.title} (${topic.level})`);
  for (const { fingerprint, stem, options } of unsolved) {
    console.log(`${fingerprint} ${stem}\n ${options.map((option, index) => `[${'ABCD'[index]}] ${option}`).join(' ')}`);
  }
}
