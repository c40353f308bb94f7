import { comparable } from '../amounts.ts';
import type { Fault, Question } from '../question.ts';

/** Equal for two questions with the same stem and the same right answer. */
export const identityOf = ({ stem, options, correctIndex }: Question): string =>
  `${comparable(stem)}\n${comparable(options[correctIndex] ?? '')}`;

const wordingOf = ({ stem, options }: Question) => [comparable(stem), ...options.map(comparable).sort()].join('\n');

/** Keeps the first of each question. Where one wording was given two keys, every copy goes: either may be wrong. */
export function withoutRepeats(sound: Question[]): { questions: Question[]; faults: Fault[] } {
  const entries = sound.map((question) => ({ question, identity: identityOf(question), wording: wordingOf(question) }));
  const firstKeyed = new Map<string, string>();
  const disputed = new Set<string>();
  for (const { identity, wording } of entries) {
    const first = firstKeyed.get(wording) ?? identity;
    firstKeyed.set(wording, first);
    if (first !== identity) disputed.add(first).add(identity);
  }

  const kept = new Map<string, Question>();
  const faults: Fault[] = [];
  for (const { question, identity } of entries) {
    if (disputed.has(identity)) faults.push({ rule: 'repeats', reason: 'one question was given two different keys' });
    else if (kept.has(identity)) faults.push({ rule: 'repeats', reason: 'a question was repeated' });
    else kept.set(identity, question);
  }
  return { questions: [...kept.values()], faults };
}
