export default {
  // The plan costs 1,620. Sending P's 50 to Y, with Q sending 70 to X and 30 to Y, costs 1,370.
  savingFromNewRoute: [[{ px: 10, py: 9, qx: 8, qy: 12, onPx: 50, onQx: 20, onQy: 80 }, '₹250']],
};
