export default {
  // For each unit: shares that cost 20 are now worth 25, cash is 2 and debts are 1.
  valueOfUnit: [[{ cost: 400, rise: 25, index: 2000, cash: 40, owed: 20, count: 20 }, '₹26']],
  // The half-year gave 5% in NAV, 3% in dividend and 2% in gains, which is 10%, twice a year.
  unitHoldersReturn: [[{ opening: 20, rise: 1, dividend: 0.6, gains: 0.4, months: 6 }, '20%']],
  // Of 1,000, the fund invests 960. It must earn 120 for him and 19.20 for itself, and 139.20 is 14.5% of 960.
  returnFundMustEarn: [[{ own: 12, initial: 4, recurring: 2 }, '14.50%']],
};
