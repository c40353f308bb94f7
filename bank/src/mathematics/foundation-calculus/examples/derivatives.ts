export default {
  // y is 32.971012 at 1.999 and 33.029012 at 2.001, a rise of 0.058 over 0.002.
  derivativeAtPoint: [[{ cube: 2, linear: 5, constant: 7, x: 2 }, '29']],
  // Profit is 698, 700 and 698 at 19, 20 and 21 units.
  outputForGreatestProfit: [[{ square: 2, linear: 80, fixedCost: 100 }, '20 units']],
  // From x = 0 to 4, y is 5, 9, 7, 5 and 9.
  turningPointOfCubic: [
    [{ low: 1, high: 3, constant: 5, maximum: true }, '1'],
    [{ low: 1, high: 3, constant: 5, maximum: false }, '3'],
  ],
};
