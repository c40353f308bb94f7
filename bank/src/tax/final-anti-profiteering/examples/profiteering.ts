export default {
  // The tax on a base of 1,000 fell by 100. He passed on 30, and kept 70 on each of 500 units.
  amountProfiteered: [[{ oldRate: 28, newRate: 18, base: 1000, cut: 30, sold: 500 }, '₹35,000']],
};
