export default {
  // Of 6,16,000 paid, 1,46,000 is blocked.
  eligibleCredit: [[{ materials: 200_000, lorry: 270_000, car: 126_000, catering: 20_000 }, '₹4,70,000']],
  // Exempt sales are a quarter of turnover, so 40,000 is reversed.
  commonCreditKept: [[{ local: 45, exported: 15, exempt: 20, credit: 160_000 }, '₹1,20,000']],
  // Tax of 2,00,000 less credits of 1,77,000 is 23,000, and 5,000 of CGST credit is stranded.
  cashAfterCredit: [[{ output: 100_000, central: 105_000, state: 60_000, integrated: 12_000 }, '₹28,000']],
};
