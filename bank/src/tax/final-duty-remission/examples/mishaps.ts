export default {
  // 1,00,000 on the sound goods received and 12,000 on the damaged ones. Pilferage after the order adds 10,000.
  dutyAfterMishaps: [
    [
      { value: 1_500_000, rate: 10, damaged: 400_000, left: 120_000, pilfered: 100_000, beforeOrder: true },
      '₹1,12,000',
    ],
    [
      { value: 1_500_000, rate: 10, damaged: 400_000, left: 120_000, pilfered: 100_000, beforeOrder: false },
      '₹1,22,000',
    ],
  ],
};
