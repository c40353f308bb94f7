export default {
  // By the dual: the edges are 5x + 2y ≤ 30 and x + 2y ≤ 14, with shadow prices 0.75 and 1.25, so 22.5 + 17.5.
  cornerPointMaximum: [[{ x: 4, y: 5, xMost: 6, yMost: 7, xProfit: 5, yProfit: 4 }, '40']],
};
