export default {
  // At 48, revenue of 9,60,000 less costs of 8,00,000 leaves 1,60,000, a fifth of the investment.
  priceForTargetReturn: [[{ output: 20_000, variableCost: 30, fixedCost: 200_000, capital: 800_000, rate: 20 }, '₹48']],
  // An outside sale leaves 34 after both costs, and so does a transfer at 94 after the 60 of making.
  priceAtFullCapacity: [[{ price: 100, making: 60, selling: 6 }, '₹94']],
  // 1,000 units at 50 and 3,000 at 90 come to 3,20,000 for 4,000.
  priceWithSomeIdleCapacity: [[{ wanted: 4000, idle: 1000, variableCost: 50, price: 90 }, '₹80']],
  // Paying 120 and spending 30 more uses up the whole 150.
  receiversHighestPrice: [[{ making: 70, finishing: 30, fixedEach: 12, price: 150 }, '₹120']],
};
