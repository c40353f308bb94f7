import type { Question } from '@cma/core/practice/question.ts';
import { pose } from '../pose.ts';
import { isConcept, type Item } from '../topic.ts';
import { seeded } from './seeded.ts';

const CHANCE = 0.25;
const DRAWS = 40;
const BY_LENGTH = ['longest', 'second-longest', 'second-shortest', 'shortest'];
const BY_SIZE = ['largest', 'second-largest', 'second-smallest', 'smallest'];

/** For one item, how often each way of guessing is right. */
export type Chances = Map<string, number>;

const sizeOf = (option: string) => Number(/\d[\d,]*(?:\.\d+)?/.exec(option)?.[0].replaceAll(',', ''));
const mean = (values: number[]) => values.reduce((sum, value) => sum + value, 0) / values.length;

/** The chance that a guesser who takes the option at `rank` (0 is the greatest) is right. Ties are a toss-up. */
function chanceAt(rank: number, { options, correctIndex }: Question, measure: (option: string) => number) {
  const values = options.map(measure);
  const wanted = values.toSorted((a, b) => b - a)[rank];
  return values[correctIndex] === wanted ? 1 / values.filter((value) => value === wanted).length : 0;
}

export async function chancesOf(item: Item): Promise<Chances> {
  const random = seeded(`guess ${item.id}`);
  const questions: Question[] = [];
  while (questions.length < (isConcept(item) ? 1 : DRAWS)) questions.push(await pose(item, random));
  const by = (ways: string[], measure: (option: string) => number) =>
    ways.map((way, rank) => [way, mean(questions.map((question) => chanceAt(rank, question, measure)))] as const);
  return new Map([...by(BY_LENGTH, (option) => option.length), ...(isConcept(item) ? [] : by(BY_SIZE, sizeOf))]);
}

/** Each way's score, best first. Its limit is 35%, or three standard errors above chance where the items are few. */
export function guessingScores(items: Chances[]) {
  return [...BY_LENGTH, ...BY_SIZE]
    .flatMap((way) => {
      const chances = items.flatMap((item) => item.get(way) ?? []);
      const limit = Math.max(0.35, CHANCE + 3 * Math.sqrt((CHANCE * (1 - CHANCE)) / chances.length));
      return chances.length === 0 ? [] : [{ way, score: mean(chances), limit }];
    })
    .sort((a, b) => b.score - a.score);
}

export const asPercent = (share: number): string => `${(share * 100).toFixed(1)}%`;

export const guessingFaults = (items: Chances[]): string[] =>
  guessingScores(items)
    .filter(({ score, limit }) => score >= limit)
    .map(({ way, score, limit }) => `taking the ${way} option scores ${asPercent(score)} (limit ${asPercent(limit)})`);
