export default {
  // At 25% the regimes tie when the incentive is 12% of income, or 9.6 lakh.
  // A further 10.4 lakh saves 2,60,000.
  cheaperCompanyRegime: [
    [{ income: 8_000_000, incentive: 600_000, rate: 25 }, '₹17,60,000'],
    [{ income: 8_000_000, incentive: 2_000_000, rate: 25 }, '₹15,00,000'],
  ],
  // Each April worker earns a deduction of 6,000 a month, or 72,000 a year.
  newEmployeeDeduction: [[{ workers: 20, wage: 20_000, late: 10, managers: 4, salary: 40_000 }, '₹14,40,000']],
  // It pays out 7,60,000, and the interest of 6 lakh saves 1,50,000 of tax.
  financingCostAfterTax: [[{ debt: 5_000_000, coupon: 12, shares: 2_000_000, dividendRate: 8, tax: 25 }, '₹6,10,000']],
  // Depreciation saves 1,80,000 and interest 1,20,000.
  taxSavedByOwning: [[{ cost: 4_000_000, loanRate: 10, tax: 30 }, '₹3,00,000']],
};
