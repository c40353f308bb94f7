export default {
  // The fund gets 5 ÷ 25, or a fifth. The other four-fifths are 10,00,000, so a fifth is 2,50,000.
  sharesForInvestor: [[{ invested: 5, after: 25, founders: 900_000, pool: 100_000 }, '2,50,000 shares']],
  // It needs 50 of 400 crore, or 12.5% at exit, and so a sixth today. 5 crore for a sixth leaves 25 for the rest.
  valueFromExit: [[{ profit: 20, multiple: 20, times: 10, invested: 5, dilution: 25 }, '₹25.00 crore']],
  // By differences: the team adds half of 3 crore, and the market takes off a fifth of 2.5 crore. 10 + 1.5 − 0.5.
  valueAgainstPeers: [
    [{ average: 10, teamWeight: 30, team: 150, marketWeight: 25, market: 80, spent: 2 }, '₹11.00 crore'],
  ],
  sharesOnConversion: [
    // A new investor would get 15,000 shares. The cap is half the round's value, which doubles that.
    [{ lent: 6_000_000, price: 400, discount: 20, value: 40, cap: 20 }, '30,000 shares'],
    // At 25% off, 60 lakh buys 80 lakh of shares at 400. The cap would take off just 5%.
    [{ lent: 6_000_000, price: 400, discount: 25, value: 40, cap: 38 }, '20,000 shares'],
  ],
  proceedsOnSale: [
    // The others get three-quarters of the 40 left after the preference, which is 30 of the 60.
    [{ invested: 10, multiple: 2, price: 60, stake: 25, participating: true }, '₹30.00 crore'],
    // Converting pays more than 20 once the price is above 80, so it keeps the preference at 60 and converts at 120.
    [{ invested: 10, multiple: 2, price: 60, stake: 25, participating: false }, '₹20.00 crore'],
    [{ invested: 10, multiple: 2, price: 120, stake: 25, participating: false }, '₹30.00 crore'],
  ],
};
