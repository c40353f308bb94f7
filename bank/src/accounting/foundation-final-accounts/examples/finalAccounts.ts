export default {
  // Trading account: credits of 6,00,000 + 70,000 against debits of 50,000 + 3,90,000 + 8,000.
  tradingProfit: [
    [
      {
        purchases: 400_000,
        sales: 600_000,
        opening: 50_000,
        closing: 70_000,
        returns: 10_000,
        inwards: 8000,
        outwards: 6000,
      },
      '₹2,22,000',
    ],
  ],
  // Trading account: a fifth of sales is profit, so the debits come to 6,20,000 against sales of 5,00,000.
  stockFromMarkUp: [[{ sales: 500_000, markUp: 25, opening: 60_000, wages: 20_000, purchases: 440_000 }, '₹1,20,000']],
  // 1,20,000 before adjustments, plus new assets of 7,500, less a new liability of 10,000.
  adjustedNetProfit: [
    [
      { gross: 200_000, paid: 80_000, outstanding: 10_000, prepaid: 4500, accrued: 3000, drawings: 24_000 },
      '₹1,17,500',
    ],
  ],
  // Paying 20,000 leaves a net profit of 2,00,000, of which it is a tenth.
  managerCommission: [[{ rate: 10, expenses: 92_000, rent: 12_000, drawings: 30_000, gross: 300_000 }, '₹20,000']],
  // Goods costing 1,08,000 came in, and 15,000 of them went to build up stock.
  costOfGoodsSold: [
    [{ opening: 20_000, purchases: 100_000, inwards: 8000, outwards: 5500, closing: 35_000 }, '₹93,000'],
  ],
  // The owner took out 29,000 of the 60,000 earned, and left in 31,000.
  closingCapital: [[{ opening: 200_000, profit: 60_000, drawings: 20_000, tax: 9000 }, '₹2,31,000']],
  // 56,000 was paid for this year, and 7,500 more is owed for it.
  expenseForYear: [[{ paid: 60_000, before: 4000, after: 7500 }, '₹63,500']],
};
