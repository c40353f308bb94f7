export default {
  // Ordered at 2,400, stock falls by 300 in each of five weeks: 2,100, 1,800, 1,500, 1,200, 900.
  minimumStockLevel: [[{ normal: 300, most: 400, quickest: 4, slowest: 6 }, '900 units']],
  // 2,40,000 is used, or 20,000 a month, so the average 40,000 lasts two months.
  materialTurnoverRatio: [[{ opening: 30_000, closing: 50_000, purchases: 260_000 }, '6 times']],
  // Receipts total 16,000. The 200 kg left are worth 5,000 under FIFO and 4,000 under LIFO.
  valueOfIssue: [
    [{ method: 'FIFO', early: 300, earlyPrice: 20, late: 400, latePrice: 25, issued: 500 }, '₹11,000'],
    [{ method: 'LIFO', early: 300, earlyPrice: 20, late: 400, latePrice: 25, issued: 500 }, '₹12,000'],
  ],
  // 50 left out of an average 1,000: one in twenty.
  labourTurnoverRate: [[{ opening: 960, closing: 1040, resigned: 40, discharged: 10, replaced: 35 }, '5%']],
};
