export default {
  // The loans of 30 use up the free reserves of 30, leaving the capital of 50 and the premium of 10.
  borrowingHeadroom: [[{ capital: 50, reserves: 30, premium: 10, revaluation: 15, termLoans: 30 }, '₹60 crore']],
  // 2% of each year is 12, 18 and 24, whose middle value is also their mean.
  leastCsrSpending: [[{ first: 600, second: 900, third: 1200 }, '₹18 lakh']],
};
