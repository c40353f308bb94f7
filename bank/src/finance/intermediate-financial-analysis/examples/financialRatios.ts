export default {
  // Built from a balance sheet: inventory 1,80,000, prepaid 20,000, quick assets 3,00,000, current liabilities 2,00,000.
  inventoryFromLiquidityRatios: [[{ current: 2.5, quick: 1.5, workingCapital: 300_000, prepaid: 20_000 }, '₹1,80,000']],
  // Credit sales are 10,000 a day, so customers owed 40 days' sales at the start and 50 at the end.
  collectionPeriod: [
    [{ sales: 4_000_000, cashSales: 400_000, opening: 350_000, closing: 450_000, bills: 50_000 }, '45 days'],
  ],
  // In full: interest 1,20,000, tax 2,20,000 and preference dividend 60,000 leave 6,00,000, a fifth of 30,00,000.
  returnOnEquity: [
    [{ ebit: 1_000_000, equity: 2_000_000, reserves: 1_000_000, preference: 600_000, debt: 1_000_000, tax: 25 }, '20%'],
  ],
  // Term by term: 0.24, 0.28, 0.33, 1.20 and 1.20.
  altmanScore: [
    [
      {
        assets: 500,
        currentAssets: 200,
        currentLiabilities: 100,
        debt: 150,
        retained: 100,
        ebit: 50,
        interest: 15,
        marketValue: 500,
        sales: 600,
      },
      '3.25',
    ],
  ],
};
