export default {
  // Each reissued share brought in 6 + 8 = 14 against capital of 10, and 600 shares gain 4 each.
  gainOnReissue: [[{ forfeited: 1000, reissued: 600, paid: 6, price: 8 }, '₹2,400']],
  // Two new shares save 70 each, and the 140 is spread over seven shares.
  valueOfRight: [[{ offered: 2, held: 5, price: 100, market: 170 }, '₹20']],
  // Each option is worth 60, or 20 a year, and there are 6,000.
  yearlyOptionExpense: [[{ options: 6000, price: 50, market: 110, vesting: 3, exercise: 2 }, '₹1,20,000']],
  // A quarter of each: 5,00,000 + 8,00,000 + 1,00,000.
  buyBackCeiling: [[{ capital: 2_000_000, general: 3_200_000, premium: 400_000, revaluation: 600_000 }, '₹14,00,000']],
  // New shares of 3,00,000 and a reserve of 7,00,000 restore the capital of 10,00,000.
  redemptionReserveTransfer: [[{ face: 1_000_000, rate: 10, fresh: 300_000 }, '₹7,00,000']],
  // The public leaves 36,000. Rao takes 40,000 − 24,000 − 4,000 = 12,000, and Mehta the rest.
  underwriterLiability: [
    [{ issue: 100_000, share: 60, marked: 30_000, otherMarked: 24_000, unmarked: 10_000 }, '24,000 shares'],
  ],
};
