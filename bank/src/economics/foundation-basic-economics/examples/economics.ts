export default {
  priceElasticity: [
    // Lower segment over upper segment: the line meets the quantity axis at 300, so (300 − 120) ÷ 120.
    [{ price: 40, newPrice: 48, quantity: 120, newQuantity: 84 }, '1.50'],
    // The same geometry for a fall in price: the line meets the axis at 280, so (280 − 200) ÷ 200.
    [{ price: 80, newPrice: 60, quantity: 200, newQuantity: 220 }, '0.40'],
  ],
  // Unit by unit, the cost schedule runs 1,300, 1,390, 1,480, 1,570, 1,660.
  marginalCost: [[{ output: 10, newOutput: 14, fixedCost: 600, cost: 1300, newCost: 1660 }, '₹90']],
};
