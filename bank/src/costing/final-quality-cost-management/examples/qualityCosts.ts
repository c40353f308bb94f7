export default {
  // Of the 3,00,000 spent, 80,000 would still be spent in a year with no defects. The rest would not.
  costOfPoorQuality: [
    [{ training: 30_000, testing: 50_000, rework: 100_000, warranty: 120_000, failing: true }, '₹2,20,000'],
    [{ training: 30_000, testing: 50_000, rework: 100_000, warranty: 120_000, failing: false }, '₹80,000'],
  ],
};
