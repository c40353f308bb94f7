// The keys come from Python's statistics.correlation and linear_regression on raw pairs.
export default {
  // x is 1 to 5, and y is 9, 5, 6, 2, 3.
  correlationFromDeviations: [[{ pairs: 5, squaresX: 10, squaresY: 30, products: -15 }, '−0.866']],
  correlationFromSlopes: [
    // The two slopes of those same pairs, and then of the pairs with y negated.
    [{ yOnX: -1.5, xOnY: -0.5 }, '−0.866'],
    [{ yOnX: 1.5, xOnY: 0.5 }, '0.866'],
  ],
  // Their fitted line is y = 9.5 − 1.5x.
  regressionEstimate: [[{ meanX: 3, meanY: 5, spreadX: 1.41421, spreadY: 2.44949, r: -0.86603, x: 5 }, '2.00']],
  // Pearson's coefficient of the ranks.
  rankCorrelation: [[{ ranks: [2, 1, 5, 3, 6, 4] }, '0.657']],
  regressionSlopeFromPairs: [[{ xs: [2, 3, 4, 5, 6], ys: [7, 11, 10, 15, 16] }, '2.20']],
};
