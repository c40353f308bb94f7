// The doubling table for 1, 2, 4, 8 and 16 units: averages of 500, 400, 320, 256 and 204.8; totals of 500, 800, 1,280, 2,048 and 3,276.8.
const curve = { first: 500, rate: 80 };

export default {
  // From the table: 2,048 − 800, and 3,276.8 − 1,280.
  timeForFurtherUnits: [
    [{ ...curve, done: 1, wage: 100 }, '1,248 hours'],
    [{ ...curve, done: 2, wage: 100 }, '1,997 hours'],
  ],
  // The table read backwards.
  learningRate: [
    [{ first: 500, doublings: 2, further: 780, material: 20_000 }, '80%'],
    [{ first: 500, doublings: 3, further: 1548, material: 20_000 }, '80%'],
  ],
  // Unrounded, 7 units take 2,048 × (7/8)^0.678 = 1,870.7 hours, against 2,048 for 8.
  timeForOneUnit: [[{ ...curve, nth: 8 }, '177 hours']],
  // Four boats cost 80,000 + 1,280 × 150 and the first cost 95,000, which leaves 1,77,000, plus a fifth.
  repeatOrderPrice: [
    [{ ...curve, material: 20_000, wage: 100, overhead: 50, tooling: 30_000, markUp: 20 }, '₹2,12,400'],
  ],
  // At the standard rate, 2,048 hours cost 2,04,800 and the hours worked cost 2,30,000.
  efficiencyAfterLearning: [[{ ...curve, doublings: 3, wage: 100, worked: 2300, paid: 106 }, '₹25,200 (A)']],
};
