export default {
  // Over 100 years: 20 breaches cost 10 crore, against 5 breaches and the fees at 3.5 crore. That is 6.5 lakh a year.
  gainFromSafeguard: [[{ loss: 5_000_000, cost: 100_000, before: 20, after: 5 }, '₹6,50,000']],
  // Contribution is 12 lakh and cash fixed costs are 8.4. The surplus of 3.6 is three-tenths of the contribution.
  fallBeforeCashBurn: [[{ sales: 2_000_000, variable: 40, fixedCosts: 940_000, amortisation: 100_000 }, '30.0%']],
  // Work budgeted at 20 lakh cost 25, a quarter more. The remaining 30 lakh of work will cost a quarter more too.
  costToFinishProject: [[{ budget: 5_000_000, done: 40, planned: 60, spent: 2_500_000 }, '₹37,50,000']],
};
