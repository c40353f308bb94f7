export default {
  // The market pays 0.4 a point of risk, and 24 of the share's 30 points are systematic: 6 + 9.6.
  returnFromCorrelation: [[{ risk: 30, marketRisk: 20, correlation: 0.8, riskFree: 6, market: 14 }, '15.6%']],
  // To copy 100 of the share, hold 120 and 50 of the factor portfolios and borrow 70: 13.2 + 4 − 4.2.
  returnFromFactors: [[{ riskFree: 6, toGrowth: 1.2, toRates: 0.5, growth: 11, rates: 8 }, '13%']],
  // Equity of 100 and after-tax debt of 60 share 160 of risk, so assets have a beta of 1. With 15 of debt, 100 bears 115.
  betaForNewVenture: [[{ beta: 1.6, theirs: 0.8, ours: 0.2, tax: 25 }, '1.15']],
};
