export default {
  // Duty on the whole watch would be 96,250, and the allowance saves 19,250.
  dutyOnBaggage: [[{ watch: 250_000, laptop: 100_000, clothes: 40_000 }, '₹77,000']],
};
