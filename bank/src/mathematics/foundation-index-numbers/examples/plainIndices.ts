export default {
  // A basket of 200 costs 50 more, which is a rise of a quarter.
  simpleAggregativeIndex: [[{ base: [50, 70, 80], current: [60, 90, 100] }, '125.00']],
  // Forwards: 144 × 100 is 14,400, the square of 120.
  paascheFromFisher: [[{ fisher: 120, laspeyres: 144 }, '100.00']],
  // A budget of 500, 300 and 200 now costs 600, 450 and 400, or 1,450 for each 1,000.
  costOfLivingIndex: [[{ indices: [120, 150, 200], weights: [5, 3, 2] }, '145.00']],
  // Prices are up by a quarter, and a quarter of 24,000 is 6,000.
  wageToKeepPace: [[{ earlier: 160, later: 200, wage: 24_000 }, '₹30,000']],
};
