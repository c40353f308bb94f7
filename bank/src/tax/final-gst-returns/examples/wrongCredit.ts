export default {
  // 3,65,000 used costs 180 rupees a day, for 80 days.
  interestOnWrongCredit: [[{ used: 365_000, balance: 100_000, idleDays: 30, usedDays: 80 }, '₹14,400']],
};
