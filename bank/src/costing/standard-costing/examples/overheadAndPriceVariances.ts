const month = { output: 1000, hoursEach: 2, rate: 10, worked: 2200, spent: 23_100 };

export default {
  // Each of 2,200 hours cost 10.50, which is 50 paise too much.
  variableOverheadExpenditureVariance: [[month, '₹1,100 (A)']],
  // The cost variance of 20,000 − 23,100 is 3,100 adverse, and spending explains 1,100 of it.
  variableOverheadEfficiencyVariance: [[month, '₹2,000 (A)']],
  // A tenth of the hours went unused, and so did a tenth of the budget.
  fixedOverheadCapacityVariance: [[{ overhead: 120_000, planned: 10_000, worked: 9000, allowed: 9300 }, '₹12,000 (A)']],
  // The units sold brought in 2,16,000, against 2,25,000 at the budgeted price.
  salesPriceVariance: [[{ budget: 4000, price: 50, sold: 4500, actualPrice: 48 }, '₹9,000 (A)']],
};
