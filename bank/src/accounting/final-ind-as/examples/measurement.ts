export default {
  // The new difference of 7 lakh costs 1,75,000, and the cut of five points on the old 10 lakh releases 50,000.
  deferredTaxCharge: [[{ opening: 1_000_000, closing: 1_700_000, oldRate: 30, newRate: 25 }, '₹1,25,000']],
  // A year at the new estimate is 5,10,000, and year 1 was overcharged by 30,000.
  secondYearOptionExpense: [
    [{ granted: 30_000, years: 3, value: 60, later: 72, firstEstimate: 90, secondEstimate: 85 }, '₹4,80,000'],
  ],
  // Surat nets 398 against Pune's 390. Adding back its commission of 12 gives 410.
  fairValueBetweenMarkets: [
    [
      {
        pune: { name: 'Pune', price: 460, transport: 30, commission: 40 },
        surat: { name: 'Surat', price: 430, transport: 20, commission: 12 },
      },
      '₹410',
    ],
  ],
  // At list prices the year delivers 9,00,000 + 2,00,000, and the bundle's discount is 20%.
  bundleRevenue: [[{ machine: 900_000, servicing: 600_000, price: 1_200_000, years: 3 }, '₹8,80,000']],
};
