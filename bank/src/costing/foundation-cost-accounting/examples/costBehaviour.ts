export default {
  // 4,000 units cost 1,68,000, and the extra 1,000 add only 30 each.
  totalCostAtNewOutput: [[{ output: 4000, next: 5000, variable: 30, fixed: 12 }, '₹1,98,000']],
};
