export default {
  // Each pays 10,000 until X's limit is reached. The last 30,000 adds 15,000 each to Y and Z.
  coSuretyShare: [[{ low: 10_000, middle: 40_000, high: 70_000, loss: 60_000 }, '₹25,000']],
};
