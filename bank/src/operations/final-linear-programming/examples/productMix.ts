export default {
  // By the dual: 480 machine hours at 20 and 840 labour hours at 10.
  bestPlanWithTwoLimits: [[{ x: 120, y: 240, machineX: 2, labourY: 3, marginX: 50, marginY: 50 }, '₹18,000']],
};
