export default {
  // Each rupee of cost earns 40 paise of profit, and 20 lakh has been spent.
  contractProfitTaxed: [[{ totalCost: 5_000_000, totalProfit: 2_000_000, stage: 40 }, '₹8,00,000']],
  // Cost is 11 lakh in all, and the one write-down is the listed shares' net fall of 1,10,000.
  securitiesStockValue: [
    [
      {
        first: 400_000,
        fall: 160_000,
        second: 200_000,
        rise: 50_000,
        debt: 300_000,
        debtRise: 25_000,
        unlisted: 200_000,
        unlistedFall: 90_000,
      },
      '₹9,90,000',
    ],
  ],
};
