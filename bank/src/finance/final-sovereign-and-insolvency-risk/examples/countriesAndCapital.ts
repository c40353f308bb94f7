export default {
  // Interest takes 7.5% of exports and principal 17.5%.
  countryDebtService: [[{ debt: 120, interest: 6, principal: 14, exported: 80, reserves: 40, output: 400 }, '25.0%']],
  // On weighted assets of 4,000, Tier 1 of 400 is 10% and Tier 2 of 80 is 2%.
  capitalAdequacy: [
    [{ equity: 440, goodwill: 40, bonds: 80, gilts: 1600, homes: 2000, corporate: 2400, other: 600 }, '12.0%'],
  ],
};
