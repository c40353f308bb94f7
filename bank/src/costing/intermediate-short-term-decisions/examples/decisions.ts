export default {
  // The order brings in 1,20,000, and the extra payments are 1,00,000 + 5,000.
  gainFromSpecialOrder: [[{ size: 2000, offer: 60, variableCost: 50, fixedEach: 15, tooling: 5000 }, '₹15,000 rise']],
  // Contribution a unit falls from 40 to 30, so four units must be sold for every three.
  volumeAfterPriceCut: [[{ price: 100, variableCost: 60, cut: 10, sold: 9000 }, '12,000 units']],
  // The full cost is 90, of which 18 goes on even if the part is bought.
  highestPriceToBuy: [[{ prime: 50, variable: 10, fixedEach: 30, avoidable: 40 }, '₹72']],
  // By the hour: 1,800 hours at 15 and the other 1,000 at 10.
  contributionFromScarceHours: [
    [{ eachX: 50, hoursX: 5, eachY: 30, hoursY: 2, demand: 900, available: 2800 }, '₹37,000'],
  ],
  // At 9,000 units the plant loses 3,00,000 − 1,80,000, the same 1,20,000 that it loses when shut.
  shutDownVolume: [[{ margin: 20, fixedCost: 300_000, continuing: 100_000, closing: 20_000 }, '9,000 units']],
};
