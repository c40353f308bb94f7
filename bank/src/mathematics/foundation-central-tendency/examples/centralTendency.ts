const grouped = { start: 0, width: 10, frequencies: [5, 12, 30, 18, 7] };

export default {
  // Deviations from the mean cancel: 40 workers are 300 above it, so 60 are 200 below.
  combinedMean: [[{ skilled: 40, unskilled: 60, skilledWage: 1000, overallWage: 700 }, '₹500']],
  // Python's statistics.median_grouped.
  groupedMedian: [[grouped, '26.33']],
  // On the histogram, the lines from (20, 12) to (30, 30) and from (20, 30) to (30, 18) cross at 26.
  groupedMode: [[grouped, '26.00']],
};
