export default {
  // 2,000 in each of three years.
  simpleInterest: [[{ sum: 20_000, rate: 10, years: 3 }, '₹6,000']],
  // Four years of 800 take 10,000 to 13,200.
  simpleInterestRate: [[{ sum: 10_000, years: 4, amount: 13_200 }, '8%']],
  // Forwards: 5,000 earns 300 a year, or 1,500 in five years.
  principalFromAmount: [[{ rate: 6, years: 5, amount: 6500 }, '₹5,000']],
  // Year by year: 1,000 + 1,100 + 1,210.
  interestCompoundedYearly: [[{ sum: 10_000, rate: 10, years: 3 }, '₹3,310']],
  // 1,000 + 1,050 against 1,000 + 1,000.
  compoundLessSimple: [[{ sum: 20_000, rate: 5 }, '₹50']],
  // 100 earns 5 and then 5.25.
  effectiveRate: [[{ rate: 10, times: 2, product: 'loan' }, '10.25%']],
  // Forwards: 10,000 grows to 11,000 and then to 12,100.
  presentValueOfSum: [[{ due: 12_100, rate: 10, years: 2 }, '₹10,000']],
};
