export default {
  // 50,000 of the rent is interest, so 1,10,000 repays the debt.
  leaseLiabilityLeft: [[{ liability: 500_000, rate: 10, rent: 160_000 }, '₹3,90,000']],
  // The lessor puts in 3,20,000, and gets back 80,000 more in rent and an asset worth 20,000.
  unearnedFinanceIncome: [[{ rent: 100_000, years: 4, residual: 20_000, value: 320_000 }, '₹1,00,000']],
  // The step of 25,000 applies for three years in five, and so adds 15,000 to each year.
  straightLineRent: [[{ early: 50_000, late: 75_000 }, '₹65,000']],
};
