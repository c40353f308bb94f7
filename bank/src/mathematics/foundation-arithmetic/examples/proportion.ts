export default {
  // 3,000 and 5,000 add up to 8,000 and stand as 3 : 5.
  shareInRatio: [[{ x: 3, y: 5, total: 8000 }, '₹3,000']],
  // 35 and 20 differ by 15 and stand as 7 : 4.
  numberFromRatioAndGap: [[{ small: 4, large: 7, gap: 15 }, '35']],
  // 6 is half as much again as 4, and so is 15 compared with 10.
  fourthProportional: [[{ a: 4, b: 6, c: 10 }, '15.00']],
  // 8, 20 and 50 each stand as 2 : 5 to the next.
  meanProportional: [[{ low: 8, high: 50 }, '20']],
  // Doubling x halves y.
  inverseVariation: [[{ oldX: 3, newX: 6, oldY: 36 }, '18']],
};
