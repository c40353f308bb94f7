export default {
  // The loans earn 6 crore more and the deposits cost 9 crore more.
  incomeAfterRateChange: [[{ assets: 600, liabilities: 900, fixedLoans: 1000, rise: 1 }, '₹3 crore fall']],
  // Of 100 such loans, four default and lose 30,00,000 each, which is 1,20,000 a loan.
  expectedCreditLoss: [[{ exposure: 5_000_000, chance: 4, recovery: 40 }, '₹1,20,000']],
  // Nine daily variances of 100 add to 900, a deviation of 30 lakh, and 2.33 of those is 69.9.
  lossOverHorizon: [[{ value: 500, daily: 2, days: 9, strict: true }, '₹69.90 lakh']],
  // The equity risk has 25 in line with the bonds and a variance of 1,875 apart from them: 55² + 1,875 = 70².
  combinedValueAtRisk: [[{ bonds: 30, shares: 50, correlation: 0.5 }, '₹70.00 lakh']],
};
