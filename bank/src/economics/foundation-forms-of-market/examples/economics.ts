export default {
  // The ninth unit brings in 195, and each of the first eight brings in 5 less.
  marginalRevenue: [[{ quantity: 8, price: 200, cut: 5 }, '₹155']],
};
