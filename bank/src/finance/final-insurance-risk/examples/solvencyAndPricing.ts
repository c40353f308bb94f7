export default {
  // Admissible assets of 2,900 meet the liabilities and the margin with 400 to spare, which is 0.8 of the margin.
  solvencyRatio: [[{ assets: 3020, excluded: 120, liabilities: 2000, required: 500 }, '1.80']],
  // The sides 300 and 400 of a right triangle give 500, and 50 goes on top.
  diversifiedCapital: [[{ insurance: 300, market: 400, operational: 50 }, '₹550 crore']],
  // The underwriting result is 1,000 − 650 − 100 − 300, a loss of 5% of premium.
  combinedRatio: [[{ premium: 1000, paid: 650, opening: 150, closing: 250, expenses: 300, investment: 120 }, '105.0%']],
  // Check: 3,200 less 640 of expenses and 160 of profit leaves the 2,400 that claims cost.
  grossPremium: [[{ claims: 40, average: 60_000, insured: 200_000, expenses: 20, profit: 5 }, '₹3,200']],
};
