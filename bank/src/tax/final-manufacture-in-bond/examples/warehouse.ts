export default {
  // Duty of 7,30,000 costs 300 rupees a day, for 110 days.
  interestOnWarehousedGoods: [[{ atDeposit: 15, atClearance: 20, value: 3_650_000, days: 200 }, '₹33,000']],
  // 1,35,000 on the inputs in the goods cleared, and 15,000 on those in their waste.
  dutyOnBondedInputs: [[{ value: 5_000_000, rate: 10, waste: 10, exported: 70 }, '₹1,50,000']],
};
