export default {
  // X causes two fifths of the set-ups, so it bears 80,000 over 2,000 units.
  activityCostPerUnit: [[{ pool: 200_000, setUps: 50, used: 20, made: 2000, allMade: 10_000 }, '₹40']],
  // The job takes a twentieth of purchasing (5,000) and a fortieth of testing (4,000).
  overheadOfOrder: [
    [{ buying: 100_000, orders: 200, testing: 160_000, tests: 800, jobOrders: 10, jobTests: 20 }, '₹9,000'],
  ],
  // The other products bear 3,20,000 but cause 2,00,000, so X escapes the difference.
  costingDistortion: [[{ pool: 400_000, hourShare: 20, moveShare: 50 }, '₹1,20,000 too little']],
};
