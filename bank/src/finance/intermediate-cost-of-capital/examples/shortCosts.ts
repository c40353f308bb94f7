export default {
  // 1,000 debentures raise 80,000 and cost 12,000 a year, less 3,600 of tax saved.
  costOfIrredeemableDebt: [[{ coupon: 12, price: 80, tax: 30 }, '10.5%']],
  // A dividend of 1,000 leaves 800 after tax and 784 after brokerage, which would earn 117.60.
  costOfRetainedEarnings: [[{ equityCost: 15, tax: 20, brokerage: 2 }, '11.76%']],
  // On capital of 500, lenders cost 14 after tax and shareholders need 54.
  waccFromDebtEquityRatio: [[{ debt: 2, equity: 3, equityCost: 18, debtCost: 10, tax: 30 }, '13.6%']],
};
