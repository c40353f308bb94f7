import { seeded } from '@cma/bank/check/seeded.ts';
import { pose } from '@cma/bank/pose.ts';
import { shuffleOptions } from '@cma/core/practice/order.ts';
import type { Question } from '@cma/core/practice/question.ts';
import { percentOf } from '@cma/core/practice/scoring.ts';
import { shuffled } from '@cma/core/random.ts';
import type { CatalogPaper } from '../../database/repositories/catalog.ts';
import { bank } from '../bank.ts';
import type { Generation } from '../practice/generation.ts';
import type { QuestionRequest } from './questionPrompt.ts';
import type { Mark } from './sitting.ts';

export interface TrialResult extends Generation {
  seconds: number;
}

/** Chapters at even steps through the catalogue: every level is met, and two models get the same ones. */
function spreadOfChapters(papers: CatalogPaper[], length: number) {
  const all = papers.flatMap(({ level, title: subject, chapters }) =>
    chapters.map(({ title: chapter, topicId }) => ({ level, subject, chapter, topicId })),
  );
  return Array.from({ length }, (_, step) => all[Math.floor((step * all.length) / length)] ?? [])
    .flat()
    .map(({ topicId, ...place }) => ({ ...place, topic: bank.topic(topicId ?? '') }));
}

export const testsToWrite = (papers: CatalogPaper[], tests: number, count: number): QuestionRequest[] =>
  spreadOfChapters(papers, tests).map(({ topic, ...place }) => ({
    ...place,
    count,
    recentStems: [],
    notes: topic && bank.notes(topic),
  }));

/** One built-in question from each of a spread of chapters. Every model gets the same ones. */
export async function questionsToSit(papers: CatalogPaper[], count: number): Promise<Question[]> {
  const random = seeded('model check');
  const questions = [];
  for (const { topic } of spreadOfChapters(papers, count)) {
    const [item] = shuffled(topic ? bank.items(topic) : [], random);
    if (item) questions.push(shuffleOptions(await pose(item, random), random));
  }
  return questions;
}

function tally(names: string[]): [name: string, times: number][] {
  const times = new Map<string, number>();
  for (const name of names) times.set(name, (times.get(name) ?? 0) + 1);
  return [...times].sort(([, one], [, other]) => other - one);
}

const share = (part: number, whole: number) => `${part} of ${whole} (${percentOf(part, whole)}%)`;

/** The closing report of `npm run model:check`. */
export function summarise(results: TrialResult[], marks: Mark[]): string {
  const delivered = results.filter(({ questions }) => questions);
  const served = results.flatMap(({ questions }) => questions ?? []);
  const seconds = results.map((result) => result.seconds);
  const mean = seconds.reduce((sum, each) => sum + each, 0) / seconds.length;
  const faults = tally(
    results.flatMap((result) => result.faults.map(({ rule, reason }) => (rule === 'call' ? `call (${reason})` : rule))),
  );
  return [
    `Tests delivered: ${share(delivered.length, results.length)}`,
    `Without a retry: ${share(delivered.filter(({ calls }) => calls === 1).length, results.length)}`,
    `Questions arithmetic-checked: ${share(served.filter((each) => each.arithmeticChecked).length, served.length)}`,
    `Time for a test: ${mean.toFixed(1)} s on average, ${Math.max(...seconds).toFixed(1)} s at most`,
    `Built-in questions answered rightly: ${share(marks.filter((mark) => mark === 'right').length, marks.length)}, with ${marks.filter((mark) => mark === 'blank').length} left blank. Guessing gives 25%`,
    `Faults by rule:${faults.length === 0 ? ' none' : ''}`,
    ...faults.map(([rule, times]) => `  ${rule}: ${times}`),
  ].join('\n');
}
