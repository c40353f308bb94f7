export default {
  // 146 days is two fifths of a year, which leaves the successor 9% of the block.
  successorDepreciation: [[{ block: 4_000_000, recorded: 5_000_000, daysBefore: 146 }, '₹3,60,000']],
  // The company keeps three quarters of its net worth, so 4,50,000 of her cost stays behind.
  demergerShareCost: [[{ cost: 600_000, worth: 200, book: 50, market: 80, assets: 400 }, '₹1,50,000']],
  // The books show net assets of 40 lakh and so a profit of 60. Add the revaluation of 10 and the plant's gap of 5.
  slumpSaleGain: [
    [
      {
        price: 10_000_000,
        land: 3_000_000,
        revaluation: 1_000_000,
        plant: 2_500_000,
        taxValue: 2_000_000,
        liabilities: 1_500_000,
      },
      '₹75,00,000',
    ],
  ],
};
