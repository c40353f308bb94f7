export default {
  // Net debt is 140 and preference shares 50, on top of equity of 1,000.
  enterpriseValue: [[{ shares: 5, price: 200, book: 80, debt: 200, preference: 50, cash: 60 }, '₹1,190 crore']],
};
