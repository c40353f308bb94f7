export default {
  // The profitability index is 3.170 ÷ 2.855, or 1.11033, and 0.11033 of the outlay of 2,85,500 is 31,500.
  valueFromInternalRate: [[{ inflow: 100_000, years: 4, rate: 10, internal: 15 }, '₹31,500']],
  // 100 must become 110 baskets of goods, which will cost 115.50 after prices rise by 5%.
  matchingDiscountRate: [
    [{ real: 10, inflation: 5, inflated: true }, '15.50%'],
    [{ real: 10, inflation: 5, inflated: false }, '10.00%'],
  ],
};
