export default {
  // 5,12,000 is paid in all, of which 20,000 is an expense.
  costOfPlant: [[{ list: 500_000, discount: 10, site: 42_000, training: 20_000 }, '₹4,92,000']],
  // A creditor carried at 8,30,000 is settled for 8,47,500.
  exchangeLossOnSettlement: [[{ dollars: 10_000, bought: 82, closing: 83, paid: 84.75 }, '₹17,500']],
  // The cover costs 25 paise a dollar each month, or 2,500, for two months.
  forwardPremiumForYear: [[{ dollars: 10_000, spot: 82, forward: 83.5, term: 6, elapsed: 2 }, '₹5,000']],
  // As deferred income, a charge of 1,80,000 would be offset by 40,000 of grant each year.
  depreciationAfterGrant: [[{ cost: 1_000_000, grant: 200_000, scrap: 100_000, life: 5 }, '₹1,40,000']],
  // The 14,00,000 spent costs 1,40,000, and the idle 6,00,000 costs a net 5%.
  interestCapitalised: [[{ loan: 2_000_000, spent: 1_400_000, rate: 10, income: 30_000 }, '₹1,70,000']],
  // Depreciation saves tax of 90,000 now, where the book charge would have saved 30,000.
  deferredTaxLiability: [[{ inBooks: 100_000, forTax: 300_000, fine: 20_000, tax: 30 }, '₹60,000']],
};
