export default {
  // In lakh: 40 + 3, and 10 due in ten years is worth 3.86.
  plantWithRestoration: [
    [
      { price: 4_000_000, installing: 300_000, ceremony: 150_000, restoring: 1_000_000, years: 10, rate: 10 },
      '₹46,86,000',
    ],
  ],
  // The rate is 0.3 × 10 + 0.7 × 12 = 11.4%. Each outlay apart: 2,28,000 for the year and 68,400 for a quarter.
  generalBorrowingCost: [
    [
      { cheap: 3_000_000, dear: 7_000_000, low: 10, high: 12, early: 2_000_000, late: 2_400_000, months: 3 },
      '₹2,96,400',
    ],
  ],
  // From the entry's credits: a liability of 7,58,200 (tables give 3.791) and net cash paid of 30,000.
  rightOfUseAsset: [[{ rent: 200_000, years: 5, rate: 10, commission: 60_000, incentive: 30_000 }, '₹7,88,200']],
  impairmentLoss: [
    // Selling loses 22 lakh and keeping loses 17 lakh. The owner takes the smaller loss.
    [{ carrying: 6_000_000, fair: 4_000_000, selling: 200_000, inUse: 4_300_000, flows: 5_500_000 }, '₹17,00,000'],
    // Selling loses 12 lakh and keeping loses 16 lakh.
    [{ carrying: 5_000_000, fair: 4_000_000, selling: 200_000, inUse: 3_400_000, flows: 4_600_000 }, '₹12,00,000'],
  ],
  // With goodwill gone, assets of 50 lakh must stand at 40 lakh, so each loses a fifth.
  unitImpairmentShare: [
    [{ goodwill: 800_000, plant: 3_000_000, building: 2_000_000, recoverable: 4_000_000 }, '₹6,00,000'],
  ],
};
