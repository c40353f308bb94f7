export default {
  // At cost: sales of 2,25,000 and stock of 20,000, less goods of 2,00,000 and expenses of 15,000.
  branchProfit: [[{ markUp: 25, sent: 250_000, left: 25_000, expenses: 15_000 }, '₹30,000']],
  // Both accounts stood at 90,000 before head office sent the goods and the branch sent the cash.
  headOfficeBalance: [[{ balance: 100_000, goods: 10_000, cash: 7000 }, '₹83,000']],
  // Cloth shown at 60,000 cost the business 48,000.
  unrealisedProfit: [[{ markUp: 25, stock: 100_000, share: 60 }, '₹12,000']],
};
