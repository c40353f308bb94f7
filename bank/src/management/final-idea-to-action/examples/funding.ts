export default {
  // From the loss of 5 lakh: add back 1 of depreciation, and take off 2 not collected. 6 lakh a month uses 90 in 15.
  monthsOfRunway: [
    [
      { cash: 9_000_000, sales: 1_000_000, collected: 800_000, expenses: 1_500_000, depreciation: 100_000 },
      '15.0 months',
    ],
  ],
  // Pledges of 10 lakh lose 50,000 in fees and 2,50,000 in rewards. The 7 lakh left and her 2 lakh make 9 lakh.
  crowdfundingTarget: [[{ tooling: 900_000, savings: 200_000, fee: 5, rewards: 25 }, '₹10,00,000']],
};
