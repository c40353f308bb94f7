import { identityOf, withoutRepeats } from './checks/repeats.ts';
import { judgeQuestion } from './judge.ts';
import type { Fault, Question, Verdict } from './question.ts';
import { ReplyScanner } from './replyScanner.ts';

export interface Reading {
  /** One for each question found, in order. */
  verdicts: Verdict[];
  /** Those fit to serve together. */
  questions: Question[];
  faults: Fault[];
}

export const NOTHING_READ: Reading = { verdicts: [], questions: [], faults: [] };

export interface ReplyReader {
  push(chunk: string): void;
  /** How many questions look fit so far. A later conflict or `</think>` can lower it. */
  ready(): number;
  finish(): Reading;
}

const unreadable = (reason: string): Verdict => ({ ok: false, fault: { rule: 'wrapping', reason } });

/** Reads one reply as it streams. The outcome includes what `earlier` replies gave, so repeats are judged across all. */
export function createReplyReader(earlier: Reading = NOTHING_READ): ReplyReader {
  const known = new Set(earlier.questions.map(identityOf));
  const fresh = new Set<string>();
  let found: Verdict[] = [];

  const scanner = new ReplyScanner({
    question(raw) {
      const verdict = judgeQuestion(raw);
      found.push(verdict);
      const identity = verdict.ok && identityOf(verdict.question);
      if (identity && !known.has(identity)) fresh.add(identity);
    },
    broken: (reason) => found.push(unreadable(reason)),
    discard() {
      found = [];
      fresh.clear();
    },
  });

  return {
    push: (chunk) => scanner.push(chunk),
    ready: () => known.size + fresh.size,
    finish() {
      scanner.finish();
      const verdicts = earlier.verdicts.concat(found);
      const { questions, faults } = withoutRepeats(verdicts.flatMap((verdict) => (verdict.ok ? verdict.question : [])));
      return {
        verdicts,
        questions,
        faults: verdicts.flatMap((verdict) => (verdict.ok ? [] : verdict.fault)).concat(faults),
      };
    },
  };
}
