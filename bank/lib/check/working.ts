import { evaluateArithmetic } from '@cma/core/practice/arithmetic.ts';

interface Reading {
  value: number;
  lastDigit: number;
}

/**
 * The values that one side of an equals sign can stand for, each with the worth of its last digit:
 * `8.4%` is 0.084 to the nearest 0.001, and also 8.4 to the nearest 0.1 after a "× 100".
 */
function readings(side: string): Reading[] {
  const bare = side
    .replace(/₹/g, '')
    .replace(/√\(/g, 'sqrt(')
    .replace(/²/g, '^2')
    .replace(/³/g, '^3')
    .replace(/(?<=[\d%)])(?: \([AF]\)| [a-z][a-z -]*)?\.?$/i, '');
  const lastDigit = 10 ** -(/\.(\d+)\D*$/.exec(bare)?.[1]?.length ?? 0);
  return [
    { text: bare.replace(/([\d.,]+)%/g, '($1/100)'), lastDigit: bare.endsWith('%') ? lastDigit / 100 : lastDigit },
    { text: bare.replace(/%/g, ''), lastDigit },
  ].flatMap(({ text, lastDigit }) => {
    const value = evaluateArithmetic(text)?.toNumber();
    return value === undefined ? [] : [{ value, lastDigit }];
  });
}

function agree({ value: left }: Reading, { value: right, lastDigit }: Reading) {
  const gap = Math.abs(Math.abs(left) - Math.abs(right));
  return gap <= lastDigit * 0.51 || gap <= 0.002 * Math.abs(right);
}

/** The steps of an explanation whose two sides are both arithmetic, each with whether they are equal. */
export function stepsOf(explanation: string) {
  return explanation.split('\n').flatMap((line) => {
    const sides = line.split(' = ');
    return sides.slice(1).flatMap((shown, index) => {
      const [lefts, rights] = [readings(sides[index] ?? ''), readings(shown)];
      if (!lefts.length || !rights.length) return [];
      return [{ line, holds: lefts.some((left) => rights.some((right) => agree(left, right))) }];
    });
  });
}
