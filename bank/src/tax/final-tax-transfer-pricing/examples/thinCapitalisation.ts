export default {
  // 70% of the interest is 420, and the other 400 of earnings shelters 120 of that.
  excessInterest: [[{ profit: 240, interest: 600, depreciation: 160 }, '₹300 lakh']],
};
