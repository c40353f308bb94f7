export default {
  // Each kg put in yields 135 of refined product, for 20 of cost and 100 of sales given up: 15 on 2,000 kg.
  gainFromProcessing: [
    [{ quantity: 2000, price: 100, refined: 150, cost: 20, loss: 10, jointEach: 40 }, '₹30,000 gain'],
  ],
  // At 198, sales of 19,80,000 less costs of 15,00,000 leave 3,60,000 after tax, which is 12% of the capital.
  priceForReturnOnCapital: [
    [{ quantity: 10_000, variableCost: 100, fixedCost: 500_000, capital: 3_000_000, rate: 12, tax: 25 }, '₹198'],
  ],
  // The price falls by a tenth, so the cost of 960 must fall by a tenth too.
  cutToMeetMarketPrice: [[{ price: 1200, markUp: 25, fall: 10 }, '₹96']],
  // For each rupee of price: 1 + 0.3791 − 0.1242 = 1.2549.
  costOfOwningAsset: [[{ price: 1_000_000, running: 100_000, resale: 200_000, life: 5, rate: 10 }, '₹12,54,900']],
  // By regret: too many wastes 8,000 with chance 0.4, and too few misses 12,000 with chance 0.6. The lesser is 3,200.
  worthOfForecast: [[{ cost: 40, price: 100, low: 200, high: 400, chance: 0.6 }, '₹3,200']],
};
