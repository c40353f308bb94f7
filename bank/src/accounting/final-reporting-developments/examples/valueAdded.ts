export default {
  // By applications, in lakh: wages 16, depreciation 4.5, interest 2 and profit 30.5.
  grossValueAdded: [
    [
      {
        sales: 10_000_000,
        materials: 4_000_000,
        services: 700_000,
        wages: 1_600_000,
        depreciation: 450_000,
        interest: 200_000,
      },
      '₹53,00,000',
    ],
  ],
  // Each of two lakh shares has a book value of 20 and trades 30 above it.
  wealthAboveCapital: [[{ shares: 200_000, price: 50, reserves: 2_000_000, debt: 1_500_000 }, '₹60,00,000']],
};
