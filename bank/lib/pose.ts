import { coversTheRest } from '@cma/core/practice/checks/references.ts';
import { judgeQuestion } from '@cma/core/practice/judge.ts';
import type { Question, WrittenQuestion } from '@cma/core/practice/question.ts';
import type { Random } from '@cma/core/random.ts';
import { drawQuestion } from './family.ts';
import { oncePerKey } from './once.ts';
import type { ConceptItem, Item } from './topic.ts';

const DRAWS_FOR_A_NEW_STEM = 20;

function judged(itemId: string, written: WrittenQuestion): Question {
  const verdict = judgeQuestion(written);
  if (!verdict.ok) throw new Error(`${itemId}: ${verdict.fault.reason}: ${JSON.stringify(written)}`);
  return verdict.question;
}

export const conceptQuestion = oncePerKey(({ id, concept }: ConceptItem): Question => {
  const { stem, answer, explanation, wrong } = concept;
  const options = [answer, ...Object.keys(wrong)].sort((a, b) => Number(coversTheRest(a)) - Number(coversTheRest(b)));
  const optionNotes = options.map((option) => (option === answer ? '' : (wrong[option] ?? '')));
  return judged(id, { stem, explanation, options, optionNotes, correctIndex: options.indexOf(answer) });
});

/** The item as a checked question, with its options not yet shuffled. A family draws figures that `avoid` lacks. */
export async function pose(item: Item, random: Random, avoid: ReadonlySet<string> = new Set()): Promise<Question> {
  if (item.kind === 'concept') return conceptQuestion(item);
  const family = await item.load();
  let written = drawQuestion(family, random);
  for (let draws = 1; draws < DRAWS_FOR_A_NEW_STEM && avoid.has(written.stem); draws += 1) {
    written = drawQuestion(family, random);
  }
  return judged(item.id, written);
}

/** An item, and the student's chapter that it is set for. */
export interface Placed {
  item: Item;
  chapterId: string;
}

/** The questions of one test. A family that comes twice has other figures the second time. */
export async function poseAll(placed: Placed[], random: Random) {
  const stems = new Set<string>();
  const questions = [];
  for (const { item, chapterId } of placed) {
    const question = await pose(item, random, stems);
    stems.add(question.stem);
    questions.push({ ...question, itemId: item.id, chapterId });
  }
  return questions;
}
