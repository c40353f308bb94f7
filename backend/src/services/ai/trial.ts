import { percentOf } from '@cma/core/practice/scoring.ts';
import type { CatalogPaper } from '../../database/repositories/catalog.ts';
import type { Generation } from '../practice/generation.ts';
import type { QuestionRequest } from './questionPrompt.ts';

export interface TrialResult extends Generation {
  seconds: number;
}

/** Chapters at even steps through the catalogue: every level is met, and two models get the same ones. */
export function spreadOfChapters(papers: CatalogPaper[], tests: number, count: number): QuestionRequest[] {
  const all = papers.flatMap(({ level, title: subject, chapters }) =>
    chapters.map(({ title: chapter }) => ({ level, subject, chapter, count, recentStems: [] })),
  );
  return Array.from({ length: tests }, (_, step) => all[Math.floor((step * all.length) / tests)] ?? []).flat();
}

function tally(names: string[]): [name: string, times: number][] {
  const times = new Map<string, number>();
  for (const name of names) times.set(name, (times.get(name) ?? 0) + 1);
  return [...times].sort(([, one], [, other]) => other - one);
}

const share = (part: number, whole: number) => `${part} of ${whole} (${percentOf(part, whole)}%)`;

/** The closing report of `npm run model:check`. */
export function summarise(results: TrialResult[]): string {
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
    `Faults by rule:${faults.length === 0 ? ' none' : ''}`,
    ...faults.map(([rule, times]) => `  ${rule}: ${times}`),
  ].join('\n');
}
