export default {
  // 4,000 units cost 1,68,000, and the extra 1,000 add only 30 each.
  totalCostAtNewOutput: [[{ output: 4000, next: 5000, variable: 30, fixed: 12 }, '₹1,98,000']],
  // 4,000 units cost 80,000 + 24,000 in all.
  unitCostAtNewOutput: [[{ output: 2000, next: 4000, variable: 20, fixed: 12 }, '₹26']],
  // From the higher level: 5,000 units at 6 take up 30,000 of the 50,000.
  fixedPartOfCost: [[{ low: 3000, high: 5000, lowCost: 38_000, highCost: 50_000 }, '₹20,000']],
  // The order brings in 50,000 and adds 30,000 to costs.
  gainFromSpecialOrder: [[{ quantity: 1000, price: 50, variable: 30, fixed: 8 }, '₹20,000']],
};
