export default {
  // From two balance sheets. Before: stock 3.6 + receivables 12 − payables 1.8 = 13.8 lakh. After: 5.4 + 18 − 2.7 = 20.7.
  cashToFundGrowth: [[{ sales: 600_000, rise: 300_000, cost: 60, stock: 30, debtors: 60, creditors: 15 }, '₹6,90,000']],
  // From the top down: 1,00,000 doctors at 6,000 a year is 60 crore. 40% is 24 crore, and 5% of that is 1.2 crore.
  revenueWithinReach: [[{ clinics: 50_000, served: 40, won: 5, seats: 2, fee: 500 }, '₹1,20,00,000']],
  // The runs that end in years 8, 9 and 10 total 100, 150 and 200.
  largestTaxHoliday: [[{ sixth: 20, seventh: 50, eighth: 30, ninth: 70, tenth: 100, eleventh: 120 }, '₹200 lakh']],
};
