import fc from 'fast-check';
import { expect, test } from 'vitest';
import { evaluateArithmetic } from '../../src/practice/arithmetic.ts';

test.each([
  ['0.1 + 0.2', '0.3'],
  ['10 - 2 - 3', '5'],
  ['2 * 3^2', '18'],
  ['-2^2', '-4'],
  ['(-2)^2', '4'],
  ['2^3^2', '512'],
  ['2^-2', '0.25'],
  ['₹8,000 + 10% x 9,000', '8900'],
  ['8^(1/3)', '2'],
  ['sqrt (2 * 10000 * 50 / 4)', '500'],
  ['1,20,000 ÷ (50 − 30) × 2', '12000'],
  ['1,234,567.5 + .5', '1234568'],
  [Array(250).fill('1.5').join('+'), '375'],
])('%s is %s', (text, value) => {
  expect(evaluateArithmetic(text)?.toString()).toBe(value);
});

test.each([
  ...['', '()', '1 2', '2(3)', '1,2', '2 +', '(1', '2 ** 3', '1e3', 'sqrt', 'sqrt()', 'sqrt(4).sqrt'],
  ...['1/0', '1/(1/0)', '0/0', 'sqrt(-1)', '(-8)^0.5', '9^9^9', 'x + 1', '6/2 = 3', 'process.exit(1)'],
])('"%s" has no value', (text) => {
  expect(evaluateArithmetic(text)).toBeNull();
});

test('refuses brackets too deep to parse', () => {
  expect(evaluateArithmetic(`${'('.repeat(50_000)}1${')'.repeat(50_000)}`)).toBeNull();
});

test('any run of arithmetic symbols gives a finite number or null', () => {
  const symbols = fc.constantFrom(...'0199.,+-*/^() ', 'sqrt(');
  fc.assert(
    fc.property(fc.string({ unit: symbols }), (text) => evaluateArithmetic(text)?.isFinite() ?? true),
    { seed: 1, numRuns: 5000 },
  );
});
