import { dependsOnOrder } from '@cma/core/practice/checks/references.ts';
import { judgeQuestion } from '@cma/core/practice/judge.ts';
import { describe, expect, test } from 'vitest';
import { seeded } from '../../../../core/test/support/seeded.ts';
import { drawQuestion, solve } from '../../../src/services/practice/builtIn/family.ts';
import { stepsOf } from './working.ts';

const SEEDS = 1000;

function checkOnEverySeed(name, family) {
  const stems = new Set();
  for (let seed = 0; seed < SEEDS; seed += 1) {
    const written = drawQuestion(family, seeded(`${name} ${seed}`));
    const { stem, explanation, options, optionNotes } = written;
    const verdict = judgeQuestion(written);
    const steps = stepsOf(explanation);
    const problems = [
      !verdict.ok && verdict.fault.reason,
      verdict.ok && !verdict.question.arithmeticChecked && 'the calculation does not single out the key',
      !explanation.split('\n').at(-1).includes(options[0]) && 'the working does not end on the key',
      dependsOnOrder(written, options) && 'the options cannot be shuffled, so the key would stay first',
      !steps.length && 'the working has no step of the form "a × b = c"',
      ...steps.map(({ line, holds }) => !holds && `this step is wrong: ${line}`),
      /NaN|undefined|Infinity|\d\.\d{7}/.test([stem, explanation, ...optionNotes].join()) && 'a figure is unformatted',
      new Set(optionNotes).size < 4 && 'two options share a note',
    ].filter(Boolean);
    if (problems.length) expect.fail(`${problems.join('; ')}\n${JSON.stringify(written, null, 1)}`);
    stems.add(stem);
  }
  expect(stems.size, 'different questions').toBeGreaterThanOrEqual(40);
}

/**
 * Tests every family that a file exports: on 1,000 seeds, and against worked examples.
 * `examples` gives each family one or more `[figures, key]`, where the key was worked out apart from the family's code.
 */
export function testFamilies(families, examples) {
  describe.each(Object.entries(families))('%s', (name, family) => {
    test('gives the answer of its worked example', () => {
      expect(examples[name]?.length, 'worked examples').toBeGreaterThan(0);
      for (const [figures, key] of examples[name]) {
        const problem = family.pose(figures);
        expect(problem.unit(solve(problem))).toBe(key);
      }
    });

    test(`passes the question checks on ${SEEDS} seeds, with working that adds up`, () => {
      checkOnEverySeed(name, family);
    });
  });
}
