const order = {
  needed: 1000,
  inStock: 600,
  book: 80,
  current: 100,
  resale: 50,
  hours: 200,
  wage: 100,
  forgone: 40,
  design: 9000,
};

export default {
  // Cash lost by accepting: 28,000 of other work's takings, and 1,00,000 of purchases (or 40,000 and a resale of 30,000).
  specialOrderPrice: [
    [{ ...order, regular: true }, '₹1,28,000'],
    [{ ...order, regular: false }, '₹98,000'],
  ],
  // X earns 18,000 × 60 alone, and the same 10,80,000 from 15,000 × 60 + 5,000 × (126 − 90).
  minimumTransferPrice: [
    [
      { capacity: 20_000, wanted: 5000, outside: 18_000, variableCost: 100, price: 160, packing: 10, fixedEach: 20 },
      '₹126',
    ],
  ],
  // In lakhs over the life: sales 250, costs 10 + 205 + 10 + 5. Profit is 20 against 50 required, on 50,000 units.
  lifeCycleCostGap: [
    [
      {
        price: 500,
        margin: 20,
        yearly: 10_000,
        years: 5,
        design: 1_000_000,
        disposal: 500_000,
        making: 410,
        fixedCost: 200_000,
      },
      '₹60',
    ],
  ],
};
