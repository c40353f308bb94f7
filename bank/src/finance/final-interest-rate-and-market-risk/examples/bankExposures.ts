export default {
  // A common rise of 0.5% on the gap of −1,000 costs 5, and the assets' further 0.5% brings 20.
  incomeAfterUnequalMoves: [
    [{ income: 200, assets: 4000, liabilities: 5000, assetRise: 100, depositRise: 50 }, '₹215.0 crore'],
  ],
  // The assets lose 8,000 ÷ 110 = 72.73, and the liabilities 3,600 ÷ 110 = 32.73.
  equityLossFromRateRise: [
    [{ assets: 2000, liabilities: 1800, assetYears: 4, liabilityYears: 2, rate: 10, rise: 1 }, '₹40.0 crore'],
  ],
  // It loses 180 on the 360 that it holds or will receive, and gains 130 on the 260 that it owes.
  resultOnOpenPosition: [[{ assets: 340, liabilities: 200, bought: 20, sold: 60, move: -0.5 }, '₹50.0 lakh loss']],
  // The yield may rise by 5 × 2 × 2.33 = 23.3 points, and each point costs 1 lakh.
  bondValueAtRisk: [[{ value: 2000, maturity: 7, duration: 5, points: 5, days: 4 }, '₹23.3 lakh']],
};
