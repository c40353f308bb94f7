export default {
  // 1% a month is 600, and the bank waits three months.
  discountingCharge: [[{ amount: 60_000, rate: 12, held: 2, left: 3 }, '₹1,800']],
  // Y's account: debits of 40,000, 400 and four months at 304, against cash of 10,000.
  renewedBill: [[{ amount: 40_000, noting: 400, cash: 10_000, rate: 12, months: 4 }, '₹31,616']],
  // 1% a month is 400, and the holder is paid three months early.
  rebateOnRetirement: [[{ amount: 40_000, rate: 12, run: 2, left: 3 }, '₹1,200']],
};
