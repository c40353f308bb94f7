export default {
  // The profit needed is 2,00,000, out of sales of 25,00,000.
  marginForTargetReturn: [[{ capital: 1_000_000, sales: 2_500_000, target: 20 }, '8%']],
  // It earns 20%, which is 8 points above the required rate, on 20,00,000.
  residualIncome: [
    [{ profit: 400_000, sales: 3_200_000, fixedAssets: 1_600_000, workingCapital: 400_000, rate: 12 }, '₹1,60,000'],
  ],
  // The return after tax is 14%, which is 2 points above the cost, on 50,00,000.
  economicValueAdded: [[{ profit: 1_000_000, interest: 150_000, tax: 30, capital: 5_000_000, rate: 12 }, '₹1,00,000']],
  // Each doubling multiplies the total by 1.6: 100, 160, 256.
  totalTimeWithLearning: [[{ first: 100, rate: 80, doublings: 2 }, '256 hours']],
};
