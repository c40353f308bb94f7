export default {
  // The twelve instalments, 1,000 to 2,100, added one by one.
  arithmeticProgressionSum: [[{ start: 1000, step: 100, months: 12 }, '₹18,600']],
  // 5 + 15 + 45 + 135 + 405.
  geometricProgressionSum: [[{ start: 5, ratio: 3, months: 5 }, '605 orders']],
  // Written out: 5, 8, 11, 14, 17, 20, 23, 26, 29, 32.
  arithmeticProgressionTerm: [[{ start: 5, step: 3, place: 10 }, '32']],
  // Written out: 3, 6, 12, 24, 48, 96.
  geometricProgressionTerm: [[{ start: 3, ratio: 2, place: 6 }, '96']],
};
