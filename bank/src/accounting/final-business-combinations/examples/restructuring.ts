export default {
  // Each lakh of the 60 lakh of net assets buys 4,000 shares at 25.
  sharesForAbsorption: [
    [{ book: 6_000_000, agreed: 7_200_000, liabilities: 1_200_000, capital: 2_000_000, value: 25 }, '2,40,000 shares'],
  ],
  // Capital falls from 20 lakh to 8 lakh. Credits total 14 lakh and debits 7.5 lakh.
  reconstructionSurplus: [
    [
      { shares: 200_000, reducedTo: 4, waived: 200_000, arrears: 80_000, losses: 600_000, writeDown: 150_000 },
      '₹6,50,000',
    ],
  ],
};
