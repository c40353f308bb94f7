export default {
  // The 49th to the 52nd hour earn 200 each.
  overtimeWages: [[{ rate: 100, worked: 52 }, '₹800']],
};
