export default {
  // The tax is 45,000, so twice it is 90,000. Half of the value is more, and applies if the owner stays away.
  detentionPenalty: [
    [{ value: 500_000, rate: 9, ownerComes: true }, '₹90,000'],
    [{ value: 500_000, rate: 9, ownerComes: false }, '₹2,50,000'],
  ],
};
