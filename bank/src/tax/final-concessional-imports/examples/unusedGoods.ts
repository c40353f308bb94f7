export default {
  // Full duty on the unused quarter is 1,09,500, of which 36,500 was paid. The other 73,000 costs 30 rupees a day.
  dutyOnUnusedImports: [[{ value: 2_920_000, unused: 25, normal: 15, days: 150 }, '₹77,500']],
};
