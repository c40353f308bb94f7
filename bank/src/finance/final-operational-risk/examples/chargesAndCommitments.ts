export default {
  // The two good years would need 60 and 90, whose mean is 75.
  basicIndicatorCharge: [[{ earliest: 400, deficit: 90, latest: 600 }, '₹75.00 crore']],
  // Each 100 of loan equivalent needs 4.5, so the three items need 18, 4.5 and 4.5.
  capitalForGuarantees: [[{ financial: 400, performance: 200, trade: 500, weight: 50 }, '₹27.00 crore']],
  // Each 100 lent goes with 200 of line and 100 unused, which bring 10 + 2 + 0.5.
  returnOnCommitment: [[{ limit: 400, drawn: 200, rate: 10, upFront: 1, fee: 0.5 }, '12.50%']],
};
