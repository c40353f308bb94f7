export default {
  // Once the limit bites, wages are exactly half of the total of 40,000.
  wagesAfterAddBack: [[{ basic: 12_000, dearness: 3000, excluded: 25_000 }, '₹20,000']],
  // 8⅓% of 12,000 is 1,000 for each of the nine months.
  minimumBonus: [[{ wage: 18_000, minimum: 12_000, months: 9 }, '₹9,000']],
};
