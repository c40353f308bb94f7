export default {
  // Trading profit of 9 lakh is 3 lakh above a normal 6 lakh, and 10% means ten years' purchase.
  goodwillFromAdjustedProfit: [
    [{ profit: 980_000, income: 80_000, assets: 7_000_000, investments: 1_000_000, rate: 10 }, '₹30,00,000'],
  ],
  // Proof: 60,000 shares at 25 and 40,000 at 21 make 23,40,000, and the values differ by the unpaid 4.
  partlyPaidShareValue: [[{ assets: 2_340_000, full: 60_000, partly: 40_000, paid: 6 }, '₹21']],
  valueOfHolding: [
    // Equity earnings of 6 lakh at eight times are 48 lakh, for one lakh shares.
    [{ profit: 800_000, preference: 200_000, shares: 100_000, payout: 75, rate: 12.5, stake: 80 }, '₹48'],
    // Dividends of 4.5 lakh at eight times are 36 lakh.
    [{ profit: 800_000, preference: 200_000, shares: 100_000, payout: 75, rate: 12.5, stake: 2 }, '₹36'],
  ],
};
