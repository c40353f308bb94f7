export default {
  // Total cost is 2,20,000. The chairs lose 10,000 on price and 9,000 on selling costs.
  inventoryItemByItem: [
    [{ chairs: 100_000, chairsPrice: 90_000, tables: 120_000, tablesPrice: 170_000, rate: 10 }, '₹2,01,000'],
  ],
  // Profit before any charge for the suit is 10,50,000, and the suit cost 1,40,000.
  profitAfterLaterEvents: [[{ profit: 1_000_000, provided: 50_000, settled: 140_000, fire: 170_000 }, '₹9,10,000']],
  // 1,00,000 shares for eight months and 1,60,000 for four average 1,20,000, and they earn 12,00,000.
  basicEarningsPerShare: [
    [{ profit: 1_400_000, preference: 200_000, opening: 100_000, issued: 60_000, months: 4 }, '₹10'],
  ],
  // Profit before tax of 16,00,000 would become 20,00,000, leaving 15,00,000 for 1,50,000 shares.
  dilutedEarningsPerShare: [[{ profit: 1_200_000, shares: 100_000, added: 50_000, interest: 400_000, tax: 25 }, '₹10']],
  // Each mixer is expected to cost 30 + 80 = 110.
  warrantyProvision: [[{ sold: 5000, minorShare: 10, minor: 300, majorShare: 4, major: 2000 }, '₹5,50,000']],
};
