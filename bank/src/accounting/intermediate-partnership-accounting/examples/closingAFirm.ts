export default {
  // Realisation account: debits of 3,00,000 + 95,000 + 2,500 against credits of 1,00,000 + 2,50,000.
  realisationLoss: [[{ assets: 300_000, proceeds: 250_000, creditors: 100_000, rate: 5, expenses: 2500 }, '₹47,500']],
  // Capitals are 3 : 2, so the 30,000 falls in five parts of 6,000.
  deficiencyShare: [[{ capitalOfX: 60_000, capitalOfY: 40_000, overdrawn: 36_000, estate: 6000 }, '₹18,000']],
  // Share capital of 3,00,000, premium of 60,000 and cash of 48,000 meet net assets of 4,08,000.
  sharesForBusiness: [[{ premium: 2, liabilities: 120_000, cash: 48_000, assets: 528_000 }, '30,000 shares']],
};
