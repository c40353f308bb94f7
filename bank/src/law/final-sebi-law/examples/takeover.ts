export default {
  // At ₹120 the company is worth ₹1,200 crore. A quarter of that is 300, and one more hundredth is 12.
  openOfferCost: [[{ shares: 10, stake: 30, agreed: 120, market: 100 }, '₹312.0 crore']],
};
