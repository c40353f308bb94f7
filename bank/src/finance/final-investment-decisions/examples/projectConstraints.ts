export default {
  // Raising prices and costs a year at a time gives 5,00,000, 4,97,500 and 4,92,125, worth 11,93,400.50.
  projectValueWithInflation: [
    [{ outlay: 900_000, sales: 1_000_000, costs: 500_000, priceRise: 5, costRise: 10, rate: 12 }, '₹2,93,401'],
  ],
  // Lakh by lakh: the best 40 earn 0.5 each, the next 60 earn 0.4, and the last 15 earn 0.3.
  capitalRationing: [
    [
      {
        budget: 115,
        proposals: [
          { name: 'P', outlay: 20, npv: 2 },
          { name: 'Q', outlay: 90, npv: 27 },
          { name: 'R', outlay: 40, npv: 20 },
          { name: 'S', outlay: 60, npv: 24 },
        ],
      },
      '₹48.5 lakh',
    ],
  ],
};
