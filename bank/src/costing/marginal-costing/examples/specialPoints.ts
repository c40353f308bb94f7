export default {
  // 8,000 units bring in 4,00,000, and the payments are 2,40,000 + 1,60,000.
  cashBreakEven: [[{ price: 50, variableCost: 30, fixedCost: 200_000, depreciation: 40_000 }, '8,000 units']],
  // At 10,000 units each machine costs 2,00,000.
  costIndifferencePoint: [[{ lowFixed: 50_000, highEach: 15, highFixed: 100_000, lowEach: 10 }, '10,000 units']],
};
