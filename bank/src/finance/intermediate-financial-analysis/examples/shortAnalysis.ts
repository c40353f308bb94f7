export default {
  // Four parts of 2,00,000 became five, which is a quarter more.
  comparativeChange: [[{ before: 800_000, after: 1_000_000 }, '25%']],
  // Five parts of assets against two of liabilities leave three parts, of 60,000 each.
  currentAssetsFromRatio: [[{ ratio: 2.5, workingCapital: 180_000 }, '₹3,00,000']],
  // Forwards: EBIT of 5,00,000, less interest of 1,00,000 and tax of 1,20,000, leaves 2,80,000.
  interestCoverage: [[{ profit: 280_000, interest: 100_000, tax: 30 }, '5 times']],
  // Goods costing 75,000 are sold each month, so 1,00,000 of stock lasts a ninth of a year.
  inventoryTurnover: [[{ sales: 1_200_000, margin: 25, opening: 80_000, closing: 120_000 }, '9 times']],
  // By totals: equity worth 48,00,000 earns 4,00,000.
  priceEarningsRatio: [[{ profit: 500_000, preference: 100_000, shares: 50_000, price: 96 }, '12 times']],
  // With no purchases the balance would have fallen to 3,80,000, which is 3,20,000 short.
  plantPurchased: [
    [{ opening: 500_000, closing: 700_000, depreciation: 80_000, sold: 40_000, gain: 10_000 }, '₹3,20,000'],
  ],
};
