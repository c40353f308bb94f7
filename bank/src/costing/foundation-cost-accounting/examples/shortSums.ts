export default {
  // 1,01,500 of materials came in and stayed, and 5,000 of it went to raise the stock.
  materialsConsumed: [
    [{ opening: 10_000, purchases: 100_000, freight: 5000, returns: 3500, closing: 15_000 }, '₹96,500'],
  ],
  // Each rupee of wages carries 1.50 of conversion cost, which makes 30,000.
  worksCostFromRate: [[{ materials: 50_000, wages: 20_000, rate: 50 }, '₹80,000']],
  // A cost of 1,20,000 and a quarter more make 1,50,000.
  profitInPrice: [[{ markUp: 25, sales: 150_000 }, '₹30,000']],
};
