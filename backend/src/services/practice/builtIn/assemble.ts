import { judgeQuestion } from '@cma/core/practice/judge.ts';
import { TEST_LENGTHS, type Question, type TestLength, type WrittenQuestion } from '@cma/core/practice/question.ts';
import { shuffled, type Random } from '@cma/core/random.ts';
import { conceptQuestion } from './concept.ts';
import { drawQuestion, type Family } from './family.ts';
import type { Topic } from './topic.ts';

/** Gives its next question whose stem is not to be avoided, or nothing. */
type Supply = (avoid: (stem: string) => boolean) => WrittenQuestion | undefined;

const DRAWS_FOR_A_NEW_STEM = 20;

const familySupply =
  (family: Family, random: Random): Supply =>
  (avoid) => {
    for (let draws = 0; draws < DRAWS_FOR_A_NEW_STEM; draws += 1) {
      const question = drawQuestion(family, random);
      if (!avoid(question.stem)) return question;
    }
    return undefined;
  };

/** One supply for each family and each kind of concept question. */
function suppliesOf({ families = [], concepts = [] }: Topic, lastSeen: Map<string, number>, random: Random): Supply[] {
  const age = (stem: string) => lastSeen.get(stem) ?? lastSeen.size;
  const longestAgoFirst = shuffled(concepts, random).sort((a, b) => age(b.stem) - age(a.stem));
  const kinds = [...new Set(concepts.map(({ kind }) => kind))].map((kind): Supply => (avoid) => {
    const concept = longestAgoFirst.find((each) => each.kind === kind && !avoid(each.stem));
    return concept && conceptQuestion(concept);
  });
  return shuffled([...families.map((family) => familySupply(family, random)), ...kinds], random);
}

export const lengthsOf = ({ families = [], concepts = [] }: Topic): TestLength[] =>
  TEST_LENGTHS.filter((length) => families.length > 0 || length <= concepts.length);

/**
 * Takes a question from each of the topic's kinds in turn. Unseen questions come first, then those seen longest ago.
 * `seenStems` is newest first. The options are not shuffled yet.
 */
export function assembleTest(topic: Topic, count: number, seenStems: readonly string[], random: Random): Question[] {
  const lastSeen = new Map([...new Set(seenStems)].map((stem, age) => [stem, age]));
  const supplies = suppliesOf(topic, lastSeen, random);
  const test = new Map<string, Question>();

  function fill(avoid: (stem: string) => boolean) {
    const turns = [...supplies];
    for (let supply = turns.shift(); supply && test.size < count; supply = turns.shift()) {
      const written = supply(avoid);
      if (!written) continue;
      const verdict = judgeQuestion(written);
      if (!verdict.ok) throw new Error(`A built-in question of ${topic.id} is faulty: ${verdict.fault.reason}`);
      test.set(written.stem, verdict.question);
      turns.push(supply);
    }
  }
  fill((stem) => test.has(stem) || lastSeen.has(stem));
  fill((stem) => test.has(stem));

  if (test.size < count) throw new RangeError(`${topic.id} cannot fill a test of ${count}`);
  return shuffled([...test.values()], random);
}
