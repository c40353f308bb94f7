export default {
  // The extremes lie 20 on either side of their midpoint, 40.
  coefficientOfRange: [[{ values: [35, 60, 42, 20, 51, 28] }, '0.500']],
  // The values above the mean of 10 exceed it by 10 in all, so those below fall short by 10: 20 over five values.
  meanDeviationOfList: [[{ values: [3, 7, 10, 12, 18] }, '4.00']],
  // x of 0 and 8 lies 4 from its mean. Then y is 5 and 29, which lie 12 from theirs.
  deviationAfterChange: [[{ deviation: 4, scale: 3, shift: 5 }, '12']],
  // A quarter of 80.
  deviationFromVariation: [[{ mean: 80, variation: 25 }, '20.00']],
  // The quartiles are 15 above and 5 below the median: 10 apart in a span of 20.
  bowleySkewness: [[{ lower: 25, median: 30, upper: 45 }, '0.500']],
};
