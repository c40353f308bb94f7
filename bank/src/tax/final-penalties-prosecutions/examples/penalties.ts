export default {
  // At 30% the penalties are 15% and 60% of the income: 1,50,000 and 2,40,000.
  reportingPenalty: [[{ claim: 1_000_000, hidden: 400_000, rate: 30 }, '₹3,90,000']],
  // He took 4,65,000 in all, of which 1,65,000 was within the limits.
  cashReceiptPenalties: [[{ bigLoan: 50_000, smallLoan: 15_000, bigSale: 250_000, smallSale: 150_000 }, '₹3,00,000']],
};
