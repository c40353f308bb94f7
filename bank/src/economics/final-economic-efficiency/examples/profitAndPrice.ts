export default {
  // Outside the firm she would have 6,00,000 + 2,00,000, which is half of what it earns.
  economicProfit: [
    [
      { profit: 1_600_000, salary: 600_000, own: 2_000_000, loan: 1_000_000, rate: 10, depreciation: 150_000 },
      '₹8,00,000',
    ],
  ],
  // By trial: outputs of 19, 20 and 21 give profits of 1,795, 1,800 and 1,795.
  monopolyProfit: [[{ top: 220, slope: 3, curve: 2, variable: 20, overhead: 200 }, '₹1,800']],
  // The margin on price must be a third, so the cost of 60 is two thirds of the price.
  priceFromElasticity: [[{ variable: 60, overhead: 24, elasticity: 3 }, '₹90']],
};
