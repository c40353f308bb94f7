export default {
  // Of 210 members at 500 each, 180 paid this year, 10 paid last year and 20 have yet to pay.
  subscriptionIncome: [[{ received: 100_000, arrears: 6000, advance: 4000, due: 10_000, earlier: 5000 }, '₹1,05,000']],
  // On top of the 50,000 paid, stock ran down by 3,000 and debts rose by 2,000.
  suppliesConsumed: [
    [{ paid: 50_000, openingStock: 9000, closingStock: 6000, owedBefore: 5000, owedAfter: 7000 }, '₹55,000'],
  ],
  // The balance sheet totals 1,31,000, and liabilities take up 9,000 of it.
  openingCapitalFund: [
    [{ equipment: 100_000, cash: 20_000, due: 8000, advance: 4000, unpaid: 5000, prepaid: 3000 }, '₹1,22,000'],
  ],
  // 80,000 came in and 50,000 went out, so cash rose by 30,000.
  closingCashOfClub: [
    [{ opening: 10_000, received: 80_000, expenses: 30_000, equipment: 20_000, depreciation: 2000 }, '₹40,000'],
  ],
};
