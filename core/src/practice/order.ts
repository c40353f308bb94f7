import { shuffled, type Random } from '../random.ts';
import { dependsOnOrder, movableOptions } from './checks/references.ts';
import type { Question } from './question.ts';

/** Moves the options, each with its note, since models favour one position. An order that carries meaning is kept. */
export function shuffleOptions(question: Question, random: Random): Question {
  const { options, optionNotes, correctIndex } = question;
  const movable = movableOptions(options).length;
  if (dependsOnOrder(question, options.slice(0, movable))) return question;

  const entries = options.map((option, index) => ({ option, note: optionNotes[index] ?? '', index }));
  const moved = [...shuffled(entries.slice(0, movable), random), ...entries.slice(movable)];
  return {
    ...question,
    options: moved.map(({ option }) => option),
    optionNotes: moved.map(({ note }) => note),
    correctIndex: moved.findIndex(({ index }) => index === correctIndex),
  };
}
