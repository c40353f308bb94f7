export default {
  // In money: 8,400 kg cost 2,52,000 at standard. Less the adverse 12,000, that is 2,000 units at 120.
  outputFromUsageVariance: [[{ output: 2000, each: 4, price: 30, savedUnits: -100 }, '2,000 units']],
  // Volume is 30,000 favourable, so expenditure is 18,000 adverse, on a budget of 3,00,000.
  spendingFromOverheadVariances: [[{ budget: 10_000, rate: 30, extra: 1000, over: 12_000 }, '₹3,18,000']],
  // An average buyer would have paid 3,30,000, and this one paid 3,13,500.
  buyersShareOfVariance: [[{ standard: 50, market: 60, paid: 57, allowed: 5000, bought: 5500 }, '₹16,500 (F)']],
  // Volume is 800 units short, or 40,000 adverse, although the larger market gave 2,00,000 favourable.
  gainFromMarketShare: [
    [{ market: 200_000, share: 10, actualMarket: 240_000, actualShare: 8, margin: 50 }, '₹2,40,000 (A)'],
  ],
  // 2,800 of X and 3,200 of Y earn 2,04,000. At the budgeted average of 32, the 6,000 units would earn 1,92,000.
  marginFromSalesMix: [[{ budget: 5000, sold: 6000, share: 40, shift: 400, plain: 20, premium: 50 }, '₹12,000 (F)']],
};
