export default {
  // By the spread: the return after tax is 18%, which is 6 points above the cost, on 50 lakh.
  economicValueAdded: [[{ capital: 5_000_000, profit: 1_200_000, interest: 200_000, tax: 25, cost: 12 }, '₹3,00,000']],
};
