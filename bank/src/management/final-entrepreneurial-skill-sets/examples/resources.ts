export default {
  // She has 480 of 600 shares. The angel gets 150 (20% of 750) and the fund 250 (25% of 1,000), so she has 480 of 1,000.
  stakeAfterTwoRounds: [[{ held: 80, seed: 20, later: 25 }, '48%']],
  // At 3,000 orders the agency costs 2,10,000, and the unit costs 30,000 + 1,80,000, which is the same.
  volumeToBringInHouse: [[{ rent: 60_000, salaries: 120_000, fee: 70, own: 10, office: 50_000 }, '3,000 orders']],
};
