export default {
  // Python's statistics.correlation, where x is 1 to 5 and y is 9, 5, 6, 2, 3.
  correlationFromCovariance: [[{ covariance: -3, varianceX: 2, varianceY: 6 }, '−0.866']],
  // Forwards: 10 ÷ (4 × 5) is 0.5.
  deviationFromCorrelation: [[{ r: 0.5, varianceX: 16, covariance: 10 }, '5.00']],
  // The standard error is 0.64 ÷ 8 = 0.08, and 8% of 0.6745 is 0.05396.
  probableError: [[{ r: 0.6, pairs: 64 }, '0.0540']],
  // By way of the covariance, 16, over the variance of x, 16.
  slopeFromCorrelation: [[{ r: 0.8, spreadX: 4, spreadY: 5 }, '1.00']],
  // The line passes through x = 4 at y = 0 and x = 6 at y = 5: 2 more for every 5.
  slopeFromEquation: [[{ ofX: 5, ofY: 2, constant: 20 }, '0.40']],
  // x = 4 and y = 7 fit both: 4 + 14 is 18, and 12 + 7 is 19.
  meanFromRegressionLines: [[{ p: 2, q: 3, firstTotal: 18, secondTotal: 19 }, '4']],
  // Ten agreements less six disagreements is a quarter of the 16 changes, and its root is a half.
  concurrentDeviations: [[{ changes: 16, concurrent: 10 }, '0.500']],
};
