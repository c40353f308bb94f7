export default {
  // Direct spending is 3,22,000, of which 11,000 went into higher stock.
  primeCostFromLedger: [
    [
      {
        opening: 30_000,
        closing: 41_000,
        purchases: 200_000,
        carriage: 10_000,
        wages: 100_000,
        royalty: 12_000,
        supervision: 24_000,
      },
      '₹3,11,000',
    ],
  ],
  // Work-in-progress account: debits of 3,80,000, with 35,000 carried down.
  worksCostOfOutput: [
    [{ prime: 300_000, factory: 60_000, selling: 25_000, opening: 20_000, closing: 35_000 }, '₹3,45,000'],
  ],
  // Works cost of 3,60,000, less materials.
  conversionCostOfOutput: [
    [{ materials: 200_000, wages: 90_000, expenses: 10_000, factory: 60_000, selling: 25_000 }, '₹1,60,000'],
  ],
  // Each of the 4,000 units sold costs 50 to make and 6 to sell.
  costOfUnitsSold: [[{ made: 5000, sold: 4000, production: 250_000, selling: 6 }, '₹2,24,000']],
  // Backwards: 82,500 less a fifth is 66,000, which is 30,000 + 20,000 + 10,000 + 6,000.
  priceOfOrder: [[{ materials: 30_000, wages: 20_000, factoryRate: 50, sellingRate: 10, margin: 20 }, '₹82,500']],
};
