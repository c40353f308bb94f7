export default {
  // From the tables for 10 periods at 5% (7.722 and 0.614): coupons 463.32 and redemption 644.70.
  halfYearlyBondValue: [[{ coupon: 12, rate: 10, years: 5, premium: 5 }, '₹1,108.02']],
  // Python's statistics.fmean of years 1 to 3, weighted by 89.3, 79.7 and 783.2, is 2.7287.
  macaulayDuration: [[{ coupon: 10, rate: 12, years: 3 }, '2.73 years']],
  // In percentages: duration moves the price by 10% and convexity adds 1.2%, so it falls 8.8% or rises 11.2%.
  bondPriceChange: [
    [{ price: 900, duration: 5.5, convexity: 60, rate: 10, rise: 2 }, '₹79.20'],
    [{ price: 900, duration: 5.5, convexity: 60, rate: 10, rise: -2 }, '₹100.80'],
  ],
};
