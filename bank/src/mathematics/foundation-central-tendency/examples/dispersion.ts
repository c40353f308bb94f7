export default {
  // Python's statistics.pstdev.
  standardDeviationOfList: [[{ values: [4, 8, 10, 15, 23] }, '6.54']],
  // Python's pstdev over the mean, for 14, 18, 20, 22 and 26.
  coefficientOfVariation: [[{ count: 5, mean: 20, variance: 16 }, '20%']],
  // Python's statistics.quantiles gives 19 and 63.
  quartileDeviation: [[{ values: [40, 12, 75, 28, 55, 19, 63] }, '22.0']],
  // By way of the mode, 3 × median − 2 × mean, which is 44 and then 56.
  pearsonSkewness: [
    [{ mean: 50, median: 48, variance: 100 }, '0.600'],
    [{ mean: 50, median: 52, variance: 100 }, '−0.600'],
  ],
};
