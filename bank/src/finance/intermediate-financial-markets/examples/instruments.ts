export default {
  // Four rights and 100 in cash buy a share that will be worth 140, so the four are worth 40.
  valueOfRight: [[{ held: 4, offer: 100, price: 150 }, '₹10']],
  // For each unit: investments of 20 and cash of 1.50, less 0.50 owed.
  netAssetValue: [[{ cost: 300, market: 400, cash: 30, liabilities: 10, units: 20 }, '₹21']],
  // 2 in 91 days is 8.022 in a year, on an outlay of 98.
  treasuryBillYield: [[{ days: 91, price: 98 }, '8.19%']],
};
