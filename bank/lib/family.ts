import { evaluateArithmetic } from '@cma/core/practice/arithmetic.ts';
import type { WrittenQuestion } from '@cma/core/practice/question.ts';
import { pickOne, randomIndex, shuffled, type Random } from '@cma/core/random.ts';
import type { Unit } from './units.ts';

export interface Dice {
  /** One of `from`, `from + step`, … `to`. */
  between(from: number, to: number, step?: number): number;
  oneOf<const T>(choices: readonly T[]): T;
}

/** The figure that a named mistake leads to, and the note that tells the student what they did. */
type Mistake = readonly [value: number, note: string];

interface Problem {
  stem: string;
  unit: Unit;
  /** Plain arithmetic. It is worked out in decimal, and its result is the key. */
  calculation: string;
  /** One step to a line. The last line holds the answer. */
  working: string[];
  /** The first is the classic trap, and is always offered, with two more. Give them on both sides of the answer. */
  mistakes: Mistake[];
}

/** One kind of calculation. */
export interface Family<Figures = unknown> {
  /** Sensible figures, or null to draw again. */
  draw(dice: Dice): Figures | null;
  pose(figures: Figures): Problem;
}

export const defineFamily = <Figures>(family: Family<Figures>): Family<Figures> => family;

const WRONG_OPTIONS = 3;
const MAX_DRAWS = 200;
/** Options nearer in size than this share could be confused through rounding alone. */
const LEAST_GAP = 0.015;

const diceFrom = (random: Random): Dice => ({
  between: (from, to, step = 1) =>
    Number((from + step * randomIndex(Math.floor((to - from) / step + 1e-9) + 1, random)).toPrecision(12)),
  oneOf: (choices) => pickOne(choices, random),
});

export function solve({ calculation }: Problem): number {
  const result = evaluateArithmetic(calculation);
  if (!result) throw new Error(`Not plain arithmetic with a finite result: ${calculation}`);
  return result.toNumber();
}

function looksAlike(first: number, second: number, unit: Unit): boolean {
  const [a, b] = [Math.abs(first), Math.abs(second)];
  return unit(a) === unit(b) || Math.abs(a - b) <= LEAST_GAP * Math.max(a, b);
}

const roundsToNothing = (value: number, unit: Unit) => !/[1-9]/.test(unit(value));

/** The trap, and two mistakes that put the key at a random rank by size as far as they can. Null asks for new figures. */
function chooseMistakes({ mistakes, unit }: Problem, answer: number, random: Random): Mistake[] | null {
  const possible = mistakes.filter(([value]) => Number.isFinite(value) && (unit.signed === true || value > 0));
  // With these figures a wrong method would be marked right.
  if (possible.some(([value]) => unit(value) === unit(answer))) return null;

  // Where two mistakes give one figure, neither note is sure to be the student's mistake.
  const telling = possible.filter(
    (mistake) =>
      !roundsToNothing(mistake[0], unit) &&
      !looksAlike(mistake[0], answer, unit) &&
      !possible.some((other) => other !== mistake && looksAlike(other[0], mistake[0], unit)),
  );
  if (telling.length < WRONG_OPTIONS) return null;

  const [trap, ...others] = telling;
  if (!trap || trap !== mistakes[0]) return null;

  const mixed = shuffled(others, random);
  const below = mixed.filter(([value]) => Math.abs(value) < Math.abs(answer));
  const above = mixed.filter((mistake) => !below.includes(mistake));
  const wanted = WRONG_OPTIONS - 1;
  const fewest = Math.max(0, wanted - above.length);
  const counts = Array.from({ length: Math.min(wanted, below.length) - fewest + 1 }, (_, more) => fewest + more);
  // The trap keeps the key from one end, so the other end counts twice: over all families each rank is then as likely.
  const end = Math.abs(trap[0]) < Math.abs(answer) ? wanted : 0;
  const rank = pickOne([...counts, ...counts.filter((count) => count === end)], random);
  return [trap, ...below.slice(0, rank), ...above.slice(0, wanted - rank)];
}

/** A question with fresh figures. Its key comes first, and the server shuffles it like any other. */
export function drawQuestion(family: Family, random: Random): WrittenQuestion {
  const dice = diceFrom(random);
  for (let draws = 0; draws < MAX_DRAWS; draws += 1) {
    const figures = family.draw(dice);
    if (figures === null) continue;
    const problem = family.pose(figures);
    const answer = solve(problem);
    const mistakes = chooseMistakes(problem, answer, random);
    if (!mistakes) continue;
    return {
      stem: problem.stem,
      explanation: problem.working.join('\n'),
      calculation: problem.unit(answer).includes('%') ? `(${problem.calculation}) / 100` : problem.calculation,
      options: [answer, ...mistakes.map(([value]) => value)].map((value) => problem.unit(value)),
      correctIndex: 0,
      optionNotes: ['', ...mistakes.map(([, note]) => note)],
    };
  }
  throw new Error(`A family gave no usable figures in ${MAX_DRAWS} draws`);
}
