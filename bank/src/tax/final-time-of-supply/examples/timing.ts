export default {
  // 90,000 on the pumps invoiced and 18,000 on the advance for services.
  taxForTheMonth: [
    [{ invoiced: 500_000, goodsAdvance: 120_000, serviceAdvance: 100_000, collected: 50_000 }, '₹1,08,000'],
  ],
  // 12% of the whole 3,00,000 is 36,000. Add 6 points on what moves to the new rate: nothing, 2,00,000 (twice), or all.
  taxAcrossRateChange: [
    [
      { oldRate: 12, newRate: 18, advance: 100_000, balance: 200_000, suppliedBefore: true, invoicedBefore: true },
      '₹36,000',
    ],
    [
      { oldRate: 12, newRate: 18, advance: 100_000, balance: 200_000, suppliedBefore: true, invoicedBefore: false },
      '₹48,000',
    ],
    [
      { oldRate: 12, newRate: 18, advance: 100_000, balance: 200_000, suppliedBefore: false, invoicedBefore: true },
      '₹48,000',
    ],
    [
      { oldRate: 12, newRate: 18, advance: 100_000, balance: 200_000, suppliedBefore: false, invoicedBefore: false },
      '₹54,000',
    ],
  ],
};
