export default {
  // 30% of the whole credit is 1,08,000, which is 21,600 a year for five years.
  monthlyCapitalGoodsReversal: [[{ credit: 360_000, taxable: 70, exempt: 20, reverse: 10 }, '₹1,800']],
  // Five quarters write the cost down to 7,50,000. Take 18% of that or of the sale price, whichever is more.
  taxOnSaleOfMachine: [
    [{ cost: 1_000_000, sale: 500_000, months: 14 }, '₹1,35,000'],
    [{ cost: 1_000_000, sale: 800_000, months: 14 }, '₹1,44,000'],
  ],
  // Of 2,30,000 in all, Surat takes three quarters of 2,00,000.
  distributorShare: [[{ own: 30_000, shared: 200_000, pune: 10, surat: 30, agra: 20 }, '₹80,000']],
};
