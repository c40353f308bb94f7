export default {
  // 16,000, 24,000 and 30,000 add up to 70,000, and stand as 2 : 3 and 4 : 5.
  linkedRatioShare: [[{ a: 2, b: 3, c: 4, d: 5, profit: 70_000 }, '₹30,000']],
  interestCompoundedWithinYear: [
    // Half-year by half-year: 8,000 + 8,400 + 8,820 + 9,261.
    [{ principal: 160_000, rate: 10, years: 2, timesAYear: 2 }, '₹34,481'],
    // Quarter by quarter: 2,000 + 2,040 + 2,080.80 + 2,122.42.
    [{ principal: 100_000, rate: 8, years: 1, timesAYear: 4 }, '₹8,243'],
  ],
  ordinaryAnnuityValue: [
    // Payment by payment: 12,100 + 11,000 + 10,000.
    [{ payment: 10_000, rate: 10, years: 3, atEnd: true }, '₹33,100'],
    // Payment by payment: 9,090.91 + 8,264.46 + 7,513.15.
    [{ payment: 10_000, rate: 10, years: 3, atEnd: false }, '₹24,869'],
  ],
  trainsCrossing: [
    // In 10 seconds the trains run 200 m and 100 m towards each other, which is both lengths.
    [{ fastLength: 180, slowLength: 120, fast: 72, slow: 36, opposite: true }, '10.0 seconds'],
    // In 30 seconds they run 600 m and 300 m, so the faster gains both lengths.
    [{ fastLength: 180, slowLength: 120, fast: 72, slow: 36, opposite: false }, '30.0 seconds'],
  ],
};
