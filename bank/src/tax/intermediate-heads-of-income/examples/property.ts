export default {
  // The rent leaves 2,13,000 after tax, and the 12,000 by which it falls short of standard rent is added.
  netAnnualValue: [[{ standard: 240_000, municipal: 200_000, fair: 276_000, rent: 228_000, tax: 15_000 }, '₹2,25,000']],
  // Deductions of 20,000, 1,20,000 and 80,000 come to 2,20,000 out of 4,20,000.
  letHouseIncome: [[{ value: 420_000, tax: 20_000, interest: 80_000, repairs: 18_000 }, '₹2,00,000']],
};
