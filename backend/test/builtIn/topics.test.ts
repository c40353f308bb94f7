import { dependsOnOrder } from '@cma/core/practice/checks/references.ts';
import { judgeQuestion } from '@cma/core/practice/judge.ts';
import { describe, expect, test } from 'vitest';
import { seeded } from '../../../core/test/support/seeded.ts';
import { ALL_TOPICS } from '../../src/services/practice/builtIn/allTopics.ts';
import { assembleTest, lengthsOf } from '../../src/services/practice/builtIn/assemble.ts';
import { conceptQuestion } from '../../src/services/practice/builtIn/concept.ts';

const KINDS = ['definition', 'application', 'distinction', 'rule', 'exception'];
const size = (option) => Number(/\d[\d,]*(?:\.\d+)?/.exec(option)?.[0].replaceAll(',', ''));

/** The chance that a guesser who takes the option at `rank` (0 is the greatest) is right. Ties are a toss-up. */
function chanceAt(rank, values, correctIndex) {
  const wanted = [...values].sort((a, b) => b - a)[rank];
  return values[correctIndex] === wanted ? 1 / values.filter((value) => value === wanted).length : 0;
}

function guessingScores(questions) {
  const numeric = questions.filter(({ arithmeticChecked }) => arithmeticChecked);
  const score = (some, measure, rank) =>
    some.reduce((sum, { options, correctIndex }) => sum + chanceAt(rank, options.map(measure), correctIndex), 0) /
    (some.length || 1);
  return {
    longest: score(questions, (option) => option.length, 0),
    secondLongest: score(questions, (option) => option.length, 1),
    secondShortest: score(questions, (option) => option.length, 2),
    shortest: score(questions, (option) => option.length, 3),
    largest: score(numeric, size, 0),
    secondLargest: score(numeric, size, 1),
    secondSmallest: score(numeric, size, 2),
    smallest: score(numeric, size, 3),
  };
}

const sample = (topic) => Array.from({ length: 25 }, (_, seed) => assembleTest(topic, 20, [], seeded(seed))).flat();
const atOrOver = (limit, scores) => Object.entries(scores).filter(([, score]) => score >= limit);

describe.each(ALL_TOPICS)('$id', (topic) => {
  const { families = [], concepts = [] } = topic;

  test('fills a test of 20 from four kinds of question or more', () => {
    expect(lengthsOf(topic)).toEqual([5, 10, 20]);
    expect(families.length + new Set(concepts.map(({ kind }) => kind)).size).toBeGreaterThanOrEqual(4);
    expect(new Set(assembleTest(topic, 20, [], seeded(1)).map(({ stem }) => stem)).size).toBe(20);
  });

  test.runIf(concepts.length)('has sound concept questions, with a note on each wrong option', () => {
    for (const concept of concepts) {
      const verdict = judgeQuestion(conceptQuestion(concept));
      expect(verdict.fault, concept.stem).toBeUndefined();
      expect(verdict.question.optionNotes.filter(Boolean), concept.stem).toHaveLength(3);
      expect(KINDS, concept.stem).toContain(concept.kind);
    }
    expect(new Set(concepts.map(({ stem }) => stem)).size).toBe(concepts.length);
  });

  // The key is written first, so a question that cannot be shuffled would always show it first.
  test.runIf(concepts.length)('has no concept question that depends on the order of its options', () => {
    const stuck = concepts.map(conceptQuestion).filter((question) => dependsOnOrder(question, question.options));
    expect(stuck.map(({ stem }) => stem)).toEqual([]);
  });

  test('does not give its keys away by length or size', () => {
    expect(atOrOver(0.42, guessingScores(sample(topic)))).toEqual([]);
  });
});

test('no way of guessing by length or size scores 35% across all topics', () => {
  expect(atOrOver(0.35, guessingScores(ALL_TOPICS.flatMap(sample)))).toEqual([]);
});
