export default {
  // Both statements in full: 10,000 made, 9,000 sold at 100, fixed overhead 2,00,000; then with 11,000 sold.
  absorptionProfit: [
    [{ marginalProfit: 340_000, opening: 500, closing: 1500, fixedRate: 20, variableCost: 40 }, '₹3,60,000'],
    [{ marginalProfit: 460_000, opening: 1500, closing: 500, fixedRate: 20, variableCost: 40 }, '₹4,40,000'],
  ],
};
