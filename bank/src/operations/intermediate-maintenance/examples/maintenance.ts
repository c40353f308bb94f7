export default {
  // By probabilities: 0.4 × 5,000 + 0.3 × 10,000 + 0.1 × 15,000.
  expectedBreakdownCost: [[{ none: 4, one: 8, two: 6, three: 2, cost: 5000 }, '₹6,500']],
  // It loses 12,000 of value a year, and its running cost averages 8,000.
  averageAnnualCost: [[{ price: 60_000, resale: 24_000, running: [5000, 8000, 11_000] }, '₹20,000']],
};
