export default {
  // With work-in-progress of 20,000 and then 30,000: debits of 1,80,000 less credits of 35,500.
  costOfManufacture: [[{ materials: 100_000, factory: 60_000, rise: 10_000, scrap: 5500 }, '₹1,44,500']],
  // A fifth of the 25,000 is profit, so 5,000 comes off a total of 85,000.
  stockWithApprovalGoods: [[{ counted: 60_000, billed: 25_000, markUp: 25 }, '₹80,000']],
  // Members owed 1,06,000 in all and paid 96,500 of it, with 4,200 more for next year.
  subscriptionsCollected: [[{ income: 100_000, opening: 6000, closing: 9500, advance: 4200 }, '₹1,00,700']],
};
