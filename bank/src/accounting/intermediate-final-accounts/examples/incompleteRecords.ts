export default {
  // Capital account: 2,00,000 + 1,14,000 − 24,000 closes at the depreciated 2,90,000.
  adjustedNetWorthProfit: [[{ opening: 200_000, closing: 300_000, monthly: 2000, depreciation: 10_000 }, '₹1,14,000']],
  // 1,09,500 of debts were cleared, and the balance still grew by 15,000.
  missingCreditSales: [
    [{ opening: 30_000, closing: 45_000, collected: 100_000, discount: 3500, bad: 6000 }, '₹1,24,500'],
  ],
  // 1,40,000 went out in cash and bills, and debts still grew by 5,000.
  missingTotalPurchases: [
    [{ opening: 25_000, closing: 30_000, paid: 100_000, bills: 10_000, cash: 30_000 }, '₹1,45,000'],
  ],
  // A quarter of sales is a third of cost, so 3,00,000 earns 1,00,000.
  salesFromMargin: [[{ opening: 30_000, closing: 60_000, purchases: 330_000, margin: 25 }, '₹4,00,000']],
};
