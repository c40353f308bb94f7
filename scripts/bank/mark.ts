// Marks a solver's answers to a sheet, read from standard input: `1a2b3c4 B`, or `1a2b3c4 B?` where there is any doubt.
import { text } from 'node:stream/consumers';
import { blindQuestions, writeLedger } from '@cma/bank/check/blind.ts';
import { bank } from '../../backend/src/services/bank.ts';
import { selectTopics } from './selection.ts';

const given = (await text(process.stdin)).matchAll(/\b([0-9a-f]{7}) ([A-D]\??)/g);
const answers = new Map([...given].map(([, fingerprint, answer]) => [fingerprint, answer]));
const counts = { agreed: 0, disputed: 0, unanswered: 0 };

for (const topic of selectTopics(process.argv.slice(2))) {
  const questions = await blindQuestions(bank, topic);
  for (const question of questions.filter(({ solved }) => !solved)) {
    const { fingerprint, itemId, options, correctIndex } = question;
    const answer = answers.get(fingerprint);
    const key = 'ABCD'[correctIndex];
    question.solved = answer === key;
    counts[question.solved ? 'agreed' : answer ? 'disputed' : 'unanswered'] += 1;
    if (answer && !question.solved)
      console.log(`${fingerprint} ${itemId}: answered ${answer}, key ${key}: ${options[correctIndex]}`);
  }
  writeLedger(
    topic,
    questions.filter(({ solved }) => solved),
  );
}
console.log(`Agreed: ${counts.agreed}. Disputed: ${counts.disputed}. Unanswered: ${counts.unanswered}.`);
