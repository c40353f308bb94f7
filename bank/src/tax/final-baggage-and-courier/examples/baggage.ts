export default {
  // Duty on the whole watch would be 96,250, and the allowance saves 28,875.
  dutyOnBaggage: [[{ watch: 250_000, laptop: 100_000, clothes: 40_000 }, '₹67,375']],
};
