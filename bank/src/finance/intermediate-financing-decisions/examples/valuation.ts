export default {
  // With no debt it is worth 25,00,000. Debt saves 6% of 10,00,000 a year, which is worth 3,75,000 at 16%.
  valueByNetIncome: [[{ ebit: 400_000, debt: 1_000_000, rate: 10, equityCost: 16 }, '₹28,75,000']],
  // Interest of 2,00,000 saves 60,000 of tax a year for ever, which is worth 6,00,000 at 10%.
  leveredFirmValue: [[{ unlevered: 5_000_000, debt: 2_000_000, rate: 10, tax: 30 }, '₹56,00,000']],
  // Full payout gives 100. Each year's 6 retained is worth 12, and a yearly gain of 6 is worth 60 more.
  walterPrice: [[{ earnings: 10, dividend: 4, earned: 20, equityCost: 10 }, '₹160']],
  // At 120, a dividend of 12 yields 10%, and growth of 6% makes up the 16% required.
  gordonPrice: [[{ earnings: 20, retention: 40, earned: 15, equityCost: 16 }, '₹120']],
};
