export default {
  // With no growth, 3,200 × 110 ÷ 80 is 4,400. Growth of 400 adds 440 in that season.
  seasonalForecast: [[{ level: 4000, growth: 200, now: 80, then: 110, ahead: 2 }, '4,840 units']],
  // Hours are 1.5 deviations above their mean, so overhead is expected 1.2 deviations, or 14,400, above its own.
  costFromFittedLine: [
    [
      { meanHours: 3000, hoursSpread: 400, meanCost: 130_000, costSpread: 12_000, correlation: 0.8, extra: 600 },
      '₹1,44,400',
    ],
  ],
};
