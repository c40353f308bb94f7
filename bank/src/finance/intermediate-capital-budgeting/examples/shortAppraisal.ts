export default {
  // The only payment out of the 5,00,000 is tax, of 1,20,000.
  cashFlowAfterTax: [[{ earnings: 500_000, depreciation: 100_000, tax: 30 }, '₹3,80,000']],
  // The book value comes back untaxed, with 70% of the gain of 40,000, or less 70% of the loss of 40,000.
  salvageAfterTax: [
    [{ book: 100_000, price: 140_000, tax: 30 }, '₹1,28,000'],
    [{ book: 100_000, price: 60_000, tax: 30 }, '₹72,000'],
  ],
  // Three years bring 2,40,000. The last 60,000 of that, or 0.6 of a year, is not needed.
  unevenPayback: [[{ cost: 180_000, first: 60_000, second: 80_000, third: 100_000, fourth: 120_000 }, '2.4 years']],
  // Each of 5,00,000 rupees gains 20 paise.
  npvFromIndex: [[{ outlay: 500_000, index: 1.2 }, '₹1,00,000']],
};
