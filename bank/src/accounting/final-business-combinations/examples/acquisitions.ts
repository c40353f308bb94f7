export default {
  // From the entry's credits: share capital 5 lakh, premium 15 lakh and a liability of 6 lakh.
  considerationTransferred: [
    [{ shares: 50_000, price: 40, maximum: 1_000_000, earnOut: 600_000, fees: 200_000 }, '₹26,00,000'],
  ],
  goodwillOnAcquisition: [
    // The parent pays 100 lakh for net assets of 64 lakh.
    [
      { holding: 80, paid: 10_000_000, book: 7_000_000, fair: 8_000_000, outside: 2_400_000, atFairValue: false },
      '₹36,00,000',
    ],
    // To the parent's 36 lakh, add the outside holders' 24 lakh less 16 lakh.
    [
      { holding: 80, paid: 10_000_000, book: 7_000_000, fair: 8_000_000, outside: 2_400_000, atFairValue: true },
      '₹44,00,000',
    ],
  ],
  // The 80% now held is worth 100 lakh, and its share of the net assets is 57.6 lakh.
  goodwillInStages: [
    [
      { earlier: 30, bought: 50, carried: 3_000_000, worth: 3_600_000, paid: 6_400_000, assets: 7_200_000 },
      '₹42,40,000',
    ],
  ],
  // The part sold gains 88 − 54 = 34 lakh, and the part kept gains 56 − 36 = 20 lakh.
  gainOnLosingControl: [
    [
      { sold: 60, proceeds: 8_800_000, kept: 5_600_000, assets: 8_000_000, goodwill: 1_000_000, cost: 6_000_000 },
      '₹54,00,000',
    ],
  ],
};
