export default {
  // 1,00,000 on the called-up capital, less the 6,000 that the arrears do not earn.
  dividendOnPaidUpCapital: [
    [{ authorised: 1_500_000, called: 1_000_000, arrears: 60_000, advance: 20_000, rate: 10 }, '₹94,000'],
  ],
  // Materials costing 6,20,000 came in, and 50,000 of that went to raise the stock.
  materialsConsumed: [
    [{ opening: 100_000, purchases: 600_000, inwards: 20_000, outwards: 30_000, closing: 150_000 }, '₹5,70,000'],
  ],
  // The loss would leave 4,00,000 of the general reserve, beside the premium of 2,00,000.
  reservesAndSurplus: [[{ general: 500_000, premium: 200_000, provision: 60_000, loss: 100_000 }, '₹6,00,000']],
  // May, August, November and February are current, which leaves eight instalments of 1,00,000.
  longTermPartOfLoan: [[{ instalment: 100_000, count: 12, interest: 30_000 }, '₹8,00,000']],
};
