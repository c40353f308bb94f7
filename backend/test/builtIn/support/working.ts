import { evaluateArithmetic } from '@cma/core/practice/arithmetic.ts';

/** The values that one side of an equals sign can stand for: `40%` is 0.4, and also 40 after a "× 100". */
function readings(side) {
  const bare = side
    .replace(/₹/g, '')
    .replace(/√\(/g, 'sqrt(')
    .replace(/²/g, '^2')
    .replace(/³/g, '^3')
    .replace(/(?<=[\d%)])(?: \([AF]\)| [a-z][a-z -]*)?\.?$/i, '');
  return [bare.replace(/([\d.,]+)%/g, '($1/100)'), bare.replace(/%/g, '')]
    .map((text) => evaluateArithmetic(text)?.toNumber())
    .filter((value) => value !== undefined);
}

function agree(left, right, shown) {
  const lastDigit = 10 ** -(/\.(\d+)\D*$/.exec(shown)?.[1].length ?? 0);
  const gap = Math.abs(Math.abs(left) - Math.abs(right));
  return gap <= lastDigit * 0.51 || gap <= 0.002 * Math.abs(right);
}

/** The steps of an explanation whose two sides are both arithmetic, each with whether they are equal. */
export function stepsOf(explanation) {
  return explanation.split('\n').flatMap((line) => {
    const sides = line.split(' = ');
    return sides.slice(1).flatMap((shown, index) => {
      const [lefts, rights] = [readings(sides[index]), readings(shown)];
      if (!lefts.length || !rights.length) return [];
      return [{ line, holds: lefts.some((left) => rights.some((right) => agree(left, right, shown))) }];
    });
  });
}
