export default {
  // 6,000 of central tax and 6,000 of State tax, on the one contract above the limit.
  taxDeductedOnContracts: [[{ large: 600_000, small: 240_000, exempt: 300_000 }, '₹12,000']],
  // 15,000 on the sales, less 1,000 on the returns.
  taxCollectedByOperator: [[{ taxable: 3_000_000, returned: 200_000, exempt: 500_000, meals: 900_000 }, '₹14,000']],
};
