export default {
  // As shares of the loan: 4% − 1% − 1.2% = 1.8%, on capital of a tenth.
  riskAdjustedLoanReturn: [[{ loan: 500, income: 20, costs: 5, chance: 2, recovery: 40, capital: 50 }, '18.00%']],
  // Performing loans are 1,810 and uncovered bad loans 90, and 90 in 1,900 is 4.74%.
  netBadLoanRatio: [[{ advances: 2000, watched: 70, substandard: 50, doubtful: 140, provisions: 100 }, '4.74%']],
  // From 300, leave out the guaranteed 100 and 60% of the secured 100.
  provisionWithGuarantee: [[{ balance: 300, security: 100, cover: 50, rate: 40 }, '₹140.0 lakh']],
  // Inflows count for 1,500, leaving 500. Level 1 covers 80% of that, and 170 of Level 2A another 34%.
  liquidityCoverage: [[{ levelOne: 400, levelTwo: 200, outflows: 2000, inflows: 1600 }, '114%']],
};
