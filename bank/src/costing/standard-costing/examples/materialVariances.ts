const single = { output: 1000, kgEach: 3, price: 20, paid: 22, used: 3200 };
const blend = { shareX: 60, priceX: 30, priceY: 10, loss: 10, usedX: 1300, usedY: 700, output: 1890 };

export default {
  // The 3,200 kg used cost 70,400 (or 57,600), against 64,000 at standard.
  materialPriceVariance: [
    [{ ...single, bought: 4000 }, '₹6,400 (A)'],
    [{ ...single, paid: 18, bought: 4000 }, '₹6,400 (F)'],
  ],
  // The cost variance of 60,000 − 70,400 is 10,400 adverse, and price explains 6,400 of it.
  materialUsageVariance: [[{ ...single, budget: 1100 }, '₹4,000 (A)']],
  // 100 kg of X took the place of Y, at 20 more a kg.
  materialMixVariance: [[blend, '₹2,000 (A)']],
  // 2,000 kg costing 44,000 should give 1,800 kg. The extra 90 kg is a twentieth of that.
  materialYieldVariance: [[blend, '₹2,200 (F)']],
};
