export default {
  // 1,200 on the basic wages and 360 on the dearness allowance.
  employeeContribution: [[{ basic: 10_000, dearness: 3000, rent: 2000, overtime: 800 }, '₹1,560']],
};
