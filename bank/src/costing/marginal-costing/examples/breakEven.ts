export default {
  // 3,000 units bring in 1,50,000 and cost 90,000 + 60,000.
  breakEvenUnits: [[{ price: 50, variableCost: 30, fixedCost: 60_000, profit: 8000 }, '3,000 units']],
  // Sales of 7,00,000 less 4,20,000 and 2,00,000 leave 80,000, and tax takes 20,000.
  salesForTargetProfit: [[{ costRatio: 60, fixedCost: 200_000, target: 60_000, tax: 25 }, '₹7,00,000']],
  // Each 2,00,000 of sales is worth 50,000 of profit, so two such steps down from 10,00,000 wipe out 1,00,000.
  breakEvenFromTwoYears: [
    [{ sales: 1_000_000, profit: 100_000, laterSales: 1_200_000, laterProfit: 150_000 }, '₹6,00,000'],
  ],
  // Sales of 8,00,000 contribute 3,20,000, against fixed costs of 2,40,000.
  profitFromMarginOfSafety: [[{ breakEven: 600_000, ratio: 40, safety: 25 }, '₹80,000']],
  // X sells 6,00,000 and contributes 1,20,000; Y sells 4,00,000 and contributes 2,00,000.
  compositeBreakEven: [[{ ratioX: 20, ratioY: 50, shareX: 60, fixedCost: 320_000 }, '₹10,00,000']],
};
