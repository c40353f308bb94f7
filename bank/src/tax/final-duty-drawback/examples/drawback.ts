export default {
  // The Government keeps a quarter after eight months of use, and 8,000 (2%) on unused goods.
  drawbackOnReExport: [
    [{ duty: 400_000, months: 8, isUsed: true }, '₹3,00,000'],
    [{ duty: 400_000, months: 8, isUsed: false }, '₹3,92,000'],
  ],
  // On the whole lot the rate gives 1,20,000. The lower ceiling is 1,40,000, then 90,000, then 1,00,000.
  drawbackWithinCaps: [
    [{ pieces: 2000, price: 600, rate: 10, cap: 70, market: 300 }, '₹1,20,000'],
    [{ pieces: 2000, price: 600, rate: 10, cap: 45, market: 300 }, '₹90,000'],
    [{ pieces: 2000, price: 600, rate: 10, cap: 70, market: 150 }, '₹1,00,000'],
  ],
};
