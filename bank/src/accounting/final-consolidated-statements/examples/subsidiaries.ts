export default {
  // A fifth of closing net assets of 64 lakh is 12.8 lakh, and its goodwill is 3 lakh.
  closingNonControllingInterest: [
    [{ holding: 80, assets: 5_000_000, opening: 1_300_000, profit: 2_000_000, dividend: 600_000 }, '₹15,80,000'],
  ],
  // Reserves with the undepreciated uplift went from 20 lakh to 36 lakh. Three quarters of the rise is 12 lakh.
  groupRetainedEarnings: [
    [
      { holding: 75, parent: 3_000_000, atPurchase: 1_000_000, now: 3_000_000, uplift: 1_000_000, life: 5 },
      '₹42,00,000',
    ],
  ],
  // At cost to the group: 6 lakh, 2 lakh bought outside and 4 lakh for the goods transferred.
  groupInventory: [[{ holding: 60, parent: 600_000, subsidiary: 700_000, goods: 500_000, markUp: 25 }, '₹12,00,000']],
  // 30% of the reported profit is 6 lakh, less 30% of the one lakh that is unrealised.
  outsideShareOfProfit: [[{ holding: 70, profit: 2_000_000, upstream: 100_000, downstream: 240_000 }, '₹5,70,000']],
};
