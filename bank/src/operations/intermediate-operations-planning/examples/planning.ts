export default {
  exponentialSmoothing: [
    // As a weighted average: a fifth of 600 is 120, and four fifths of 500 is 400.
    [{ forecast: 500, actual: 600, alpha: 0.2 }, '520 units'],
    // A quarter of 320 is 80, and three quarters of 400 is 300.
    [{ forecast: 400, actual: 320, alpha: 0.25 }, '380 units'],
  ],
  // One machine makes 5 an hour for 1,600 hours, or 8,000 a year, and 15 of them make 1,20,000.
  machinesRequired: [[{ demand: 120_000, minutes: 12, scheduled: 2000, lost: 20 }, '15 machines']],
  // At 600 the two costs are equal: 15 set-ups cost 3,000, and so does an average stock of 300.
  economicBatchQuantity: [[{ monthly: 750, setUp: 200, carrying: 10 }, '600 units']],
};
