import type { ReviewedQuestion } from '@cma/core/api/practice.ts';
import { isRight } from '@cma/core/practice/scoring.ts';
import { useState } from 'react';

/** A question that the student has reported is not asked again. */
export const mistakesAfresh = (questions: ReviewedQuestion[]): ReviewedQuestion[] =>
  questions
    .filter((question) => !isRight(question) && !question.reported)
    .map((question) => ({ ...question, chosenIndex: null }));

/** Replays the questions that were missed, on the device alone. */
export function useRetryMistakes(taken: ReviewedQuestion[]) {
  const [round, setRound] = useState(() => mistakesAfresh(taken));
  const [index, setIndex] = useState(0);
  const current = round[index];

  return {
    index,
    total: round.length,
    right: round.filter(isRight).length,
    /** Undefined once the round is over. */
    question: current && { ...current, key: current.chosenIndex === null ? null : current },
    choose(chosenIndex: number) {
      setRound(round.map((each) => (each === current ? { ...each, chosenIndex } : each)));
    },
    forward: () => setIndex(index + 1),
    again() {
      setRound(mistakesAfresh(round));
      setIndex(0);
    },
  };
}
