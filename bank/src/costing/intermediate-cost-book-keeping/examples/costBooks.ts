export default {
  // 2,80,000 was put in, and the unfinished balance grew by 10,000.
  transferToFinishedGoods: [
    [{ opening: 30_000, direct: 200_000, absorbed: 80_000, incurred: 90_000, closing: 40_000 }, '₹2,70,000'],
  ],
  // The account balances at 2,50,000: credits of 2,00,000 and 10,000, and 40,000 carried down.
  directMaterialIssued: [[{ opening: 50_000, purchases: 200_000, indirect: 10_000, closing: 40_000 }, '₹2,00,000']],
  // On actual overhead, operations earned 92,000 (or 1,08,000). The other two items net to a gain of 7,000.
  financialProfitFromCosting: [
    [{ profit: 100_000, overAbsorbed: -8000, dividend: 12_000, donation: 5000 }, '₹99,000'],
    [{ profit: 100_000, overAbsorbed: 8000, dividend: 12_000, donation: 5000 }, '₹1,15,000'],
  ],
  // Let financial stocks both be 50,000. In the cost books stock rises from 54,000 to 59,000, holding back 5,000 of cost.
  profitAfterStockValues: [[{ profit: 100_000, openingGap: 4000, closingGap: 9000 }, '₹1,05,000']],
};
