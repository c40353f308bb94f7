export default {
  // Sales total 60,00,000, of which 13,00,000 are taxed sales within India.
  zeroRatedTurnover: [
    [{ taxable: 3_000_000, exempt: 500_000, zone: 1_200_000, oriented: 900_000, merchant: 400_000 }, '₹47,00,000'],
  ],
};
