export default {
  // A yearly table: 3,03,620, 2,70,980, 2,42,080, 2,16,240 and 3,06,180, less 12,00,000.
  projectValueAfterTax: [
    [
      { cost: 1_100_000, scrap: 100_000, life: 5, earnings: 400_000, tax: 30, workingCapital: 100_000, rate: 12 },
      '₹1,39,100',
    ],
  ],
  // All the costs, running costs included, have a present value of 14,46,200, which 3.605 spreads.
  equivalentAnnualCost: [
    [{ cost: 1_000_000, running: 100_000, overhaul: 200_000, scrap: 100_000, life: 5, rate: 12 }, '₹4,01,165'],
  ],
  // A deposit of the inflows ends at 16,34,000. A search finds that the outlay grows to that at 17.784%.
  modifiedInternalRate: [[{ cost: 1_000_000, first: 400_000, second: 500_000, third: 600_000, rate: 10 }, '17.78%']],
  // The base case is 1,49,500. The loan brings in 24,50,000 net, and its after-tax payments are worth 21,75,550.
  adjustedPresentValue: [
    [
      { cost: 5_000_000, inflow: 1_500_000, life: 5, rate: 14, loan: 2_500_000, loanRate: 12, fees: 50_000, tax: 30 },
      '₹4,23,950',
    ],
  ],
};
