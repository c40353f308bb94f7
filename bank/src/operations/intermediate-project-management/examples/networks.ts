export default {
  // By a forward pass: event 2 at 4, event 3 at 7, event 4 at the later of 13 and 10, and event 5 at 18.
  projectDuration: [[{ upper: [4, 9], lower: [7, 3], last: 5 }, '18 days']],
  // It can start as early as 5 or as late as 9.
  totalFloat: [[{ start: 5, duration: 9, finish: 18 }, '4 days']],
  // A third of the way from the most likely time, 7, to the midpoint of the extremes, 10.
  pertExpectedTime: [[{ optimistic: 4, likely: 7, pessimistic: 16 }, '8.00 days']],
  // The square of the range is 144, and 144 over 36 is 4.
  activityVariance: [[{ optimistic: 4, likely: 7, pessimistic: 16 }, '4.00']],
  // Day by day, the cost runs 20,000, 22,000, 24,000, 26,000.
  crashCostSlope: [[{ normalTime: 10, crashTime: 7, normalCost: 20_000, crashCost: 26_000 }, '₹2,000']],
};
