const month = { output: 500, hoursEach: 4, rate: 80, actualRate: 85, hoursPaid: 2000, idle: 100 };

export default {
  // 5 too much for each of 2,000 hours.
  labourRateVariance: [[month, '₹10,000 (A)']],
  // The cost variance is 10,000 adverse; rate (10,000) and idle time (8,000) are adverse, which leaves 8,000 favourable.
  labourEfficiencyVariance: [[month, '₹8,000 (F)']],
};
