// Each item is solved without its key before it is served. `solved.txt` holds a fingerprint of each wording so solved.
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { shuffleOptions } from '@cma/core/practice/order.ts';
import type { Question } from '@cma/core/practice/question.ts';
import type { Bank } from '../bank.ts';
import { pose } from '../pose.ts';
import { nameOf, type Topic } from '../topic.ts';
import { seeded } from './seeded.ts';

interface BlindQuestion extends Question {
  itemId: string;
  /** Changes with the stem, an option or the key. It also labels the question on a sheet, since an id can give the answer away. */
  fingerprint: string;
  solved: boolean;
}

const ledgerOf = ({ directory }: Topic) => join(directory, 'solved.txt');
const lineFor = (fingerprint: string, itemId: string) => `${fingerprint} ${nameOf(itemId)}`;

/** Each of the topic's own concepts, and one draw of each family, with its options shuffled. */
export async function blindQuestions(bank: Bank, topic: Topic): Promise<BlindQuestion[]> {
  const ledger = new Set(existsSync(ledgerOf(topic)) ? readFileSync(ledgerOf(topic), 'utf8').split(/\r?\n/) : []);
  return Promise.all(
    bank.ownItems(topic).map(async (item) => {
      const question = await pose(item, seeded(`blind ${item.id}`));
      const { stem, options, correctIndex } = question;
      const wording = JSON.stringify([stem, options[correctIndex], options.toSorted()]);
      const fingerprint = createHash('sha256').update(wording).digest('hex').slice(0, 7);
      const solved = ledger.has(lineFor(fingerprint, item.id));
      return { ...shuffleOptions(question, seeded(fingerprint)), itemId: item.id, fingerprint, solved };
    }),
  );
}

export function writeLedger(topic: Topic, solved: BlindQuestion[]): void {
  writeFileSync(ledgerOf(topic), solved.map(({ fingerprint, itemId }) => `${lineFor(fingerprint, itemId)}\n`).join(''));
}
