export default {
  // Holding by holding: 20,000 from X, 1,32,000 from Y and 12,000 from the bills, on 10,00,000.
  requiredPortfolioReturn: [
    [{ inX: 200_000, inY: 600_000, inBills: 200_000, betaX: 0.5, betaY: 2, riskFree: 6, market: 14 }, '16.4%'],
  ],
  // The line rises half a point of return for each point of risk, so 24 points add 12 to the risk-free 6.
  returnWithBorrowing: [[{ riskFree: 6, market: 14, marketRisk: 16, risk: 24 }, '18%']],
};
