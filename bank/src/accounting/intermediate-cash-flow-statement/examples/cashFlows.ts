export default {
  // Trading earned 3,80,000 without the gain, or 4,40,000 before depreciation, of which 35,000 is uncollected.
  cashGeneratedFromOperations: [[{ profit: 400_000, depreciation: 60_000, gain: 20_000, rise: 35_000 }, '₹4,05,000']],
  // Of the sales of 6,00,000, 40,000 went to raise receivables and 18,000 was lost.
  cashFromCustomers: [[{ sales: 600_000, opening: 80_000, closing: 120_000, badDebts: 18_000 }, '₹5,42,000']],
  // The unpaid balance grew by 20,000, so payments fell that much short of the charge.
  incomeTaxPaid: [[{ opening: 60_000, closing: 80_000, charge: 150_000 }, '₹1,30,000']],
  // With no purchases the plant would have fallen to 3,75,000, but it stands at 7,00,000.
  plantPurchased: [
    [{ opening: 500_000, closing: 700_000, depreciation: 75_000, book: 50_000, proceeds: 66_000 }, '₹3,25,000'],
  ],
  // Cash rose by 3,75,000 in all, after a net investing outflow of 1,10,000.
  netFinancingFlow: [
    [
      { issue: 800_000, repaid: 200_000, interest: 35_000, dividend: 80_000, received: 20_000, machinery: 130_000 },
      '₹4,85,000',
    ],
  ],
};
