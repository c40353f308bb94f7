export default {
  // The number of losses is binomial with a deviation of 3, and each costs a member 6,000.
  pooledRisk: [[{ loss: 600_000, chance: 10, members: 100 }, '₹18,000']],
  // Over 100 years, spills cost 600 lakh, against 120 lakh plus 100 lakh for the system.
  netBenefitOfControl: [[{ chance: 10, loss: 60, newChance: 4, newLoss: 30, cost: 100_000 }, '₹3,80,000']],
  // The other ratios give 2.34 − 0.165 = 2.175, so this one must give 0.825, which is 3.3 × 25%.
  earningsForSafeScore: [[{ assets: 1000, earnings: 50, score: 2.34 }, '₹250.0 lakh']],
};
