export default {
  // Memorandum account: debits of 80,000 + 2,80,000 + profit of 60,000, less sales, leave 1,20,000 before salvage.
  stockDestroyed: [[{ sales: 300_000, opening: 80_000, purchases: 280_000, margin: 20, salvage: 10_000 }, '₹1,10,000']],
  // The owner is uninsured for a quarter, and so bears 70,000 of the 2,80,000 lost.
  claimUnderAverage: [[{ stock: 400_000, policy: 300_000, salvage: 120_000 }, '₹2,10,000']],
  // Gross profit should have been 1,10,000, and was 40,000.
  profitOnShortSales: [[{ standard: 500_000, actual: 200_000, trend: 10, margin: 20 }, '₹70,000']],
};
