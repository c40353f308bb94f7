export default {
  // The excess of 12 points is 0.5 for each of 24 points of deviation, and 1 for each tenth of beta.
  rewardForRisk: [
    [{ earned: 18, risk: 24, beta: 1.2, riskFree: 6, market: 14, sole: true }, '0.50'],
    [{ earned: 18, risk: 24, beta: 1.2, riskFree: 6, market: 14, sole: false }, '10.00'],
  ],
  // Holding 120 of the market with 20 borrowed has the same beta, and earns 16.8 − 1.2 = 15.6, against 18.
  returnBeyondRisk: [[{ earned: 18, risk: 24, beta: 1.2, riskFree: 6, market: 14, marketRisk: 15 }, '2.4%']],
};
