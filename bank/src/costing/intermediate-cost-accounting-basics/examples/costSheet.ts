export default {
  // Each 2,000 units cost 10,000, so two steps down from 4,000 units leave 20,000 at no output.
  fixedPartOfMixedCost: [[{ low: 4000, high: 6000, lowCost: 40_000, highCost: 50_000 }, '₹20,000']],
  // 5,40,000 was spent in all, and 20,000 of it went into extra stock.
  costOfSalesFromProduction: [
    [{ production: 500_000, opening: 30_000, closing: 50_000, selling: 40_000 }, '₹5,20,000'],
  ],
  // Goods costing 4,80,000, marked up by a quarter, sell for 6,00,000.
  profitWithinSales: [[{ markUp: 25, sales: 600_000 }, '₹1,20,000']],
};
