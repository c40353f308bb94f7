export default {
  // Total cost is 1,103 at 9 units and 1,303 at 11. For a quadratic, the slope between them is the derivative.
  marginalCostAtOutput: [[{ square: 3, linear: 40, fixedCost: 500, output: 10 }, '₹100']],
  // Revenue is 19 × 224 = 4,256 at 19 units and 21 × 216 = 4,536 at 21.
  marginalRevenueFromDemand: [[{ intercept: 300, slope: 4, output: 20 }, '₹140']],
  // Profit tabulated at every output up to 200.
  greatestProfit: [[{ intercept: 200, slope: 2, unitCost: 40, fixedCost: 500 }, '₹2,700']],
  // Average cost tabulated at every output up to 200.
  leastAverageCost: [[{ square: 2, linear: 30, fixedCost: 800 }, '₹110']],
};
