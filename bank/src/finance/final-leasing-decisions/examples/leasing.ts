export default {
  // Costed apart at 9% (3.890): buying is 10,00,000 less shields of 1,94,500, or 8,05,500, and leasing is 7,00,200.
  gainFromLeasing: [[{ cost: 1_000_000, years: 5, rental: 240_000, loanRate: 12, tax: 25 }, '₹1,05,300 gain']],
  // Shields worth 2,27,460 leave 7,72,540 to recover, and each rupee of rental is worth 0.7 × 3.791 = 2.6537.
  lessorsLowestRental: [[{ cost: 1_000_000, years: 5, rate: 10, tax: 30 }, '₹2,91,118']],
};
