export default {
  // Total cost is 4,50,000, so variable cost is 3,50,000: 70 paise in each rupee of sales.
  pvRatioFromProfit: [[{ sales: 500_000, fixedCost: 100_000, profit: 50_000 }, '30%']],
  // 6,000 units, contributing 10 each, cover the fixed cost and sell for 40 each.
  breakEvenSalesValue: [[{ price: 40, variableCost: 30, fixedCost: 60_000 }, '₹2,40,000']],
  // 7,000 units bring in 3,50,000 and cost 2,10,000 + 1,00,000.
  unitsForTargetProfit: [[{ price: 50, variableCost: 30, fixedCost: 100_000, target: 40_000 }, '7,000 units']],
  // Sales are 6,00,000 and break-even sales are 4,00,000.
  marginOfSafetyFromProfit: [[{ ratio: 25, profit: 50_000, fixedCost: 100_000 }, '₹2,00,000']],
};
