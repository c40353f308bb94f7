export default {
  // The associate's net assets grew by 14 lakh, of which 4.2 lakh is the investor's.
  associateCarryingAmount: [
    [{ stake: 30, cost: 3_000_000, profit: 2_000_000, dividend: 600_000, market: 4_100_000 }, '₹34,20,000'],
  ],
  // The parent's separate statements show 50 + 12 lakh, and consolidation adds the subsidiary's 30 lakh.
  plantOfMixedGroup: [
    [
      { own: 5_000_000, holding: 70, subsidiary: 3_000_000, share: 40, operation: 3_000_000, venture: 2_000_000 },
      '₹92,00,000',
    ],
  ],
};
