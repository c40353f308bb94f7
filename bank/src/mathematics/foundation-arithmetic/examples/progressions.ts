export default {
  // The twelve instalments, 1,000 to 2,100, added one by one.
  arithmeticProgressionSum: [[{ start: 1000, step: 100, months: 12 }, '₹18,600']],
  // 5 + 15 + 45 + 135 + 405.
  geometricProgressionSum: [[{ start: 5, ratio: 3, months: 5 }, '605 orders']],
};
