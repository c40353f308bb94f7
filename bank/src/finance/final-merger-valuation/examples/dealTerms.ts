export default {
  // The buyer gets 800 + 300 − 60 = 1,040 crore for 4 crore shares.
  highestPricePerShare: [[{ shares: 4, price: 200, savings: 30, rate: 10, cost: 60 }, '₹260']],
  // The merged firm is worth 2,160, or 108 a share, so 16 crore shares gain 8 each.
  gainFromShareOffer: [[{ shares: 16, price: 100, issued: 4, target: 320, synergy: 240 }, '₹128.0 crore']],
  // Merged earnings of 550 support 27.5 lakh shares at 20, so 7.5 lakh can be issued for 10 lakh.
  highestExchangeRatio: [
    [{ earnings: 400, shares: 20, targetEarnings: 120, targetShares: 10, synergy: 30 }, '0.75 shares'],
  ],
  // Earnings of 200 lakh at 20 times are worth 4,000 lakh, over 15 lakh shares.
  priceAfterMerger: [[{ shares: 10, eps: 10, price: 200, targetShares: 10, targetEps: 10, targetPrice: 100 }, '₹267']],
  // The target yields 10% and the loan costs 6% net: 40 lakh more, or 2 a share on top of 15.
  earningsAfterCashDeal: [
    [{ earnings: 300, shares: 20, targetEarnings: 100, targetShares: 5, price: 1000, rate: 8, tax: 25 }, '₹17.00'],
  ],
};
