import { pose } from '@cma/bank/pose.ts';
import type { Found } from '@cma/bank/search/sectionIndex.ts';
import { isConcept, nameOf } from '@cma/bank/topic.ts';
import type { Random } from '@cma/core/random.ts';
import type { StoredQuestion } from '../../../database/repositories/questions.ts';
import { bank } from '../../bank.ts';
import type { Inquiry } from '../inquiry.ts';
import { sectionOf } from '../sections.ts';
import { inParagraphs, literal, quoted, type BuiltInAnswer } from './quote.ts';

export function explainQuestion(inquiry: Inquiry, question: StoredQuestion, found: Found[]): BuiltInAnswer {
  const { options, optionNotes, chosenIndex, correctIndex, explanation } = question;
  const option = (index: number) => `“${literal(options[index] ?? '')}”`;
  const slip =
    chosenIndex !== null &&
    chosenIndex !== correctIndex &&
    `You chose ${option(chosenIndex)}. ${literal(optionNotes[chosenIndex] ?? '')}`;
  const text = inParagraphs(
    slip,
    `The right answer is ${option(correctIndex)}${chosenIndex === correctIndex ? ', as you chose' : ''}.`,
    '### The working',
    literal(explanation),
    found.length > 0 ? quoted(inquiry, found) : 'The built-in notes have no section on this question.',
  );
  return { text, topicId: found[0]?.topic.id ?? null };
}

const TOPICS_TRIED = 3;
/** The share of their words that a problem and an example must have in common to be of one kind. */
const LEAST_LIKENESS = 0.25;

/** The method, and the bank's calculation that is most like the student's problem. Null if none is like it. */
export async function solveAlike(inquiry: Inquiry, found: Found[], random: Random): Promise<BuiltInAnswer | null> {
  const { likeness } = await import('@cma/bank/search/terms.ts');
  const topics = [...new Set(found.map(({ topic }) => topic))].slice(0, TOPICS_TRIED);
  const families = topics.flatMap(bank.items).filter((item) => !isConcept(item));
  const examples = await Promise.all(
    families.map(async (item) => {
      const example = await pose(item, random);
      return { item, example, likeness: likeness(inquiry.text, example.stem, nameOf(item.id)) };
    }),
  );
  const [best] = examples.sort((one, other) => other.likeness - one.likeness);
  if (!best || best.likeness < LEAST_LIKENESS) return null;
  const method = sectionOf(bank.item(best.item.id));
  const text = inParagraphs(
    'Here is the method, and a worked example of the same kind. **These are not your figures.**',
    quoted(inquiry, method),
    '### A worked example',
    literal(best.example.stem),
    literal(best.example.explanation),
  );
  return { text, topicId: method[0]?.topic.id ?? null };
}
