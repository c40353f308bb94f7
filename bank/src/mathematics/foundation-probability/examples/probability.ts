export default {
  // Going through the 50 tickets finds 23.
  multipleOfEither: [[{ tickets: 50, divisors: [3, 5] }, '0.460']],
  // Listing the 56 ordered draws finds 20 with two reds and 30 with one of each.
  twoDrawsWithoutReplacement: [
    [{ red: 5, white: 3, mixed: false }, '0.357'],
    [{ red: 5, white: 3, mixed: true }, '0.536'],
  ],
  // Of 100 problems, both solve 18, only X 42, only Y 12 and neither 28.
  independentSolvers: [
    [{ x: 0.6, y: 0.3, exactlyOne: false }, '0.7200'],
    [{ x: 0.6, y: 0.3, exactlyOne: true }, '0.5400'],
  ],
  // Of 1,000 items, 12 from X and 20 from Y are defective.
  bayesSource: [[{ shareX: 60, faultsX: 2, faultsY: 5 }, '0.375']],
  // Ten ventures make 1,50,000 + 1,00,000 − 20,000 between them.
  expectedGain: [[{ high: 50_000, low: 20_000, loss: 10_000, highChance: 0.3, lowChance: 0.5 }, '₹23,000']],
};
