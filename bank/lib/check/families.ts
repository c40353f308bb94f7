import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { dependsOnOrder } from '@cma/core/practice/checks/references.ts';
import { sumsIn } from '@cma/core/practice/checks/sums.ts';
import type { Question } from '@cma/core/practice/question.ts';
import { filesIn, type Bank } from '../bank.ts';
import { solve, type Family } from '../family.ts';
import { pose } from '../pose.ts';
import { nameOf, type Item, type Topic } from '../topic.ts';
import { seeded } from './seeded.ts';

/** Figures, and the key that was worked out for them apart from the family's code. */
type Example = [figures: unknown, key: string];

const LEAST_DIFFERENT_STEMS = 40;

async function examplesOf({ directory }: Topic): Promise<Map<string, Example[]>> {
  const modules = filesIn(join(directory, 'examples')).map(
    (file): Promise<{ default: Record<string, Example[]> }> =>
      import(/* @vite-ignore */ pathToFileURL(join(directory, 'examples', file)).href),
  );
  return new Map((await Promise.all(modules)).flatMap((module) => Object.entries(module.default)));
}

const STEP_TOLERANCE = 0.002;

function exampleFaults(family: Family, examples: Example[] = []): string[] {
  if (examples.length === 0) return ['has no worked example'];
  return examples.flatMap(([figures, key]) => {
    const problem = family.pose(figures);
    const given = problem.unit(solve(problem));
    return given === key ? [] : [`gives ${given} where its worked example has ${key}`];
  });
}

export function drawFaults(question: Question): string[] {
  const { stem, explanation, options, optionNotes, correctIndex } = question;
  const steps = sumsIn(explanation, STEP_TOLERANCE);
  const lastLine = explanation.slice(explanation.lastIndexOf('\n') + 1);
  return [
    !question.arithmeticChecked && 'the calculation does not single out the key',
    !lastLine.includes(options[correctIndex] ?? '') && 'the working does not end on the key',
    dependsOnOrder(question, options) && 'the options cannot be shuffled, so the key would stay first',
    steps.length === 0 && 'the working has no step of the form "a × b = c"',
    ...steps.map(({ sum, holds }) => !holds && `this step is wrong: ${sum}`),
    /NaN|undefined|Infinity|\d\.\d{7}/.test([stem, explanation, ...optionNotes].join()) && 'a figure is unformatted',
    stem.includes('^') && 'the stem writes a power with ^',
    options.some((option) => /^₹0(?![.\d])/.test(option)) && 'an option is ₹0',
    new Set(optionNotes).size < options.length && 'two options share a note',
  ].filter((fault) => fault !== false);
}

async function seededFaults(item: Item, draws: number): Promise<string[]> {
  const stems = new Set<string>();
  const random = seeded(item.id);
  for (let draw = 0; draw < draws; draw += 1) {
    const question = await pose(item, random);
    const faults = drawFaults(question);
    if (faults.length > 0) return [`${faults.join('; ')}: ${JSON.stringify(question)}`];
    stems.add(question.stem);
  }
  return stems.size < LEAST_DIFFERENT_STEMS ? [`gives fewer than ${LEAST_DIFFERENT_STEMS} different questions`] : [];
}

/** Holds each of the topic's own families to its worked examples, and checks `draws` seeded draws of it. */
export async function familyFaults(bank: Bank, topic: Topic, draws: number): Promise<string[]> {
  const examples = await examplesOf(topic);
  const faults = [...(await bank.families(topic)).keys()]
    .filter((name) => !(name in topic.families))
    .map((name) => `${name}: is not listed in topic.yaml`);
  for (const item of bank.ownItems(topic)) {
    if (item.kind === 'concept') continue;
    const name = nameOf(item.id);
    const found = [
      ...exampleFaults(await item.load(), examples.get(name)),
      ...(await seededFaults(item, draws).catch((error: unknown) => [String(error)])),
    ];
    faults.push(...found.map((fault) => `${name}: ${fault}`));
  }
  return faults;
}
