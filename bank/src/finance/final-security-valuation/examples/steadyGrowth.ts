export default {
  // The 8 retained adds 1.60 to earnings, so the next dividend is 60% of 21.60. That 12.96 is a 6% yield on 216.
  steadyGrowthValue: [[{ earnings: 20, payout: 60, equityReturn: 20, rate: 14 }, '₹216']],
};
