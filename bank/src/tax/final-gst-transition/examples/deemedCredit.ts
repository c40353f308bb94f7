export default {
  // The credits come to 5.4% and 2.4% of sales: 27,000 and 7,200.
  deemedCreditOnStock: [[{ higher: 500_000, lower: 300_000 }, '₹34,200']],
};
