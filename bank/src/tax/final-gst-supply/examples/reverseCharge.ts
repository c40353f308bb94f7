export default {
  // 36,000 on the advocate's fee and 10,800 on the directors' fees.
  reverseChargeTax: [[{ advocate: 200_000, sitting: 60_000, audit: 100_000, salary: 400_000 }, '₹46,800']],
};
