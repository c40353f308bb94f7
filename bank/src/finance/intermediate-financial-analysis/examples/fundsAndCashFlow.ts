export default {
  // Direct method on sales of 20,00,000 and cash costs of 14,20,000: 19,50,000 collected, 13,90,000 paid, 1,20,000 tax.
  cashFromOperations: [
    [
      {
        profit: 500_000,
        depreciation: 100_000,
        gain: 20_000,
        debtorsRise: 50_000,
        creditorsRise: 30_000,
        taxPaid: 120_000,
      },
      '₹4,40,000',
    ],
  ],
  // Built forwards from sales of 10,00,000 and operating costs, before depreciation, of 6,50,000.
  fundsFromOperations: [
    [
      { opening: 120_000, closing: 300_000, reserve: 50_000, dividend: 60_000, depreciation: 80_000, gain: 20_000 },
      '₹3,50,000',
    ],
  ],
};
