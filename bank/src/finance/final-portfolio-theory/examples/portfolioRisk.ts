export default {
  // Python's statistics.pstdev of the portfolio, over 20 equally likely states with these risks and correlations.
  twoShareRisk: [
    [{ riskX: 10, riskY: 20, correlation: 0.4, weight: 60 }, '11.76%'],
    [{ riskX: 10, riskY: 20, correlation: -0.4, weight: 60 }, '7.85%'],
  ],
  // A search of weights over the same states finds the least risk at 94.118% and 72.727% in X.
  minimumVarianceWeight: [
    [{ riskX: 10, riskY: 20, correlation: 0.4, share: 'X' }, '94.12%'],
    [{ riskX: 10, riskY: 20, correlation: -0.4, share: 'Y' }, '27.27%'],
  ],
  // Python's statistics.linear_regression on three booms, five normal years and two slumps has a slope of 1.3846.
  betaFromScenarios: [
    [
      {
        states: [
          { name: 'Boom', chance: 0.3, market: 24, share: 30 },
          { name: 'Normal', chance: 0.5, market: 12, share: 14 },
          { name: 'Slump', chance: 0.2, market: 4, share: 2 },
        ],
      },
      '1.38',
    ],
  ],
  // Python's statistics.pstdev over the eight ways that the market and the two residuals can go up or down.
  singleIndexRisk: [[{ weight: 60, betaX: 0.8, betaY: 1.5, residualX: 10, residualY: 15, marketRisk: 10 }, '13.73%']],
};
