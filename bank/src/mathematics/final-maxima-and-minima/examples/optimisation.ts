export default {
  // Contribution is nil at prices of 40 and 200, and a parabola peaks midway between its roots.
  mostProfitablePrice: [[{ ceiling: 200, slope: 2, variable: 40, fixedCost: 500 }, '₹120']],
  // At a price of 105, profit is −2(x − 20)², which just reaches zero.
  lowestSustainablePrice: [[{ curve: 2, linear: 25, output: 20 }, '₹105']],
};
