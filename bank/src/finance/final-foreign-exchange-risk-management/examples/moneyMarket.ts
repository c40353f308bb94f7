export default {
  // The home-made forward rates are 85 × 1.11 ÷ 1.02 = 92.50 to buy, and 84 × 1.08 ÷ 1.05 = 86.40 to sell.
  hedgeWithoutForward: [
    [
      { dollars: 100_000, spot: 85, dollarDeposit: 2, dollarLoan: 4, rupeeDeposit: 8, rupeeLoan: 11, paying: true },
      '₹92,50,000',
    ],
    [
      { dollars: 100_000, spot: 84, dollarDeposit: 3, dollarLoan: 5, rupeeDeposit: 8, rupeeLoan: 11, paying: false },
      '₹86,40,000',
    ],
  ],
};
