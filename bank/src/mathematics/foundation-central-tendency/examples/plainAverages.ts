export default {
  // Python's statistics.mean of the ten values written out.
  meanWithFrequencies: [[{ values: [2, 4, 6, 8], frequencies: [1, 2, 3, 4] }, '6.00']],
  // The missing 30, shared among ten values, adds 3 to each.
  correctedMean: [[{ count: 10, mean: 40, wrong: 25, right: 55 }, '43.00']],
  // Python's statistics.median.
  medianOfList: [[{ values: [30, 8, 41, 15, 22, 9] }, '18.5']],
  // The median is 2 below the mean, so the mode is 6 below it.
  empiricalMode: [[{ mean: 50, median: 48 }, '44.0']],
  // Python's statistics.harmonic_mean.
  harmonicMeanOfTwo: [[{ low: 4, high: 16 }, '6.40']],
  // Python's statistics.geometric_mean.
  geometricMeanOfThree: [[{ values: [3, 12, 48] }, '12']],
};
